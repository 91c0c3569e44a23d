import type { Syllable, WordClass } from "../../contract/grammar";
import { getRhyme, guessVowelQuality, type VowelQuality } from "../portuguese/rhyme";

type RhymingWord = {
  lemma: string;
  syllables: Syllable[];
  mainClass: WordClass;
  isExcluded: boolean;
};

/** `definitionId` is the first sense with this vowel, where the senses differ. */
export type Reading = { vowel: VowelQuality; definitionId: string | null };

const UNLISTED_CLASSES = new Set<WordClass>(["nome próprio", "afixo", "abreviatura"]);

/** Builds a row of `rhymes` for each of `readings`, or none if `word` has no known stress. */
export function buildRhymeRows(word: RhymingWord, readings: Reading[]) {
  const { lemma, syllables } = word;
  const isListed =
    !word.isExcluded && !UNLISTED_CLASSES.has(word.mainClass) && lemma === lemma.toLowerCase();
  return readings.flatMap(({ vowel, definitionId }, readingIndex) => {
    const rhyme = getRhyme(syllables, vowel);
    if (!rhyme) {
      return [];
    }
    return {
      word_id: lemma,
      reading_index: readingIndex,
      vowel,
      definition_id: definitionId,
      rhyme_key: rhyme.key,
      ending: rhyme.ending,
      syllable_count: syllables.length,
      is_listed: isListed,
    };
  });
}

/** Builds the row for a word whose stressed vowel no source gives. */
export function guessRhymeRow(word: RhymingWord) {
  const vowel = guessVowelQuality(word.syllables, word.mainClass);
  return buildRhymeRows(word, [{ vowel, definitionId: null }])[0];
}
