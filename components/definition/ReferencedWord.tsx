import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import type { WordSummary } from "../../contract/word-summary";
import { useColors } from "../../hooks/useColors";
import { AppText } from "../text/AppText";
import { WordRow } from "../word-list/WordRow";

/** The meaning of X in a definition that reads "o mesmo que X". */
export function ReferencedWord({ word }: { word: WordSummary }) {
  const colors = useColors();
  return (
    <WordRow word={word} style={[styles.row, { borderColor: colors.hairline }]}>
      <AppText variant="gloss">{word.gloss}</AppText>
    </WordRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.medium, borderWidth: 1, borderRadius: RADIUS.tile },
});
