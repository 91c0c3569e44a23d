import { getSearchKey } from "../../contract/text";
import { getExactPhoneticKey, getPhoneticKey } from "../portuguese/phonetics";
import { measureSpellingDistance } from "../portuguese/spelling-distance";
import { type Candidate, getCandidateWeight, getMatchedText } from "./candidates";
import { type Match, WHOLE_WORD_FACTOR } from "./matches";
import { listSingularKeys, type SearchQuery } from "./search-query";

const MISSPELLING_PROBABILITY = 0.1;
/** The probability of one given arbitrary edit. A likelier edit counts as a fraction of one. */
const EDIT_PROBABILITY = 0.0005;
const HOMOPHONE_DISTANCE_FACTOR = 0.7;
const MAX_DISTANCE_PER_LETTER = 0.25;
const MAX_DISTANCE = 2.5;
/** A shorter phonetic key starts too many words. */
const MIN_PHONETIC_PREFIX_LENGTH = 5;

/** People look up rare words far more often than they say them. */
const FREQUENCY_EXPONENT = 0.6;
/** People look up lemmas more often than inflected forms of the same frequency. */
const FORM_FACTOR = 0.1;
const OTHER_ACCENT_FACTOR = 0.1;
const ACCENTED_VOWELS = /[áâéêíóôú]/g;

/** A search key with the phonetic keys that it may stand for. */
type TypedText = { key: string; phoneticKeys: string[] };

function parseTypedText(spelling: string): TypedText {
  return {
    key: getSearchKey(spelling),
    phoneticKeys: [getExactPhoneticKey(spelling), getPhoneticKey(spelling)],
  };
}

/** Returns the probability that a misspelling of the word with the given keys is `typed`. */
function getErrorProbability(typed: TypedText, key: string, phoneticKey: string): number {
  const factor = typed.phoneticKeys.includes(phoneticKey) ? HOMOPHONE_DISTANCE_FACTOR : 1;
  const distance = measureSpellingDistance(typed.key, key) * factor;
  const maxDistance = Math.min(MAX_DISTANCE, typed.key.length * MAX_DISTANCE_PER_LETTER);
  return distance <= maxDistance ? EDIT_PROBABILITY ** distance : 0;
}

function isPhoneticPrefix(typed: TypedText, phoneticKey: string): boolean {
  return typed.phoneticKeys.some(
    (prefix) => prefix.length >= MIN_PHONETIC_PREFIX_LENGTH && phoneticKey.startsWith(prefix),
  );
}

function getPriorWeight(query: SearchQuery, candidate: Candidate): number {
  const typedVowels = query.spelling.match(ACCENTED_VOWELS) ?? [];
  const hasTypedVowels = typedVowels.every((vowel) => getMatchedText(candidate).includes(vowel));
  return (
    getCandidateWeight(candidate) ** FREQUENCY_EXPONENT *
    (candidate.form ? FORM_FACTOR : 1) *
    (hasTypedVowels ? 1 : OTHER_ACCENT_FACTOR)
  );
}

/** Scores each candidate as the word that `query` misspells: whole, in the plural or partly typed. */
export function scoreCorrections(query: SearchQuery, candidates: Candidate[]): Match[] {
  const typed = parseTypedText(query.spelling);
  const singulars = listSingularKeys(query).map(parseTypedText);
  return candidates.map((candidate) => {
    const phoneticKey = getExactPhoneticKey(getMatchedText(candidate));
    const errorProbability = Math.max(
      getErrorProbability(typed, candidate.key, phoneticKey),
      ...singulars.map(
        (singular) => FORM_FACTOR * getErrorProbability(singular, candidate.key, phoneticKey),
      ),
    );
    const likelihood =
      WHOLE_WORD_FACTOR * errorProbability + (isPhoneticPrefix(typed, phoneticKey) ? 1 : 0);
    return {
      ...candidate,
      score: MISSPELLING_PROBABILITY * likelihood * getPriorWeight(query, candidate),
    };
  });
}
