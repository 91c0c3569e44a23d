import assert from "node:assert";

import { getCoverage } from "../coverage";
import { POSTING_BYTES, type PostingWord, writePosting } from "../postings";
import { SparseMatrix } from "./sparse-matrix";

/** `row` is the word's row in the matrices, which homographs such as avó and avô share. */
export type IndexedWord = PostingWord & { row: number };

const MAX_POSTINGS_PER_TERM = 4000;
/** The score that covering one term earns in a typical description. It orders a term's postings. */
const TYPICAL_TERM_SCORE = 15;
const SCORE_RESOLUTION = 100;

/** Returns a matrix with a row per term and a column per item of `words`. */
function invertMatrix(matrix: SparseMatrix, words: IndexedWord[]): SparseMatrix {
  const shape = { rowCount: matrix.shape.columnCount, columnCount: words.length };
  return SparseMatrix.fromUniqueEntries(shape, (add) =>
    words.forEach(({ row }, wordIndex) =>
      matrix.forEachInRow(row, (term, value) => add(term, wordIndex, value)),
    ),
  );
}

/** Sorts by descending score. Each key packs a score and an index, so that no comparator is called. */
function sortByScore(
  indexes: number[],
  indexLimit: number,
  getScore: (index: number) => number,
): Float64Array {
  return new Float64Array(indexes)
    .map((index) => Math.round(-getScore(index) * SCORE_RESOLUTION) * indexLimit + index)
    .sort()
    .map((key) => key - Math.floor(key / indexLimit) * indexLimit);
}

/** Returns a function that encodes the postings of a term, best first. */
export function createPostingsBuilder(
  words: IndexedWord[],
  definitions: SparseMatrix,
  contexts: SparseMatrix,
): (term: number) => Buffer {
  const definitionsByTerm = invertMatrix(definitions.map(Math.sqrt), words);
  const contextsByTerm = invertMatrix(contexts, words);
  // Indexed by word, and all zero between calls.
  const definitionStrengths = new Float32Array(words.length);
  const contextStrengths = new Float32Array(words.length);
  const priors = Float32Array.from(words, ({ prior }) => prior);

  function getScore(wordIndex: number): number {
    const evidence =
      (definitionStrengths[wordIndex] ?? 0) ** 2 + (contextStrengths[wordIndex] ?? 0) ** 2;
    return (priors[wordIndex] ?? 0) + TYPICAL_TERM_SCORE * getCoverage(evidence);
  }

  function loadStrengths(term: number): number[] {
    const wordIndexes: number[] = [];
    contextsByTerm.forEachInRow(term, (wordIndex, strength) => {
      contextStrengths[wordIndex] = strength;
      wordIndexes.push(wordIndex);
    });
    definitionsByTerm.forEachInRow(term, (wordIndex, strength) => {
      definitionStrengths[wordIndex] = strength;
      if (contextStrengths[wordIndex] === 0) {
        wordIndexes.push(wordIndex);
      }
    });
    return wordIndexes;
  }

  return (term) => {
    const wordIndexes = sortByScore(loadStrengths(term), words.length, getScore);
    const buffer = Buffer.allocUnsafe(wordIndexes.length * POSTING_BYTES);
    wordIndexes.forEach((wordIndex, rank) => {
      const word = words[wordIndex];
      assert(word, "A posting has no word");
      writePosting(buffer, rank, word, {
        definitionStrength: definitionStrengths[wordIndex] ?? 0,
        contextStrength: contextStrengths[wordIndex] ?? 0,
      });
      definitionStrengths[wordIndex] = 0;
      contextStrengths[wordIndex] = 0;
    });
    return buffer.subarray(0, MAX_POSTINGS_PER_TERM * POSTING_BYTES);
  };
}
