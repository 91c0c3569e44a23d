import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import type { ToggleProps } from "./Toggle.types";

/** The switch of react-native-web is a 20-point target, so this one draws under its own checkbox. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.page, borderColor: colors.muted };
  return (
    <View style={styles.target}>
      <View style={[styles.track, isOn && styles.trackOn, trackColors]}>
        <View style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.muted }]} />
      </View>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const INPUT_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  margin: 0,
  borderRadius: RADIUS.pill,
  appearance: "none",
  cursor: "pointer",
} as const;

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
