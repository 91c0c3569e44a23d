import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/colors";
import { RADIUS } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { AppText } from "../text/AppText";

export function Badge({ label, color = "muted" }: { label: string; color?: ColorName }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.page }]}>
      <AppText variant="note" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: 9, paddingVertical: 2, maxWidth: "100%" },
});
