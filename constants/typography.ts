import type { TextStyle } from "react-native";

// Android picks a face by family name only, so each weight and slant is its own family.
export const FONTS = {
  regular: "SourceSerif4_400Regular",
  italic: "SourceSerif4_400Regular_Italic",
  semibold: "SourceSerif4_600SemiBold",
  semiboldItalic: "SourceSerif4_600SemiBold_Italic",
} as const;

/** Mean advance of a semibold letter as a fraction of the font size, rounded up. */
export const LETTER_WIDTH_RATIO = 0.56;

export const TYPOGRAPHY = {
  headword: { fontFamily: FONTS.semibold, fontSize: 40, lineHeight: 50 },
  screenTitle: { fontFamily: FONTS.semibold, fontSize: 26, lineHeight: 34 },
  search: { fontFamily: FONTS.regular, fontSize: 24, lineHeight: 32 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 29 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 26 },
  definition: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  example: { fontFamily: FONTS.italic, fontSize: 16, lineHeight: 23 },
  gloss: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  note: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONTS.regular,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
