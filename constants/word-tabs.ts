/** The tabs of a word, in display order. Each name is a value of the route's `tab` parameter. */
export const WORD_TABS = [
  "definitions",
  "related",
  "synonyms",
  "antonyms",
  "rhymes",
  "inflection",
] as const;

export type WordTab = (typeof WORD_TABS)[number];
