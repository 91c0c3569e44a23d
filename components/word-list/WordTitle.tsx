import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import type { WordSummary } from "../../contract/word-summary";
import { abbreviateClass } from "../../locales/abbreviate-class";
import { Badge } from "../card/Badge";
import { AppText } from "../text/AppText";

type WordTitleProps = { word: WordSummary; badge?: string; tintedEnding?: string };

/** One line with the lemma, its abbreviated class and a badge. `badge` replaces the slang badge. */
export function WordTitle({ word, badge, tintedEnding = "" }: WordTitleProps) {
  const { t } = useTranslation("grammar");
  const lineHeight = TYPOGRAPHY.rowTitle.lineHeight * useWindowDimensions().fontScale;
  const endingStart = word.lemma.length - tintedEnding.length;
  return (
    <View style={[styles.row, { height: Math.ceil(lineHeight) }]}>
      <AppText isPortuguese variant="rowTitle" numberOfLines={1} style={styles.lemma}>
        {word.lemma.slice(0, endingStart)}
        {tintedEnding !== "" && (
          <AppText variant="rowTitle" color="accent">
            {word.lemma.slice(endingStart)}
          </AppText>
        )}
      </AppText>
      <AppText variant="note" font="italic" color="muted" style={styles.wordClass}>
        {abbreviateClass(t, word)}
      </AppText>
      {badge !== undefined && <Badge label={badge} />}
      {badge === undefined && word.isSlang && <Badge label={t("labels.slang")} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A class or badge that does not fit wraps out of view, so that it never truncates the lemma.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    overflow: "hidden",
    alignItems: "center",
    gap: SPACING.small,
  },
  lemma: { maxWidth: "100%" },
  wordClass: { flexGrow: 1, flexShrink: 0, paddingTop: 2 },
});
