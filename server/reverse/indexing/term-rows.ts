import sortBy from "lodash/sortBy";

import { normalizeText } from "../../../contract/text";
import type { Similarity } from "../../database/tables/reverse";
import type { Lexicon } from "../../lexicon/model/lexicon";
import { findPhrasing } from "../phrasing";
import { getClassTraits, getInitialCode, PERSON_TRAIT } from "../postings";
import { buildContexts, buildNeighbors, type Evidence } from "./associations";
import type { Corpus } from "./corpus";
import { createPostingsBuilder, type IndexedWord } from "./postings-builder";
import type { SparseMatrix } from "./sparse-matrix";
import { getWordPrior } from "./word-prior";

/** Ver and sempre are rare in definitions, but too common in speech to say much. Per million words. */
const COMMON_TERM_FREQUENCY = 30;
const COMMON_TERM_EXPONENT = -0.05;
const WEIGHT_RESOLUTION = 100;

function listIndexedWords(
  { headwords }: Lexicon,
  corpus: Corpus,
  evidence: Evidence,
  contexts: SparseMatrix,
): IndexedWord[] {
  const contextSizes = contexts.sumRows((strength) => strength ** 2);
  const definitionSizes = evidence.definitions.sumRows((senseWeight) => senseWeight);
  return Array.from(headwords.values(), (headword) => {
    const { lemma, senses, classes } = headword;
    const row = corpus.indexesByLemma.get(lemma) ?? 0;
    const namesPerson = senses.some(({ text }) => findPhrasing(text) === "person");
    return {
      row,
      anchorId: Number(senses[0]?.definitionId),
      prior: getWordPrior(headword, {
        usageCount: evidence.usageCounts[row] ?? 0,
        contextSize: (contextSizes[row] ?? 0) + (definitionSizes[row] ?? 0),
      }),
      initialCode: getInitialCode(normalizeText(lemma)),
      traits: getClassTraits(classes) | (namesPerson ? PERSON_TRAIT : 0),
    };
  });
}

function computeTermWeights(
  { headwords }: Lexicon,
  corpus: Corpus,
  { rarities }: Evidence,
): Float64Array {
  const frequencies = new Float64Array(rarities.length);
  for (const [lemma, term] of corpus.indexesByLemma) {
    frequencies[term] = (frequencies[term] ?? 0) + (headwords.get(lemma)?.frequency ?? 0);
  }
  return frequencies.map(
    (frequency, term) =>
      (rarities[term] ?? 0) * (1 + frequency / COMMON_TERM_FREQUENCY) ** COMMON_TERM_EXPONENT,
  );
}

export function roundWeight(weight: number): number {
  return Math.ceil(weight * WEIGHT_RESOLUTION) / WEIGHT_RESOLUTION;
}

/** Yields the rows of `reverse_terms`. */
export function* listTermRows(lexicon: Lexicon, corpus: Corpus, evidence: Evidence) {
  const { terms } = corpus;
  const weights = computeTermWeights(lexicon, corpus, evidence);
  const similarities = buildNeighbors(evidence);
  const contexts = buildContexts(evidence);
  const words = listIndexedWords(lexicon, corpus, evidence, contexts);
  const buildPostings = createPostingsBuilder(words, evidence.definitions, contexts);

  // Alphabetical order spreads the long lists of frequent terms over the batches of the copy.
  for (const [index, term] of sortBy([...terms.entries()], ([, text]) => text)) {
    const neighbors: Similarity[] = [];
    similarities.forEachInRow(index, (neighbor, similarity) =>
      neighbors.push([terms[neighbor] ?? "", roundWeight(similarity)]),
    );
    yield {
      term,
      weight: roundWeight(weights[index] ?? 0),
      neighbors,
      postings: `\\x${buildPostings(index).toString("hex")}`,
    };
  }
}
