import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-symbols";
import { AppText } from "../text/AppText";

type EmptyStateProps = { icon: IconName; title?: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconFrame, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="muted" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.medium,
    paddingVertical: SPACING.section,
    paddingHorizontal: SPACING.medium,
  },
  iconFrame: { padding: SPACING.large, borderRadius: RADIUS.card },
  text: { textAlign: "center", maxWidth: "100%" },
  message: { width: 290, marginBottom: SPACING.tiny },
});
