import type { Syllable, WordClass } from "../../contract/grammar";
import { transcribeEnding } from "./rhyme-sounds";
import { VOWEL_QUALITY_RULES, type VowelQuality } from "./vowel-quality-rules";
import { parseWordList } from "./word-list";

export type { VowelQuality };

/** In order of precedence; the u of gu and qu is not a nucleus before another vowel. */
const NUCLEUS_PATTERNS = [/[áéíóúâêôãõà]/, /[aeo]/, /(?<![gq])u|u(?!i)|[iy]/];
/** Matches a written ending whose stressed e or o may be open or closed. */
export const AMBIGUOUS_VOWEL = /^[eo](?![mn])/;
const VOWEL_PHONEME = /^[aɐeɛiɪoɔuʊəɨ]/;

const UNSTRESSED_WORDS = new Set(
  parseWordList("a as o os e de do da dos das no na nos nas me te se lhe lhes vos que lo la"),
);

const PHONEME_QUALITIES: Record<string, Record<string, VowelQuality>> = {
  e: { ɛ: "open", e: "closed" },
  o: { ɔ: "open", o: "closed" },
};

function joinSyllables(syllables: Syllable[]): string {
  return syllables.map(({ text }) => text.toLowerCase()).join("");
}

/** Returns the written tail from the stressed vowel, or "" if there is no stressed vowel. */
function getEnding(syllables: Syllable[]): string {
  const stressIndex = syllables.findLastIndex(({ isStressed }) => isStressed);
  const stressedText = syllables[stressIndex]?.text.toLowerCase() ?? "";
  const nucleusPattern = NUCLEUS_PATTERNS.find((pattern) => pattern.test(stressedText));
  if (!nucleusPattern) {
    return "";
  }
  return joinSyllables(syllables.slice(stressIndex)).slice(stressedText.search(nucleusPattern));
}

/** Tells whether the stressed vowel is an oral e or o whose quality the spelling does not show. */
export function hasAmbiguousVowel(syllables: Syllable[]): boolean {
  return AMBIGUOUS_VOWEL.test(getEnding(syllables));
}

/** Guesses the stressed vowel's quality from the word's suffix and main class. */
export function guessVowelQuality(syllables: Syllable[], mainClass: WordClass): VowelQuality {
  const ending = getEnding(syllables);
  if (!AMBIGUOUS_VOWEL.test(ending)) {
    return /^[éó](?![mn])/.test(ending) ? "open" : "closed";
  }
  const word = joinSyllables(syllables).replace(/^.*-/, "");
  const matchingRule = VOWEL_QUALITY_RULES.find(
    (rule) =>
      (rule.ending?.test(ending) ?? true) &&
      (rule.word?.test(word) ?? true) &&
      (rule.wordClass ?? mainClass) === mainClass,
  );
  return matchingRule?.quality ?? "open";
}

/**
 * Reads an ambiguous stressed vowel's quality from `phonemes`, space-separated IPA without stress
 * marks. Returns null if the vowel is not ambiguous or the phonemes do not align with it.
 */
export function readVowelQuality(syllables: Syllable[], phonemes: string): VowelQuality | null {
  const ending = getEnding(syllables);
  if (!AMBIGUOUS_VOWEL.test(ending)) {
    return null;
  }
  const stressIndex = syllables.findLastIndex(({ isStressed }) => isStressed);
  const posttonicCount = syllables.length - 1 - stressIndex;
  const vowels = phonemes
    .normalize("NFD")
    .split(" ")
    .filter((phoneme) => VOWEL_PHONEME.test(phoneme));
  // An i between the stressed vowel and the next syllable is epenthetic: adepto is "a d ɛ p i t u".
  const stressedVowel = vowels
    .slice(0, vowels.length - posttonicCount)
    .findLast((vowel) => vowel !== "i");
  return PHONEME_QUALITIES[ending.charAt(0)]?.[stressedVowel ?? ""] ?? null;
}

/**
 * Returns the written `ending` from the stressed vowel and its sound, `key`, which is equal for
 * words that rhyme. `quality` applies only where the spelling is ambiguous.
 */
export function getRhyme(
  syllables: Syllable[],
  quality: VowelQuality,
): { key: string; ending: string } | null {
  const word = joinSyllables(syllables);
  const ending = getEnding(syllables);
  if (ending === "" || UNSTRESSED_WORDS.has(word)) {
    return null;
  }
  const isOpen = quality === "open" && AMBIGUOUS_VOWEL.test(ending);
  const accentedEnding = isOpen ? ending.replace(/^e/, "é").replace(/^o/, "ó") : ending;
  return { key: transcribeEnding(accentedEnding, word), ending };
}
