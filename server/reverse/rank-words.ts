import maxBy from "lodash/maxBy";
import sumBy from "lodash/sumBy";

import { COVERAGE_WEIGHT, getCoverage } from "./coverage";
import type { Description } from "./parse-description";
import type { CandidateSense, CandidateWord } from "./read-candidates";
import { createSenseScorer, getHighestValue, type ScoredSense } from "./sense-score";

export type RankedWord = {
  word: CandidateWord;
  /** The definition to show. */
  sense: CandidateSense;
  /** The share of the description that `sense` covers, and that the whole word covers. */
  recall: number;
  coverage: number;
  /** False if only the word's context matches the description. */
  hasMatchingSense: boolean;
  /** 1 for the best word, and near 0 for a word far behind it. */
  confidence: number;
};

/** Whoever types a word, or a close synonym of it, is looking for another word. */
const REPEATED_WORD_WEIGHT = -3.5;
/** A word that trails the best one by this score has a confidence of 1/e. */
const CONFIDENCE_SCALE = 3;
/** A definition such as "Sovina." matches if the word that it names has this confidence. */
const MIN_NAMED_CONFIDENCE = 0.1;
/** In choosing the definition to show, what it matches outweighs its position in the entry. */
const DISPLAY_WEIGHTS = { recall: 12, namedConfidence: 5 };

function measureCoverage(
  { senses, contextEvidence }: CandidateWord,
  description: Description,
): number {
  const senseWeightsByTerm = new Map<string, number>();
  for (const { terms, weight } of senses) {
    for (const term of terms.filter((item) => description.similarities.has(item))) {
      senseWeightsByTerm.set(term, Math.max(senseWeightsByTerm.get(term) ?? 0, weight));
    }
  }
  const matches = [...senseWeightsByTerm];
  return description.terms.reduce((total, { weight, similarities }, termIndex) => {
    const definitionEvidence = sumBy(
      matches,
      ([term, senseWeight]) => senseWeight * (similarities.get(term) ?? 0) ** 2,
    );
    return total + weight * getCoverage(definitionEvidence + (contextEvidence[termIndex] ?? 0));
  }, 0);
}

function scoreWords(words: CandidateWord[], description: Description) {
  const scoreSense = createSenseScorer(description);
  return words
    .map((word) => {
      const senses = word.senses.map(scoreSense);
      const coverage = measureCoverage(word, description);
      const score =
        word.prior +
        COVERAGE_WEIGHT * coverage +
        REPEATED_WORD_WEIGHT * (description.similarities.get(word.term) ?? 0) +
        Math.max(...senses.map((sense) => sense.score));
      return { word, senses, coverage, score };
    })
    .sort((first, second) => second.score - first.score);
}

function chooseSense(
  word: CandidateWord,
  senses: ScoredSense[],
  confidencesByTerm: Map<string, number>,
) {
  const options = senses.map(({ sense, score, recall, hasKeyTerm }) => {
    const namedConfidence = getHighestValue(
      confidencesByTerm,
      sense.terms.filter((term) => term !== word.term),
    );
    return {
      sense,
      recall,
      hasMatchingSense: hasKeyTerm || namedConfidence >= MIN_NAMED_CONFIDENCE,
      score:
        score + DISPLAY_WEIGHTS.recall * recall + DISPLAY_WEIGHTS.namedConfidence * namedConfidence,
    };
  });
  const matchingOptions = options.filter(({ hasMatchingSense }) => hasMatchingSense);
  return maxBy(matchingOptions, "score") ?? maxBy(options, "score");
}

/** Orders `words` by how well they answer `description`, and chooses a definition for each. */
export function rankWords(words: CandidateWord[], description: Description): RankedWord[] {
  const scoredWords = scoreWords(words, description);
  const bestScore = scoredWords[0]?.score ?? 0;
  const getConfidence = (score: number) => Math.exp((score - bestScore) / CONFIDENCE_SCALE);
  // Reversed, so that the best of several homographs sets the confidence of their term.
  const confidencesByTerm = new Map(
    scoredWords
      .filter(
        ({ word, senses }) =>
          !description.similarities.has(word.term) && senses.some(({ hasKeyTerm }) => hasKeyTerm),
      )
      .toReversed()
      .map(({ word, score }) => [word.term, getConfidence(score)]),
  );
  return scoredWords.flatMap(({ word, senses, coverage, score }) => {
    const choice = chooseSense(word, senses, confidencesByTerm);
    return choice ? { word, coverage, confidence: getConfidence(score), ...choice } : [];
  });
}
