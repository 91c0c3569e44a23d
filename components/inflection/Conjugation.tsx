import upperFirst from "lodash/upperFirst";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { PERSONAL_TENSES } from "../../constants/tenses";
import type { VerbCell } from "../../contract/grammar";
import { Card } from "../card/Card";
import { Footnote } from "../card/Footnote";
import { SectionHeader } from "../card/SectionHeader";
import { SegmentedControl } from "../field/SegmentedControl";
import { AppText } from "../text/AppText";
import { getTableCell, type ConjugationTable } from "./conjugation-table";
import { TenseCard } from "./TenseCard";
import { IRREGULAR_MARK, VerbForms } from "./VerbForms";

const FINITE_MOODS = ["indicative", "subjunctive", "imperative"] as const;
type FiniteMood = (typeof FINITE_MOODS)[number];

const NON_FINITE_CELLS: VerbCell[] = [
  { mood: "infinitive", tense: "impersonal", person: null },
  { mood: "gerund", tense: "present", person: null },
  { mood: "participle", tense: "past", person: null },
];

function findSearchedMood({ formNote }: ConjugationTable): FiniteMood | undefined {
  return FINITE_MOODS.find((mood) =>
    formNote?.analyses.some(({ verbCell }) => verbCell?.mood === mood),
  );
}

export function Conjugation({ table }: { table: ConjugationTable }) {
  const { t } = useTranslation("morphology");
  const [selectedMood, setSelectedMood] = useState<FiniteMood>();
  const visibleMood = selectedMood ?? findSearchedMood(table) ?? "indicative";

  function renderTenses(mood: VerbCell["mood"]) {
    return PERSONAL_TENSES.filter((tense) => tense.mood === mood).map((tense) => (
      <TenseCard key={tense.name} tense={tense} table={table} />
    ));
  }

  return (
    <>
      <Card style={styles.nonFiniteCard}>
        {NON_FINITE_CELLS.map((verbCell) => (
          <View key={verbCell.mood} style={styles.nonFiniteForm}>
            <AppText variant="section" color="muted">
              {t(`moods.${verbCell.mood}`)}
            </AppText>
            <VerbForms cell={getTableCell(table, verbCell)} />
          </View>
        ))}
      </Card>
      <SegmentedControl
        label={t("moodLabel")}
        options={FINITE_MOODS.map((value) => ({ value, label: upperFirst(t(`moods.${value}`)) }))}
        value={visibleMood}
        onChange={setSelectedMood}
      />
      {table.inflections.some(({ isIrregular }) => isIrregular) && (
        <Footnote text={`${IRREGULAR_MARK} ${t("irregularForm")}`} />
      )}
      {renderTenses(visibleMood)}
      <SectionHeader title={t("nonFiniteForm")} />
      {renderTenses("infinitive")}
    </>
  );
}

const styles = StyleSheet.create({
  nonFiniteCard: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.small,
  },
  nonFiniteForm: { maxWidth: "100%" },
});
