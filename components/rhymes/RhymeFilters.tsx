import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { RouteInput } from "../../contract/routes";
import type { RhymeResult } from "../../contract/words";
import { playSelectionHaptic } from "../../services/haptics";
import { Chip } from "../field/Chip";
import { ChipScrollView } from "../field/ChipScrollView";
import { SegmentedControl } from "../field/SegmentedControl";
import { AppText } from "../text/AppText";

export type RhymeFilter = RouteInput<"getRhymes">["querystring"];

type FilterProps = {
  result: RhymeResult;
  filter: RhymeFilter;
  onChange: (filter: RhymeFilter) => void;
};

function ReadingFilter({ result, filter, onChange }: FilterProps) {
  const { t } = useTranslation("word", { keyPrefix: "rhymes" });
  const { readings } = result;
  const reading = readings.find(({ vowel }) => vowel === filter.vowel) ?? readings[0];
  if (!reading || readings.length === 1) {
    return null;
  }
  return (
    <View style={styles.readings}>
      <SegmentedControl
        label={t("readingFilter")}
        options={readings.map(({ vowel }) => ({ value: vowel, label: t(`readings.${vowel}`) }))}
        value={reading.vowel}
        onChange={(vowel) => onChange({ vowel })}
      />
      {reading.gloss !== null && (
        <AppText isPortuguese variant="example" color="muted" style={styles.text}>
          {reading.gloss}
        </AppText>
      )}
    </View>
  );
}

function SyllableFilter({ result, filter, onChange }: FilterProps) {
  const { t } = useTranslation("word", { keyPrefix: "rhymes" });
  if (result.syllableCounts.length <= 1) {
    return null;
  }

  function selectCount(syllableCount: number | undefined) {
    playSelectionHaptic();
    onChange({ ...filter, syllableCount });
  }

  return (
    <ChipScrollView role="radiogroup" label={t("syllableFilter")}>
      {[undefined, ...result.syllableCounts].map((count) => (
        <Chip
          key={count ?? "all"}
          role="radio"
          surface="page"
          label={count === undefined ? t("allSyllableCounts") : t("syllableCount", { count })}
          aria-checked={count === filter.syllableCount}
          isSelected={count === filter.syllableCount}
          onPress={() => selectCount(count)}
        />
      ))}
    </ChipScrollView>
  );
}

export function RhymeFilters(props: FilterProps) {
  const { t } = useTranslation("word", { keyPrefix: "rhymes" });
  const { ending } = props.result;
  return (
    <>
      <ReadingFilter {...props} />
      {ending !== null && (
        <AppText role="heading" aria-level={2} variant="definition" style={styles.text}>
          {t("title")}{" "}
          <AppText isPortuguese variant="definition" font="semibold" color="accent">
            -{ending}
          </AppText>
        </AppText>
      )}
      <SyllableFilter {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  readings: { gap: SPACING.small, paddingBottom: SPACING.tiny },
  text: { paddingHorizontal: SPACING.tiny },
});
