import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CARD_GAP, CARD_PADDING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import type { Picks } from "../../contract/picks";
import { useContentWidth } from "../../hooks/useContentWidth";
import { AppText } from "../text/AppText";
import { getFittingFontSize, Headword } from "../text/Headword";
import { PickCard } from "./PickCard";

// The width of the longest card title.
const MIN_TEXT_WIDTH = 115;

/** Side by side, or stacked when a lemma would have to be smaller than body text to fit. */
export function SecondaryPicks({ week, popular }: Pick<Picks, "week" | "popular">) {
  const { t } = useTranslation("home");
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const columnWidth = (contentWidth - CARD_GAP) / 2;
  const columnTextWidth = (columnWidth - 2 * CARD_PADDING) / fontScale;
  const isStacked =
    columnTextWidth < MIN_TEXT_WIDTH ||
    [week, popular].some(
      ({ lemma }) => getFittingFontSize(lemma, columnTextWidth) < TYPOGRAPHY.body.fontSize,
    );
  const cardWidth = isStacked ? contentWidth : columnWidth;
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
