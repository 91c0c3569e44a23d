import chunk from "lodash/chunk";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { PersonalTense } from "../../constants/tenses";
import { TYPOGRAPHY } from "../../constants/typography";
import { PERSONS, type Person } from "../../contract/grammar";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { getTableCell, type ConjugationTable } from "./conjugation-table";
import { VerbForms } from "./VerbForms";

const PRONOUNS: Record<Person, string> = {
  "1s": "eu",
  "2s": "tu",
  "3s": "ele",
  "1p": "nós",
  "2p": "vós",
  "3p": "eles",
};
const INTRODUCING_WORDS: Partial<Record<PersonalTense["name"], string>> = {
  presentSubjunctive: "que…",
  imperfectSubjunctive: "se…",
  futureSubjunctive: "quando…",
  personalInfinitive: "para…",
};
const PERSON_COLUMNS = chunk(PERSONS, PERSONS.length / 2);
const PRONOUN_WIDTH = 38;

export function TenseCard({
  tense: personalTense,
  table,
}: {
  tense: PersonalTense;
  table: ConjugationTable;
}) {
  const { t } = useTranslation("morphology");
  const { fontScale } = useWindowDimensions();
  const { name, mood, tense } = personalTense;
  const pronounStyle = { width: PRONOUN_WIDTH * fontScale, lineHeight: TYPOGRAPHY.body.lineHeight };
  return (
    <Card role="group" aria-label={t(`tenses.${name}`)}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="section" color="muted" style={styles.title}>
          {t(`tenses.${name}`)}
        </AppText>
        {name in INTRODUCING_WORDS && (
          <AppText isPortuguese variant="note" font="italic" color="muted">
            {INTRODUCING_WORDS[name]}
          </AppText>
        )}
      </View>
      <View style={styles.columns}>
        {PERSON_COLUMNS.map((persons, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {persons.map((person) => (
              <View key={person} style={styles.row}>
                <AppText isPortuguese variant="gloss" color="muted" style={pronounStyle}>
                  {PRONOUNS[person]}
                </AppText>
                <VerbForms
                  cell={getTableCell(table, { mood, tense, person })}
                  prefix={tense === "negative" ? "não " : ""}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  title: { flex: 1 },
  // The plural column wraps under the singular when their forms do not fit side by side.
  columns: { flexDirection: "row", flexWrap: "wrap", rowGap: 5, columnGap: SPACING.small },
  column: { minWidth: "45%", maxWidth: "100%", gap: 5 },
  row: { flexDirection: "row" },
});
