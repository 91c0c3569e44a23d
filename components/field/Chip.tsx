import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { Touchable, type TouchableProps } from "../button/Touchable";
import { AppText } from "../text/AppText";

type ChipProps = Omit<TouchableProps, "children"> & {
  label: string;
  isSelected?: boolean;
  /** The colour behind the chip. */
  surface?: "card" | "page";
  /** Marks that follow the label. */
  children?: ReactNode;
};

/** A 36-point pill inside a 44-point target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  isSelected = false,
  surface = "card",
  children,
  style,
  ...touchableProps
}: ChipProps) {
  const colors = useColors();
  const unselectedColor = surface === "card" ? colors.page : colors.card;
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View
        style={[styles.pill, { backgroundColor: isSelected ? colors.accent : unselectedColor }]}
      >
        <AppText color={isSelected ? "onAccent" : "ink"} style={styles.label}>
          {label}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: SPACING.tiny, borderRadius: RADIUS.pill },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
});
