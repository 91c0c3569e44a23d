import compact from "lodash/compact";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { WordSummary } from "../../contract/word-summary";
import { describeClass } from "../../locales/describe-grammar";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { AppText } from "../text/AppText";

export function PeekContent({ word }: { word: WordSummary }) {
  const { t } = useTranslation(["morphology", "grammar"]);
  return (
    <View style={styles.content}>
      <View style={styles.meaning}>
        <AppText variant="gloss" font="italic" color="muted">
          {compact([describeClass(t, word), word.isSlang && t("grammar:labels.slang")]).join(" · ")}
        </AppText>
        <AppText isPortuguese>{word.gloss}</AppText>
      </View>
      <FavouriteButton word={word} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "flex-start", marginRight: -SPACING.medium },
  meaning: { flex: 1, gap: 2 },
});
