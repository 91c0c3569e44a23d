import sumBy from "lodash/sumBy";

import type { Description, QueryTerm } from "./parse-description";
import { findPhrasing, getClassFit, type Phrasing } from "./phrasing";
import type { CandidateSense } from "./read-candidates";
import { isNegator } from "./tokens";

export type ScoredSense = {
  sense: CandidateSense;
  score: number;
  recall: number;
  /** False if the definition matches nothing, or only a general term such as pessoa. */
  hasKeyTerm: boolean;
};

const SENSE_WEIGHTS = {
  /** The share of the description that this one definition covers. */
  recall: 2,
  /** Each says all that the other says, and no more. */
  paraphrase: 8,
  /** Both open with the same word: "inseto que…" and "Inseto de…". */
  sameOpening: 1.2,
  /** Both negate the same word: "que não tem cheiro" and "Sem cheiro". */
  sameNegation: 2.1,
  classFit: 2.9,
  samePhrasing: 3.3,
  bothPersons: 8,
  unexpectedPerson: -1.8,
  /** Applies to the logarithm of the sense's weight. */
  prominence: 2.6,
  figurative: -1,
};

/** The number of following terms that a negator applies to. */
const NEGATION_SCOPE = 3;
/** The weight of a key term, relative to that of the rarest term of the description. */
const MIN_KEY_TERM_RATIO = 0.55;

/** Returns the highest value that `values` has for one of `terms`, or 0. */
export function getHighestValue(values: Map<string, number>, terms: string[]): number {
  return terms.reduce((highest, term) => Math.max(highest, values.get(term) ?? 0), 0);
}

function listNegatedTerms(terms: string[]): string[] {
  return terms.filter(
    (term, index) =>
      !isNegator(term) && terms.slice(Math.max(index - NEGATION_SCOPE, 0), index).some(isNegator),
  );
}

function measureSameNegation(negatedQueryTerms: QueryTerm[], terms: string[]): number {
  return Math.max(
    0,
    ...negatedQueryTerms.map(({ similarities }) =>
      getHighestValue(similarities, listNegatedTerms(terms)),
    ),
  );
}

function scorePhrasing(phrasing: Phrasing, sensePhrasing: Phrasing | null): number {
  if (sensePhrasing === phrasing) {
    return phrasing === "person" ? SENSE_WEIGHTS.bothPersons : SENSE_WEIGHTS.samePhrasing;
  }
  return sensePhrasing === "person" && phrasing !== "quality" ? SENSE_WEIGHTS.unexpectedPerson : 0;
}

/** Returns a function that scores how much one definition resembles `description`. */
export function createSenseScorer({ terms: queryTerms, similarities, phrasing }: Description) {
  const negatedTerms = listNegatedTerms(queryTerms.map(({ term }) => term));
  const negatedQueryTerms = queryTerms.filter(({ term }) => negatedTerms.includes(term));
  const maxWeight = Math.max(...queryTerms.map(({ weight }) => weight));
  const keyTerms = queryTerms.filter(({ weight }) => weight >= MIN_KEY_TERM_RATIO * maxWeight);

  return (sense: CandidateSense): ScoredSense => {
    const { terms } = sense;
    const matchedTerms = terms.filter((term) => similarities.has(term));
    const recall = sumBy(
      queryTerms,
      (queryTerm) => queryTerm.weight * getHighestValue(queryTerm.similarities, matchedTerms),
    );
    const precision =
      sumBy(matchedTerms, (term) => similarities.get(term) ?? 0) / (terms.length + 1);
    const score =
      SENSE_WEIGHTS.recall * recall +
      SENSE_WEIGHTS.paraphrase * (recall * precision) ** 2 +
      SENSE_WEIGHTS.sameOpening * (queryTerms[0]?.similarities.get(terms[0] ?? "") ?? 0) +
      SENSE_WEIGHTS.sameNegation * measureSameNegation(negatedQueryTerms, terms) +
      SENSE_WEIGHTS.classFit * getClassFit(phrasing, sense.class) +
      SENSE_WEIGHTS.prominence * Math.log(sense.weight) +
      SENSE_WEIGHTS.figurative * Number(sense.isFigurative) +
      scorePhrasing(phrasing, findPhrasing(sense.text));
    const hasKeyTerm = keyTerms.some(
      (keyTerm) => getHighestValue(keyTerm.similarities, matchedTerms) > 0,
    );
    return { sense, score, recall, hasKeyTerm };
  };
}
