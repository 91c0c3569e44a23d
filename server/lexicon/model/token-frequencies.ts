import clamp from "lodash/clamp";
import sumBy from "lodash/sumBy";
import upperFirst from "lodash/upperFirst";

import type { Sentence } from "../../../contract/words";
import { isUnadaptedLoanword } from "../../portuguese/loanwords";
import type { FormCount } from "../readers/read-frequency";
import type { Headword } from "./lexicon";

/** How often each word occurs in the sentences, by position. */
export type TokenUses = Record<"initial" | "inner" | "nominal", (word: string) => number>;

const FREQUENCY_SCALE = 1_000_000;

const INITIAL_WORD = /^\p{L}+/gu;
/** A word that does not start a sentence or a quotation, so its case is its own. */
const INNER_WORD = /(?<=[\p{L},] )\p{L}+/gu;
/** A word after a determiner or a copula, which is not a finite verb. */
const NOMINAL_WORD = /(?<= (?:uma?|[dn][oa]s?|meu|minha|seu|sua|é|está|estou|estava|tão) )\p{L}+/gu;
/** The share of a word's uses that NOMINAL_WORD matches: a verb's maximum and a noun's minimum. */
const NOMINAL_WORD_SHARE = { verb: 0.01, noun: 0.15 };

const COUNT_SMOOTHING = 1;
/** The share that a headword keeps of a token that is mostly a name or a foreign word. */
const RESIDUAL_SHARE = 0.05;
const MAX_FRAGMENT_LENGTH = 2;

/** Converts counts to occurrences per million words. */
export function computeTokenFrequencies(counts: FormCount[]): Map<string, number> {
  const totalCount = sumBy(counts, ([, count]) => count);
  return new Map(counts.map(([token, count]) => [token, (FREQUENCY_SCALE * count) / totalCount]));
}

function createMatchCounter(sentences: Sentence[], pattern: RegExp): (word: string) => number {
  const counts = new Map<string, number>();
  for (const { text } of sentences) {
    for (const word of text.match(pattern) ?? []) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  return (word) => counts.get(word) ?? 0;
}

export function countTokenUses(sentences: Sentence[]): TokenUses {
  return {
    initial: createMatchCounter(sentences, INITIAL_WORD),
    inner: createMatchCounter(sentences, INNER_WORD),
    nominal: createMatchCounter(sentences, NOMINAL_WORD),
  };
}

/** Returns an upper bound on the share of the uses of `token` that are a noun or an adjective. */
export function estimateMaxNominalShare(token: string, uses: TokenUses): number {
  const totalCount = uses.inner(token) + uses.initial(upperFirst(token));
  const share = (uses.nominal(token) + COUNT_SMOOTHING) / (totalCount + COUNT_SMOOTHING);
  return clamp((share - NOMINAL_WORD_SHARE.verb) / NOMINAL_WORD_SHARE.noun, 0, 1);
}

/** Estimates the share of the occurrences of `token` that are the lowercase Portuguese word. */
function estimateCommonWordShare(
  token: string,
  uses: TokenUses,
  headwords: Map<string, Headword>,
): number {
  if (headwords.get(token)?.ownEntry) {
    return 1;
  }
  const name = upperFirst(token);
  const isGivenName = headwords.get(name)?.senses[0]?.text.startsWith("Prenome");
  const mayBeNoise =
    isGivenName || token.length <= MAX_FRAGMENT_LENGTH || isUnadaptedLoanword(token);
  if (mayBeNoise && uses.inner(token) === 0) {
    return RESIDUAL_SHARE;
  }
  const lowercaseCount = uses.inner(token) + COUNT_SMOOTHING;
  return Math.max(RESIDUAL_SHARE, lowercaseCount / (lowercaseCount + uses.inner(name)));
}

/**
 * The frequency list is lowercase and has English lines, so it counts Tom as the noun tom and "it"
 * as the noun it. Returns frequencies by exact case, corrected by the words' uses in sentences.
 */
export function correctFrequencies(
  tokenFrequencies: Map<string, number>,
  uses: TokenUses,
  headwords: Map<string, Headword>,
): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const [token, frequency] of tokenFrequencies) {
    const commonFrequency = frequency * estimateCommonWordShare(token, uses, headwords);
    frequencies.set(token, commonFrequency);
    const name = [upperFirst(token), token.toUpperCase()].find((word) => uses.inner(word) > 0);
    if (name && commonFrequency < frequency) {
      frequencies.set(name, frequency - commonFrequency);
    }
  }
  return frequencies;
}
