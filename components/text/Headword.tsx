import clamp from "lodash/clamp";
import { useWindowDimensions } from "react-native";

import { LETTER_WIDTH_RATIO, TYPOGRAPHY } from "../../constants/typography";
import { AppText, type AppTextProps } from "./AppText";

const MIN_FONT_SIZE = 15;

type HeadwordProps = Omit<AppTextProps, "children"> & { lemma: string; availableWidth: number };

/** Returns the size at which the longest word of `lemma` fits one line and all of it about two. */
export function getFittingFontSize(lemma: string, availableWidth: number): number {
  const wordLengths = lemma.split(/[ -]/).map((word) => word.length);
  const lettersPerLine = Math.max(...wordLengths, lemma.length / 2);
  return availableWidth / (lettersPerLine * LETTER_WIDTH_RATIO);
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
