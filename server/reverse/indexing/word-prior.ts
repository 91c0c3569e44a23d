import type { Headword } from "../../lexicon/model/lexicon";

/** People look for a word that they have met, but seldom for one that they use every day. */
const PRIOR_WEIGHTS = {
  frequency: 0.45,
  excessFrequency: -0.3,
  usage: 0.4,
  excessUsage: -1,
  contextSize: -1.3,
  senseCount: -0.45,
  lowPriority: -1.5,
  phrase: -1,
};

/** Keeps the commonest words, which every penalty applies to, within reach. */
const MIN_PRIOR = -7.5;

/** Per million words. */
const UNLISTED_FREQUENCY = 0.1;
const FAMILIAR_FREQUENCY = 10;
const FAMILIAR_USAGE_COUNT = 15;
const CONTEXT_SIZE_SMOOTHING = 4;

type WordStatistics = {
  /** The number of words whose definitions use the word. */
  usageCount: number;
  /** The sum of the squared strengths of the word's terms. A large context matches by chance. */
  contextSize: number;
};

/** Returns the score that `headword` has before any term matches. */
export function getWordPrior(
  { lemma, frequency, senses, isLowPriority }: Headword,
  { usageCount, contextSize }: WordStatistics,
): number {
  return Math.max(
    MIN_PRIOR,
    PRIOR_WEIGHTS.frequency *
      Math.log(Math.min(frequency, FAMILIAR_FREQUENCY) + UNLISTED_FREQUENCY) +
      PRIOR_WEIGHTS.excessFrequency * Math.log(Math.max(frequency / FAMILIAR_FREQUENCY, 1)) +
      PRIOR_WEIGHTS.usage * Math.log1p(Math.min(usageCount, FAMILIAR_USAGE_COUNT)) +
      PRIOR_WEIGHTS.excessUsage * Math.log(Math.max(usageCount / FAMILIAR_USAGE_COUNT, 1)) +
      PRIOR_WEIGHTS.contextSize * Math.log(contextSize + CONTEXT_SIZE_SMOOTHING) +
      PRIOR_WEIGHTS.senseCount * Math.log(senses.length) +
      PRIOR_WEIGHTS.lowPriority * Number(isLowPriority) +
      PRIOR_WEIGHTS.phrase * Number(lemma.includes(" ")),
  );
}
