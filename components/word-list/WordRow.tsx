import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TYPOGRAPHY } from "../../constants/typography";
import { useWordNavigation, type WordTarget } from "../../hooks/useWordNavigation";
import { Touchable, type TouchableProps } from "../button/Touchable";
import { AppText, PORTUGUESE_LANGUAGE_PROPS } from "../text/AppText";
import { WordTitle } from "./WordTitle";

export const WORD_ROW_PADDING = 11;

/** Height of a row that shows its gloss, for lists with fixed item sizes. */
export function getWordRowHeight(fontScale: number): number {
  const textHeight = (TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.gloss.lineHeight) * fontScale;
  return Math.ceil(textHeight) + 2 * WORD_ROW_PADDING;
}

type WordRowProps = Omit<TouchableProps, "role" | "children"> & {
  word: WordTarget;
  badge?: string;
  /** A suffix of the lemma to draw in the accent colour. */
  tintedEnding?: string;
  /** Replaces the one-line gloss. */
  children?: ReactNode;
};

export function WordRow({
  word,
  badge,
  tintedEnding,
  children,
  style,
  ...touchableProps
}: WordRowProps) {
  const { getLinkProps } = useWordNavigation();
  return (
    <Touchable
      {...getLinkProps(word)}
      {...PORTUGUESE_LANGUAGE_PROPS}
      {...touchableProps}
      style={[styles.row, style]}
    >
      <WordTitle word={word} badge={badge} tintedEnding={tintedEnding} />
      {children ?? (
        <AppText variant="gloss" color="muted" numberOfLines={1}>
          {word.gloss}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: WORD_ROW_PADDING },
});
