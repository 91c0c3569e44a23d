import type { LinkEvidence } from "./link-evidence";
import { SparseMatrix } from "./sparse-matrix";
import type { TextEvidence } from "./text-evidence";

export type Evidence = TextEvidence & LinkEvidence;

/** How much each kind of evidence, other than a word's own definitions, ties a term to the word. */
const CONTEXT_WEIGHTS = {
  registers: 2,
  listingEntries: 1.6,
  broaderWords: 1.35,
  siblings: 1.3,
  historicalDefinitions: 1.2,
  mentions: 1.2,
  synonyms: 1.1,
  cooccurrences: 1,
  examples: 0.4,
};
/** How much of the meaning of each kind of linked word joins a word's context. */
const INHERITANCE_WEIGHTS = {
  synonyms: 0.9,
  antonyms: 0.85,
  listingEntries: 0.3,
  keyTerms: 0.55,
  family: 0.3,
};
const MAX_INHERITED_LINKS = 6;
const MIN_CONTEXT_STRENGTH = 0.25;

/** How much each kind of evidence lets one term substitute for another in a description. */
const NEIGHBOR_WEIGHTS = {
  synonyms: 0.6,
  family: 0.57,
  meanings: 0.25,
  mentions: 0.17,
};
const MAX_NEIGHBORS = 16;
const MIN_SIMILARITY = 0.08;
/** A term that fewer definitions use is a less useful neighbor. */
const USEFUL_USAGE_COUNT = 20;
const USEFULNESS_EXPONENT = 0.3;

function listAddends<Name extends string>(
  matrices: Record<NoInfer<Name>, SparseMatrix>,
  weights: Record<Name, number>,
) {
  return (Object.keys(weights) as Name[]).map((name): [SparseMatrix, number] => [
    matrices[name],
    weights[name],
  ]);
}

/** Returns, for each word, the strength of the terms that suggest it without being in its definitions. */
export function buildContexts(evidence: Evidence): SparseMatrix {
  const { meanings } = evidence;
  const directAddends = listAddends(evidence, CONTEXT_WEIGHTS);
  const linkedWords = SparseMatrix.sum(
    meanings.shape,
    listAddends(evidence, INHERITANCE_WEIGHTS).map(([links, weight]) => [
      links.keepLargest(MAX_INHERITED_LINKS),
      weight,
    ]),
  );
  return SparseMatrix.fromRows(
    meanings.shape,
    (word, { addRow }) => {
      directAddends.forEach(([matrix, weight]) => addRow(matrix, word, weight));
      linkedWords.forEachInRow(word, (linkedWord, share) => addRow(meanings, linkedWord, share));
    },
    { minValue: MIN_CONTEXT_STRENGTH },
  );
}

/** Returns, for each term, its similarity to the terms that a definition may use instead. */
export function buildNeighbors(evidence: Evidence): SparseMatrix {
  const { meanings, usageCounts, rarities } = evidence;
  const usefulness = usageCounts.map(
    (count) => Math.min(1, count / USEFUL_USAGE_COUNT) ** USEFULNESS_EXPONENT,
  );
  return SparseMatrix.sum(meanings.shape, listAddends(evidence, NEIGHBOR_WEIGHTS))
    .map((strength, term, neighbor) => {
      // A match of the commoner animal must not earn the weight of the rarer bicho.
      const specificity = Math.min(1, (rarities[neighbor] ?? 0) / (rarities[term] ?? 1));
      const similarity = (1 - Math.exp(-strength)) * (usefulness[neighbor] ?? 0) * specificity;
      return term !== neighbor && similarity >= MIN_SIMILARITY ? similarity : 0;
    })
    .keepLargest(MAX_NEIGHBORS);
}
