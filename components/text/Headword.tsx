import clamp from "lodash/clamp";
import sumBy from "lodash/sumBy";
import { useWindowDimensions } from "react-native";

import { TYPOGRAPHY } from "../../constants/typography";
import { AppText, type AppTextProps } from "./AppText";

const MIN_FONT_SIZE = 15;
// Upper bounds of the advance of semibold Source Serif letters, as fractions of the font size.
const LETTER_WIDTHS = [
  { pattern: /[mw]/i, width: 1 },
  { pattern: /[A-Z]/, width: 0.75 },
  { pattern: /[fiíjlt -]/, width: 0.37 },
  { pattern: /[acersz]/, width: 0.55 },
];
const DEFAULT_LETTER_WIDTH = 0.65;

type HeadwordProps = Omit<AppTextProps, "children"> & { lemma: string; availableWidth: number };

function estimateWidth(text: string): number {
  return sumBy(
    text,
    (letter) =>
      LETTER_WIDTHS.find(({ pattern }) => pattern.test(letter))?.width ?? DEFAULT_LETTER_WIDTH,
  );
}

/** Returns the size at which `lemma` fits two lines, broken only at a space or a hyphen. */
export function getFittingFontSize(lemma: string, availableWidth: number): number {
  const words = lemma.split(/[ -]/);
  const longerLineWidths = words.map((_, breakIndex) => {
    const firstLine = words.slice(0, breakIndex).join(" ");
    const secondLine = words.slice(breakIndex).join(" ");
    return Math.max(estimateWidth(firstLine), estimateWidth(secondLine));
  });
  return availableWidth / Math.min(...longerLineWidths);
}

/** Shrinks `lemma` to fit `availableWidth`. */
export function Headword({
  lemma,
  availableWidth,
  variant = "headword",
  style,
  ...textProps
}: HeadwordProps) {
  const { fontScale } = useWindowDimensions();
  const fittingSize = getFittingFontSize(lemma, availableWidth);
  const fontSize = clamp(fittingSize, MIN_FONT_SIZE, TYPOGRAPHY[variant].fontSize * fontScale);
  return (
    <AppText
      {...textProps}
      isPortuguese
      variant={variant}
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.28) }, style]}
    >
      {lemma}
    </AppText>
  );
}
