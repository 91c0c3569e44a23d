/** Sizes in points, shared by both platforms and the previews. */
export const WIDGET_METRICS = {
  padding: 16,
  cornerRadius: 24,
  /** Between the dice and the title, and between the lemma and its class. */
  inlineGap: 6,
  iconSize: 16,
  titleFontSize: 11,
  titleLetterSpacing: 0.8,
  classFontSize: 13,
  /** In letters. A longer lemma needs the whole line. */
  maxLemmaLengthWithClass: 14,
  small: { lemmaFontSize: 22, bodyFontSize: 13 },
  medium: { lemmaFontSize: 28, bodyFontSize: 15 },
};
