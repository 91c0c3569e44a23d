import sortedLastIndexBy from "lodash/sortedLastIndexBy";

import type { Database } from "../database/connection";
import { COVERAGE_WEIGHT, getCoverage } from "./coverage";
import type { Description, QueryTerm } from "./parse-description";
import { IMPLIED_CLASSES, type Phrasing } from "./phrasing";
import { getClassTraits, PERSON_TRAIT, type Posting } from "./postings";
import { type PostingReader, readPostings, type ReverseFilters } from "./read-postings";

/** A word that the postings suggest. */
export type Candidate = Pick<Posting, "anchorId" | "prior"> & {
  /** For each term of the description, the evidence from outside the word's own definitions. */
  contextEvidence: ArrayLike<number>;
};

/**
 * The sums of the postings, as parallel arrays: an object per word costs milliseconds per search.
 * The evidence of a word for a term is at `wordIndex * termCount + termIndex`.
 */
type Tally = {
  anchorIds: number[];
  priors: number[];
  traits: number[];
  contextEvidence: Float32Array;
  definitionEvidence: Float32Array;
};

const MAX_CANDIDATES = 90;
/** Estimates of what the word's best sense will earn for its class and phrasing. */
const TRAIT_SCORES = { impliedClass: 2.5, person: 5 };

function addEvidence(evidence: Float32Array, index: number, strength: number): void {
  evidence[index] = (evidence[index] ?? 0) + strength * strength;
}

function tallyPostings(terms: QueryTerm[], reader: PostingReader): Tally {
  const tally: Tally = {
    anchorIds: [],
    priors: [],
    traits: [],
    contextEvidence: new Float32Array(reader.maxCount * terms.length),
    definitionEvidence: new Float32Array(reader.maxCount * terms.length),
  };
  const wordIndexes = new Map<number, number>();

  function addWord({ anchorId, prior, traits }: Posting): number {
    const wordIndex = wordIndexes.size;
    wordIndexes.set(anchorId, wordIndex);
    tally.anchorIds.push(anchorId);
    tally.priors.push(prior);
    tally.traits.push(traits);
    return wordIndex;
  }

  for (const [termIndex, { similarities }] of terms.entries()) {
    for (const [term, similarity] of similarities) {
      reader.forEachPosting(term, (posting) => {
        const wordIndex = wordIndexes.get(posting.anchorId) ?? addWord(posting);
        const index = wordIndex * terms.length + termIndex;
        addEvidence(tally.contextEvidence, index, similarity * posting.contextStrength);
        addEvidence(tally.definitionEvidence, index, similarity * posting.definitionStrength);
      });
    }
  }
  return tally;
}

function createTraitScorer(phrasing: Phrasing): (traits: number) => number {
  const classTrait = getClassTraits([IMPLIED_CLASSES[phrasing]]);
  const personTrait = phrasing === "person" ? PERSON_TRAIT : 0;
  return (traits) =>
    (traits & classTrait ? TRAIT_SCORES.impliedClass : 0) +
    (traits & personTrait ? TRAIT_SCORES.person : 0);
}

function estimateScores(tally: Tally, { terms, phrasing }: Description): number[] {
  const scoreTraits = createTraitScorer(phrasing);
  return tally.priors.map((prior, wordIndex) => {
    const coverage = terms.reduce((total, { weight }, termIndex) => {
      const index = wordIndex * terms.length + termIndex;
      const evidence = (tally.contextEvidence[index] ?? 0) + (tally.definitionEvidence[index] ?? 0);
      return evidence > 0 ? total + weight * getCoverage(evidence) : total;
    }, 0);
    return prior + COVERAGE_WEIGHT * coverage + scoreTraits(tally.traits[wordIndex] ?? 0);
  });
}

/** Lists the indexes of the `count` highest `scores`, highest first. */
function listHighestIndexes(scores: number[], count: number): number[] {
  const highestIndexes: number[] = [];
  let minScore = -Infinity;
  scores.forEach((score, index) => {
    if (score > minScore) {
      highestIndexes.splice(
        sortedLastIndexBy(highestIndexes, index, (item) => -(scores[item] ?? 0)),
        0,
        index,
      );
      if (highestIndexes.length > count) {
        minScore = scores[highestIndexes.pop() ?? 0] ?? 0;
      }
    }
  });
  return highestIndexes;
}

/** Finds the imported words that best cover `description`, from the postings alone. */
export async function findCandidates(
  database: Database,
  description: Description,
  filters: ReverseFilters,
): Promise<Candidate[]> {
  const { terms } = description;
  const tally = tallyPostings(terms, await readPostings(database, terms, filters));
  return listHighestIndexes(estimateScores(tally, description), MAX_CANDIDATES).map(
    (wordIndex) => ({
      anchorId: tally.anchorIds[wordIndex] ?? 0,
      prior: tally.priors[wordIndex] ?? 0,
      contextEvidence: tally.contextEvidence.slice(
        wordIndex * terms.length,
        (wordIndex + 1) * terms.length,
      ),
    }),
  );
}
