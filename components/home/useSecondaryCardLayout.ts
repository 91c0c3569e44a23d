import { useWindowDimensions } from "react-native";

import { CARD_GAP, CARD_PADDING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import { useContentWidth } from "../../hooks/useContentWidth";
import { getFittingFontSize } from "../text/Headword";

// The width of the longest card title.
const MIN_TEXT_WIDTH = 115;

/** Side by side, or stacked when a title would not fit or a lemma would be smaller than body text. */
export function useSecondaryCardLayout(lemmas: string[]) {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const columnWidth = (contentWidth - CARD_GAP) / 2;
  const columnTextWidth = (columnWidth - 2 * CARD_PADDING) / fontScale;
  const isStacked =
    columnTextWidth < MIN_TEXT_WIDTH ||
    lemmas.some((lemma) => getFittingFontSize(lemma, columnTextWidth) < TYPOGRAPHY.body.fontSize);
  return { isStacked, cardWidth: isStacked ? contentWidth : columnWidth };
}
