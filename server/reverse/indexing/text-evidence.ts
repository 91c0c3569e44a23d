import type { Corpus, WordText } from "./corpus";
import { applySaturation } from "./saturation";
import { SparseMatrix } from "./sparse-matrix";

/** What the texts say. Each matrix has a row per word and a column per term, with values up to 1. */
export type TextEvidence = {
  definitions: SparseMatrix;
  historicalDefinitions: SparseMatrix;
  /** Both dictionaries together: a term that several definitions repeat is stronger. */
  meanings: SparseMatrix;
  /** The words whose meaning has the row's word. */
  mentions: SparseMatrix;
  examples: SparseMatrix;
  cooccurrences: SparseMatrix;
  /** The terms that carry most of a short definition: otimismo in "Que demonstra otimismo." */
  keyTerms: SparseMatrix;
  /** For each term, the number of words whose definitions use it. */
  usageCounts: Float64Array;
  /** For each term, its inverse document frequency. */
  rarities: Float64Array;
};

const HISTORICAL_MEANING_WEIGHT = 0.7;
const MAX_MENTIONS = 30;
const USAGE_COUNT_SMOOTHING = 10;
const MIN_KEY_TERM_SHARE = 0.15;
const MIN_COOCCURRENCE_COUNT = 2;
const MAX_COOCCURRENCES = 40;
const MIDPOINTS = { meaning: 1, cooccurrenceCount: 2, mutualInformation: 2 };

function limitToOne(value: number): number {
  return Math.min(value, 1);
}

function listNeutralDefinitions({ definitions }: Corpus): WordText[] {
  return definitions.filter(({ isPrejudiced }) => !isPrejudiced);
}

function buildTextMatrix({ terms }: Corpus, texts: WordText[]): SparseMatrix {
  return SparseMatrix.fromEntries({ rowCount: terms.length, columnCount: terms.length }, (add) => {
    for (const text of texts) {
      text.terms.forEach((term) => add(text.word, term, text.weight));
    }
  });
}

/** Measures by pointwise mutual information how much more often than by chance two terms share a text. */
function measureCooccurrences(corpus: Corpus): SparseMatrix {
  const wordTexts = [
    ...listNeutralDefinitions(corpus),
    ...corpus.historicalDefinitions,
    ...corpus.examples,
  ];
  const texts = [...wordTexts.map(({ terms }) => terms), ...corpus.sentences];
  const termCount = corpus.terms.length;
  const termsByText = SparseMatrix.fromRows(
    { rowCount: texts.length, columnCount: termCount },
    (text, { add }) => texts[text]?.forEach((term) => add(term, 1)),
  );
  const textsByTerm = termsByText.transpose();
  const pairCounts = textsByTerm.sumRows((_, text) => texts[text]?.length ?? 0);
  const totalPairCount = pairCounts.reduce((sum, count) => sum + count, 0);
  const counts = SparseMatrix.fromRows(
    { rowCount: termCount, columnCount: termCount },
    (term, { addRow }) => textsByTerm.forEachInRow(term, (text) => addRow(termsByText, text, 1)),
    { minValue: MIN_COOCCURRENCE_COUNT - 1 },
  );
  return counts
    .map((count, term, other) => {
      const expectedCount = ((pairCounts[term] ?? 0) * (pairCounts[other] ?? 0)) / totalPairCount;
      const information = term === other ? 0 : Math.max(0, Math.log(count / expectedCount));
      return applySaturation(
        information * applySaturation(count, MIDPOINTS.cooccurrenceCount),
        MIDPOINTS.mutualInformation,
      );
    })
    .keepLargest(MAX_COOCCURRENCES);
}

function findKeyTerms(corpus: Corpus, rarities: Float64Array): SparseMatrix {
  const getMass = (term: number) => (rarities[term] ?? 0) ** 2;
  return SparseMatrix.fromEntries(
    { rowCount: rarities.length, columnCount: rarities.length },
    (add) => {
      for (const { word, terms, weight } of listNeutralDefinitions(corpus)) {
        const totalMass = terms.reduce((sum, term) => sum + getMass(term), 0);
        for (const term of terms) {
          const share = (weight * getMass(term)) / totalMass;
          if (share >= MIN_KEY_TERM_SHARE && term !== word) {
            add(word, term, share);
          }
        }
      }
    },
  ).map(limitToOne);
}

export function collectTextEvidence(corpus: Corpus): TextEvidence {
  const definitions = buildTextMatrix(corpus, corpus.definitions);
  const historicalDefinitions = buildTextMatrix(corpus, corpus.historicalDefinitions).map(
    limitToOne,
  );
  const meanings = SparseMatrix.sum(definitions.shape, [
    [buildTextMatrix(corpus, listNeutralDefinitions(corpus)), 1],
    [historicalDefinitions, HISTORICAL_MEANING_WEIGHT],
  ]).map((weight) => applySaturation(weight, MIDPOINTS.meaning));
  const usageCounts = definitions.transpose().sumRows(() => 1);
  const rarities = usageCounts.map((count) =>
    Math.log1p(corpus.indexesByLemma.size / (count + USAGE_COUNT_SMOOTHING)),
  );
  return {
    definitions: definitions.map(limitToOne),
    historicalDefinitions,
    meanings,
    mentions: meanings.transpose().keepLargest(MAX_MENTIONS),
    examples: buildTextMatrix(corpus, corpus.examples).map(limitToOne),
    cooccurrences: measureCooccurrences(corpus),
    keyTerms: findKeyTerms(corpus, rarities),
    usageCounts,
    rarities,
  };
}
