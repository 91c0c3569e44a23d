/** The select list that reads a `WordSummary` from the `words` table. */
export const WORD_SUMMARY_COLUMNS = [
  "words.id",
  "words.id as lemma",
  "words.gloss",
  "words.class",
  "words.gender",
  "words.is_slang as isSlang",
] as const;
