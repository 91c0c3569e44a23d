import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, CARD_PADDING } from "../../constants/layout";
import type { Picks } from "../../contract/picks";
import { AppText } from "../text/AppText";
import { Headword } from "../text/Headword";
import { PickCard } from "./PickCard";
import { useSecondaryCardLayout } from "./useSecondaryCardLayout";

export function SecondaryPicks({ week, popular }: Pick<Picks, "week" | "popular">) {
  const { t } = useTranslation("home");
  const { isStacked, cardWidth } = useSecondaryCardLayout([week.lemma, popular.lemma]);
  const cards = [
    { title: t("wordOfTheWeek"), word: week },
    { title: t("popularWord"), word: popular },
  ];
  return (
    <View style={[styles.cards, !isStacked && styles.row]}>
      {cards.map(({ title, word }) => (
        <View key={title} style={{ width: cardWidth }}>
          <PickCard title={title} wordId={word.id}>
            <Headword
              variant="cardTitle"
              lemma={word.lemma}
              availableWidth={cardWidth - 2 * CARD_PADDING}
            />
            <AppText isPortuguese variant="note" color="muted" numberOfLines={3}>
              {word.gloss}
            </AppText>
          </PickCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
  row: { flexDirection: "row" },
});
