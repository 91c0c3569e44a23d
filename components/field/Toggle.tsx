import { StyleSheet, Switch } from "react-native";

import { COLORS } from "../../constants/colors";
import { useColors } from "../../hooks/useColors";
import type { ToggleProps } from "./Toggle.types";

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      // Switch ignores aria-label.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      thumbColor={COLORS.light.glaze}
      trackColor={{ false: colors.muted, true: colors.accent }}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch aligns itself to the top of a row.
  toggle: { alignSelf: "center" },
});
