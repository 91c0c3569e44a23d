import { LETTER_WIDTH_RATIO } from "../constants/typography";
import type { WidgetContent } from "./content";
import { WIDGET_METRICS } from "./metrics";

/** Source Serif's own line height, which both systems use in widgets. */
export const LINE_HEIGHT_RATIO = 1.371;
const MEDIUM_MIN_WIDTH = 230;
const MAX_FONT_SCALE = 1.3;
/** An expression shrinks to this fraction of its font size before it takes a second line. */
const WRAPPED_LEMMA_SCALE = 0.7;

const { padding, inlineGap, iconSize, classFontSize, maxLemmaLengthWithClass } = WIDGET_METRICS;

export type WidgetFrame = { width: number; height: number; fontScale: number };

/** Returns the length of the longer line when `lemma` breaks at its most central space. */
function getLongerLineLength(lemma: string): number {
  const lengths = lemma
    .split("")
    .map((character, index) =>
      character === " " ? Math.max(index, lemma.length - index - 1) : lemma.length,
    );
  return Math.min(...lengths);
}

function fitLemma(lemma: string, width: number, maxFontSize: number) {
  const wrappedFontSize = maxFontSize * WRAPPED_LEMMA_SCALE;
  const singleLineFontSize = width / (lemma.length * LETTER_WIDTH_RATIO);
  if (singleLineFontSize >= wrappedFontSize || !lemma.includes(" ")) {
    return { fontSize: Math.min(maxFontSize, singleLineFontSize), lineCount: 1 };
  }
  const twoLineFontSize = width / (getLongerLineLength(lemma) * LETTER_WIDTH_RATIO);
  return { fontSize: Math.min(wrappedFontSize, twoLineFontSize), lineCount: 2 };
}

/** Fits `content` into a frame, for Android and the previews. On iOS, SwiftUI does this itself. */
export function computeWidgetLayout({ kind, word }: WidgetContent, frame: WidgetFrame) {
  const isMedium = frame.width >= MEDIUM_MIN_WIDTH;
  const fontScale = Math.min(frame.fontScale, MAX_FONT_SCALE);
  const { lemmaFontSize, bodyFontSize } = isMedium ? WIDGET_METRICS.medium : WIDGET_METRICS.small;

  const hasClass = isMedium && word !== undefined && word.lemma.length <= maxLemmaLengthWithClass;
  const classWidth = hasClass
    ? inlineGap + word.classAbbreviation.length * classFontSize * LETTER_WIDTH_RATIO
    : 0;
  const lemmaWidth = frame.width - 2 * padding - classWidth;
  const lemma = word
    ? fitLemma(word.lemma, lemmaWidth, lemmaFontSize * fontScale)
    : { fontSize: 0, lineCount: 0 };

  const lemmaHeight = lemma.lineCount * lemma.fontSize * LINE_HEIGHT_RATIO;
  const bodyHeight = frame.height - 2 * padding - iconSize - lemmaHeight;
  const bodyLineCount = Math.floor(bodyHeight / (bodyFontSize * fontScale * LINE_HEIGHT_RATIO));
  return {
    hasDice: kind === "random",
    hasTitle: kind === "day" || isMedium,
    hasClass,
    lemma,
    body: { fontSize: bodyFontSize * fontScale, lineCount: Math.max(1, bodyLineCount) },
  };
}
