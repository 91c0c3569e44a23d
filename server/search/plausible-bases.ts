import type { WordClass } from "../../contract/grammar";
import type { DeinflectionReason } from "../portuguese/deinflection";
import { type Candidate, getCandidateWeight, getMatchedText } from "./candidates";
import type { SearchQuery } from "./search-query";

/** The classes that inflect but have no rows in `forms`. */
const UNSTORED_CLASSES: WordClass[] = [
  "pronome",
  "numeral",
  "artigo",
  "contração",
  "expressão",
  "abreviatura",
];
const GRADABLE_CLASSES: WordClass[] = [
  "substantivo",
  "adjetivo",
  "advérbio",
  "pronome",
  "interjeição",
];

const MIN_BASE_DOMINANCE = 50;
const MIN_RESPELLED_LENGTH = 4;
const FEMININE_ENDING = /as?$/;
const STRESSED_FINAL_VOWEL = /[áéêóô]$/;

/** A stressed final vowel stays before the suffix: cafezinho is of café, coquinho is not of cocô. */
function acceptsSuffix(query: SearchQuery, base: Candidate): boolean {
  const losesStressedVowel =
    STRESSED_FINAL_VOWEL.test(getMatchedText(base)) && !query.key.startsWith(`${base.key}z`);
  return GRADABLE_CLASSES.includes(base.class) && !losesStressedVowel;
}

/** Mesinha is not of the masculine mês. Probleminha is of problema, whose ending it keeps. */
function hasMatchingGender(query: SearchQuery, base: Candidate): boolean {
  const addsFeminineEnding = FEMININE_ENDING.test(query.key) && !FEMININE_ENDING.test(base.key);
  return !(addsFeminineEnding && base.gender === "masculine");
}

/** Casa is far commoner than casinha, its diminutive. Caro is little commoner than carinho. */
function isDominant(base: Candidate, word: Candidate): boolean {
  return getCandidateWeight(base) > MIN_BASE_DOMINANCE * getCandidateWeight(word);
}

/** The pronoun eles is the plural of ele, but the noun mês is not the plural of me. */
function hasUnstoredForm(query: SearchQuery, base: Candidate, knownWords: Candidate[]): boolean {
  const typedWords = knownWords.filter(({ key }) => key === query.key);
  return (
    UNSTORED_CLASSES.includes(base.class) &&
    (typedWords.length === 0 || typedWords.some(({ classes }) => classes.includes(base.class)))
  );
}

/** The rules also turn English into short or rare words: day into daí, valley into valei. */
function isRespelling(query: SearchQuery, base: Candidate): boolean {
  return query.key.length >= MIN_RESPELLED_LENGTH && (!base.form || base.form.frequency > 0);
}

/** `knownWords` are the headwords, stored forms and external words that `query` or its singular is. */
export function isPlausibleBase(
  query: SearchQuery,
  base: Candidate,
  reason: DeinflectionReason,
  knownWords: Candidate[],
): boolean {
  switch (reason) {
    case "clitic":
      return base.form
        ? base.form.analyses.some((analysis) => analysis.reason === "conjugation")
        : base.classes.includes("verbo");
    case "plural":
    case "feminine":
    case "feminine-plural":
      return !base.form && hasUnstoredForm(query, base, knownWords);
    case "diminutive":
      return (
        acceptsSuffix(query, base) &&
        hasMatchingGender(query, base) &&
        knownWords.every((word) => word.isExternal || isDominant(base, word))
      );
    case "augmentative":
      return acceptsSuffix(query, base) && knownWords.length === 0;
    case "superlative":
      return !base.form && GRADABLE_CLASSES.includes(base.class);
    case "adverb":
      return !base.form && base.classes.includes("adjetivo");
    case "old-spelling":
    case "european-spelling":
      return knownWords.length === 0 && isRespelling(query, base);
  }
}
