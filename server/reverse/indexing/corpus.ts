import maxBy from "lodash/maxBy";
import uniqBy from "lodash/uniqBy";

import { getSearchKey } from "../../../contract/text";
import type { Database } from "../../database/connection";
import { createModernizer } from "../../lexicon/external-words/create-modernizer";
import { isPrejudiced } from "../../lexicon/external-words/prejudiced-senses";
import type { Lexicon, Sense } from "../../lexicon/model/lexicon";
import { isGroupEpithet } from "../../lexicon/relations/prejudice";
import { streamSourceRows } from "../../lexicon/sources/source-rows";
import { CONJUGATED_FORM_FACTOR } from "../lemmatize-tokens";
import { listTokens } from "../tokens";
import { getHistoricalSenseWeight, getSenseWeight } from "./sense-weight";
import { createSuspectSenseDetector, isGroupLemma } from "./suspect-senses";

/** A text about `word`. The word and the terms are indexes of `Corpus.terms`. */
export type WordText = { word: number; terms: number[]; weight: number };

type DefinitionText = WordText & {
  sense: Sense;
  isSuspect: boolean;
  /** True for a suspect sense that names a group or defines its name. No association rests on it. */
  isPrejudiced: boolean;
};

/** Every text of the sources, lemmatized. A headword has the index of its own term. */
export type Corpus = {
  terms: string[];
  indexesByLemma: Map<string, number>;
  definitions: DefinitionText[];
  examples: WordText[];
  /** Dicionário Aberto's definitions of our headwords. */
  historicalDefinitions: WordText[];
  sentences: number[][];
};

/** lodash's memoize keeps string keys in an object, which costs seconds over 2 million tokens. */
function memoizeIndex(getIndex: (text: string) => number): (text: string) => number {
  const indexes = new Map<string, number>();
  return (text) => {
    let index = indexes.get(text);
    if (index === undefined) {
      index = getIndex(text);
      indexes.set(text, index);
    }
    return index;
  };
}

function findLikeliestLemma(token: string, { lemmatize, headwords }: Lexicon): string | undefined {
  return maxBy(lemmatize(token), ({ lemma, share }) => {
    const isConjugated = lemma !== token && headwords.get(lemma)?.classes[0] === "verbo";
    return isConjugated ? share * CONJUGATED_FORM_FACTOR : share;
  })?.lemma;
}

function createVocabulary(lexicon: Lexicon) {
  const terms: string[] = [];
  const getTermIndex = memoizeIndex((term: string) => terms.push(term) - 1);
  // Frequent words get the lowest indexes, which win ties.
  const headwords = [...lexicon.headwords.values()].sort(
    (first, second) => second.frequency - first.frequency,
  );
  return {
    terms,
    indexesByLemma: new Map(
      headwords.map(({ lemma }) => [lemma, getTermIndex(getSearchKey(lemma))]),
    ),
    getTokenIndex: memoizeIndex((token: string) =>
      getTermIndex(getSearchKey(findLikeliestLemma(token.toLowerCase(), lexicon) ?? token)),
    ),
  };
}

async function loadHistoricalDefinitions(
  lexicon: Lexicon,
  database: Database,
  { indexesByLemma, getTokenIndex }: ReturnType<typeof createVocabulary>,
): Promise<WordText[]> {
  const modernize = await createModernizer(lexicon, database);
  const getModernTokenIndex = memoizeIndex((token: string) => getTokenIndex(modernize(token)));
  const definitions: WordText[] = [];
  for await (const entries of streamSourceRows(database, "dicionarioAberto")) {
    for (const { lemma, senses } of entries) {
      const word = indexesByLemma.get(lemma) ?? indexesByLemma.get(modernize(lemma));
      if (word !== undefined && !isGroupLemma(lemma)) {
        definitions.push(
          ...senses
            .filter((sense) => !isPrejudiced(lemma, sense))
            .map((sense, position) => ({
              word,
              terms: listTokens(sense.text).map(({ text }) => getModernTokenIndex(text)),
              weight: getHistoricalSenseWeight(sense, position),
            })),
        );
      }
    }
  }
  return definitions;
}

export async function loadCorpus(lexicon: Lexicon, database: Database): Promise<Corpus> {
  const vocabulary = createVocabulary(lexicon);
  const { terms, indexesByLemma, getTokenIndex } = vocabulary;
  const listTerms = (text: string) => listTokens(text).map((token) => getTokenIndex(token.text));

  const isSuspectSense = createSuspectSenseDetector(lexicon);
  const definitions: DefinitionText[] = [];
  const examples: WordText[] = [];
  for (const headword of lexicon.headwords.values()) {
    const word = indexesByLemma.get(headword.lemma) ?? 0;
    headword.senses.forEach((sense, position) => {
      const weight = getSenseWeight(sense, position);
      const isSuspect = isSuspectSense(headword, sense);
      definitions.push({
        word,
        weight,
        terms: listTerms(sense.text),
        sense,
        isSuspect,
        isPrejudiced: isSuspect && (isGroupLemma(headword.lemma) || isGroupEpithet(sense)),
      });
      if (sense.example) {
        examples.push({ word, weight, terms: listTerms(sense.example) });
      }
    });
  }
  return {
    terms,
    indexesByLemma,
    definitions,
    examples,
    historicalDefinitions: await loadHistoricalDefinitions(lexicon, database, vocabulary),
    // Many of Tatoeba's sentences differ only in pronouns and tenses.
    sentences: uniqBy(
      lexicon.sentences.map(({ text }) => listTerms(text)),
      (sentence) => sentence.join(),
    ),
  };
}
