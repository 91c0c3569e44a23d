import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { playSelectionHaptic } from "../../services/haptics";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

// The remaining width lets a long label widen its segment without wrapping the row.
const EVENLY_SHARED_WIDTH_PERCENT = 90;

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              { minWidth: `${EVENLY_SHARED_WIDTH_PERCENT / options.length}%` },
            ]}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.page }]}>
              <AppText
                variant="gloss"
                font={isSelected ? "semibold" : "regular"}
                color={isSelected ? "ink" : "muted"}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap onto further rows at large text sizes.
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: MIN_TOUCH_SIZE / 2 },
  segment: { flexGrow: 1, maxWidth: "100%", padding: SPACING.tiny, borderRadius: RADIUS.pill },
  indicator: {
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
  },
});
