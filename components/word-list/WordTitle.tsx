import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { WordSummary } from "../../contract/word-summary";
import { abbreviateClass } from "../../locales/abbreviate-class";
import { Badge } from "../card/Badge";
import { AppText } from "../text/AppText";

type WordTitleProps = { word: WordSummary; badge?: string; tintedEnding?: string };

/** One line with the lemma, its abbreviated class and a badge. `badge` replaces the slang badge. */
export function WordTitle({ word, badge, tintedEnding = "" }: WordTitleProps) {
  const { t } = useTranslation("grammar");
  const endingStart = word.lemma.length - tintedEnding.length;
  return (
    <View style={styles.row}>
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
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  lemma: { flexShrink: 1 },
  wordClass: { flexGrow: 1, flexShrink: 0, paddingTop: 2 },
});
