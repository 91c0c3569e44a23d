import memoize from "lodash/memoize";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import type { Sentence } from "../../../contract/words";
import { applyBrazilianAccents } from "../../portuguese/brazilian-accents";
import type { Lexicon } from "../model/lexicon";
import { getStems, measureSimilarity } from "../model/text-similarity";
import { listCertainLemmas, tokenizeSentence } from "./sentence-lemmas";

const SENTENCES_PER_WORD = 3;
const TOKEN_COUNT = { min: 2, ideal: 8, max: 30 };
/** Sentences for one word share at least that word. */
const MAX_SIMILARITY = 0.4;
/** A sentence with a greater penalty is used only for a word that has no other. */
const MAX_REGULAR_PENALTY = 9;

const STOCK_CHARACTER = /\bTom(?!\p{L})/u;
const GROUP_GENERALIZATION =
  /\b(homens|mulheres|meninas|meninos|garotas|negros|brancos|judeus|cristãos|ateus|gays|\p{L}+(eses|anos)) (não )?(são|somos)/iu;

/** Each matching pattern adds its penalty. One token too many or too few adds 1. */
const PENALTY_RULES: [pattern: RegExp, penalty: number][] = [
  [/\bMar(y|ia)\b/, 10],
  // A name, a number, a quotation, a second sentence or careless punctuation.
  [/.\p{Lu}|[\d"]| [?!,.]/u, 4],
  // European syntax.
  [/\b(est\p{L}+ a \p{L}+r|tu|teus?|tuas?|tens|podes|queres|estás|vós)(?!\p{L})/iu, 6],
  // Distressing subjects.
  [/\b(mat(ar|ou|ei|aram)|morr|mort[eoa]|suic[ií]d|assassin|estupr|câncer|odei[oa]\b)/i, 6],
];
const UNCOMMON_TOKEN_PENALTY = 3;
const OFFENSIVE_HINT_PENALTY = 8;
const FOREIGN_ACCENT_PENALTY = 10;

/** Returns 0 for an ideal example, more for a worse one, and Infinity for an unusable one. */
function measurePenalty(text: string, lexicon: Lexicon): number {
  if (STOCK_CHARACTER.test(text) || GROUP_GENERALIZATION.test(text)) {
    return Infinity;
  }
  const tokens = tokenizeSentence(text.toLowerCase(), lexicon);
  if (tokens.length < TOKEN_COUNT.min || tokens.length > TOKEN_COUNT.max) {
    return Infinity;
  }
  return (
    Math.abs(tokens.length - TOKEN_COUNT.ideal) +
    sumBy(PENALTY_RULES, ([pattern, penalty]) => (pattern.test(text) ? penalty : 0)) +
    (applyBrazilianAccents(text) === text ? 0 : FOREIGN_ACCENT_PENALTY) +
    UNCOMMON_TOKEN_PENALTY * tokens.filter((token) => !lexicon.tokenFrequencies.has(token)).length +
    OFFENSIVE_HINT_PENALTY * tokens.filter((token) => lexicon.offensiveHints.has(token)).length
  );
}

/** A sentence that has an offensive word illustrates only that word. */
function listIllustratedLemmas({ text }: Sentence, lexicon: Lexicon): Set<string> {
  const isOffensive = (lemma = "") => lexicon.headwords.get(lemma)?.isOffensive ?? false;
  const tokens = tokenizeSentence(text, lexicon);
  const lemmas = listCertainLemmas(tokens, lexicon);
  const hasOffensiveWord = tokens.some((token) => isOffensive(lexicon.lemmatize(token)[0]?.lemma));
  return new Set(hasOffensiveWord ? lemmas.filter((lemma) => isOffensive(lemma)) : lemmas);
}

/** Chooses up to three short, natural and dissimilar sentences for each headword. */
export function chooseSentences(lexicon: Lexicon): Map<string, Sentence[]> {
  const candidates = lexicon.sentences
    .map((sentence) => ({ sentence, penalty: measurePenalty(sentence.text, lexicon) }))
    .filter(({ penalty }) => Number.isFinite(penalty));
  // The id's last digits shuffle equal sentences, which the file lists alphabetically.
  const bestFirst = sortBy(candidates, ["penalty", ({ sentence }) => sentence.id.slice(-3)]);
  const getCachedStems = memoize(getStems);
  const isSimilar = (first: Sentence, second: Sentence) =>
    measureSimilarity(getCachedStems(first.text), getCachedStems(second.text)) > MAX_SIMILARITY;

  const sentencesByLemma = new Map<string, Sentence[]>();
  for (const { sentence, penalty } of bestFirst) {
    const maxCount = penalty > MAX_REGULAR_PENALTY ? 1 : SENTENCES_PER_WORD;
    for (const lemma of listIllustratedLemmas(sentence, lexicon)) {
      const chosen = sentencesByLemma.get(lemma) ?? [];
      if (chosen.length < maxCount && !chosen.some((other) => isSimilar(sentence, other))) {
        sentencesByLemma.set(lemma, [...chosen, sentence]);
      }
    }
  }
  return sentencesByLemma;
}
