import { ActivityIndicator, StyleSheet } from "react-native";

import type { ColorName } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-symbols";
import { AppText } from "../text/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  filled: { background: "accent", foreground: "onAccent" },
  destructive: { background: "negative", foreground: "onAccent" },
  onCard: { background: "page", foreground: "ink" },
  onPage: { background: "card", foreground: "ink" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = Omit<TouchableProps, "role" | "children"> & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = "filled",
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText font="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    minHeight: 48,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
