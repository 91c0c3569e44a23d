import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-symbols";
import { AppText } from "../text/AppText";

// At larger text sizes, long words need the width that the icons take.
const MAX_FONT_SCALE_WITH_ICONS = 1.6;

type SettingsRowProps = {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
  /** A trailing control, such as a switch. */
  children?: ReactNode;
};

export function SettingsRow({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
  children,
}: SettingsRowProps) {
  const hasIcons = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICONS;
  const content = (
    <>
      {hasIcons && <Icon name={icon} color={isDestructive ? "negative" : "accent"} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? "negative" : "ink"} style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="muted" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      {content}
      {hasIcons && <Icon name="chevronRight" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.medium, minHeight: 52 },
  // The value wraps below the label when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  text: { maxWidth: "100%" },
});
