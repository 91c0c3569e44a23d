import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { playSelectionHaptic } from "../../services/haptics";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  function toggleValue() {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={toggleValue} style={styles.row}>
      <Icon
        name={isChecked ? "checkboxChecked" : "checkbox"}
        color={isChecked ? "accent" : "muted"}
        size={24}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  label: { flex: 1 },
});
