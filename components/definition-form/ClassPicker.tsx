import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SUBMITTABLE_CLASSES, type WordClass } from "../../contract/grammar";
import { playSelectionHaptic } from "../../services/haptics";
import { Chip } from "../field/Chip";
import { Field } from "../field/Field";

type ClassPickerProps = {
  value: WordClass | undefined;
  error: string | undefined;
  onChange: (wordClass: WordClass) => void;
};

export function ClassPicker({ value, error, onChange }: ClassPickerProps) {
  const { t } = useTranslation(["definitionForm", "grammar"]);

  function selectClass(wordClass: WordClass) {
    playSelectionHaptic();
    onChange(wordClass);
  }

  return (
    <Field label={t("class")} error={error}>
      <View role="radiogroup" aria-label={t("class")} style={styles.chips}>
        {SUBMITTABLE_CLASSES.map((wordClass) => (
          <Chip
            key={wordClass}
            role="radio"
            aria-checked={wordClass === value}
            isSelected={wordClass === value}
            surface="page"
            label={t(`grammar:classes.${wordClass}`)}
            onPress={() => selectClass(wordClass)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.small },
});
