import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.large,
    gap: SPACING.small,
  },
});
