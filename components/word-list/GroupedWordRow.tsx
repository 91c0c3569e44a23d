import { StyleSheet, View } from "react-native";

import { CARD_PADDING, RADIUS } from "../../constants/layout";
import type { WordSummary } from "../../contract/word-summary";
import { useColors } from "../../hooks/useColors";
import { Divider } from "../card/Divider";
import { WordRow } from "./WordRow";

type GroupedWordRowProps = {
  word: WordSummary;
  tintedEnding?: string;
  height: number;
  isFirst: boolean;
  isLast: boolean;
};

/** One row of a virtualized list, drawn so that the rows together look like a RowGroup. */
export function GroupedWordRow({
  word,
  tintedEnding,
  height,
  isFirst,
  isLast,
}: GroupedWordRowProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { height, backgroundColor: colors.card },
      ]}
    >
      {!isFirst && <Divider />}
      <WordRow word={word} tintedEnding={tintedEnding} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
