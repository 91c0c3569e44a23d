import partition from "lodash/partition";
import sumBy from "lodash/sumBy";

import type { WordClass } from "../../../contract/grammar";
import { parseWordList } from "../../portuguese/word-list";
import type { Headword, Lexicon } from "../model/lexicon";

type ReadingKind = WordClass | "particípio" | undefined;
type Context = { previous: string; next: string };
/** `weightFor` counts for the reading's lemma, and `weightAgainst` against an incompatible one. */
type Reading = { lemma: string; kind: ReadingKind; weightFor: number; weightAgainst: number };

/** A compound is one token; an enclitic pronoun is its own. */
const TOKEN = /\p{L}+(?:-(?!(?:[mts]e|[nv]os|lhes?|[ln]?[oa]s?)(?![\p{L}-]))\p{L}+)*/gu;

const DETERMINERS = new Set(
  parseWordList(`
    o a os as um uma uns umas do da dos das no na nas ao à aos às pelo pela de em com sem meu minha
    meus minhas seu sua seus suas nosso nossa esta essa este esse aquele aquela
  `),
);
const COPULAS = new Set(
  parseWordList(
    "é era são sou está estou estão estamos estava ficou fiquei ficar estar parece tão",
  ),
);
/** Words that a noun or an adjective rarely follows. */
const VERBAL_CONTEXTS = new Set(
  parseWordList("eu tu ele ela você nós eles elas vocês não me te lhe nunca"),
);

const UNLIKELY_CONTEXT_WEIGHT = 0.01;
/** A token that is itself a headword counts for another lemma only if the context supports that. */
const HEADWORD_PRIOR = 0.1;
const MIN_CERTAINTY = 0.95;

/** Splits `text` into words. Only the first is lowercased, so that Paris is not a form of parir. */
export function tokenizeSentence(text: string, { headwords }: Lexicon): string[] {
  const [first = "", ...others] = text.match(TOKEN) ?? [];
  const isName =
    (headwords.get(first)?.frequency ?? 0) > (headwords.get(first.toLowerCase())?.frequency ?? 0);
  return [isName ? first : first.toLowerCase(), ...others];
}

function getReadingKind(token: string, headword: Headword): ReadingKind {
  const form =
    token === headword.lemma ? undefined : headword.forms.find((item) => item.form === token);
  const verbCell = form?.analyses[0]?.verbCell;
  if (verbCell) {
    return verbCell.mood === "participle" ? "particípio" : "verbo";
  }
  return headword.classes.find((wordClass) => !form || wordClass !== "verbo");
}

function isNoun(token: string, { headwords, lemmatize }: Lexicon): boolean {
  return headwords.get(lemmatize(token)[0]?.lemma ?? "")?.classes[0] === "substantivo";
}

function fitsContext(kind: ReadingKind, { previous, next }: Context, lexicon: Lexicon): boolean {
  if (DETERMINERS.has(previous)) {
    return kind === "substantivo"
      ? !isNoun(next, lexicon)
      : kind !== "verbo" && isNoun(next, lexicon);
  }
  if (COPULAS.has(previous)) {
    return kind !== "verbo";
  }
  return kind === "verbo" || !VERBAL_CONTEXTS.has(previous);
}

function listReadings(token: string, context: Context, lexicon: Lexicon): Reading[] {
  return lexicon.lemmatize(token).map(({ lemma, share }) => {
    const headword = lexicon.headwords.get(lemma);
    const kind = headword && getReadingKind(token, headword);
    const contextWeight = fitsContext(kind, context, lexicon) ? 1 : UNLIKELY_CONTEXT_WEIGHT;
    const weightAgainst = lemma === token ? share + HEADWORD_PRIOR : share;
    return {
      lemma,
      kind,
      weightFor: share * contextWeight,
      weightAgainst: weightAgainst * contextWeight,
    };
  });
}

/** Tells whether a use of `other` is also one of `reading`: perdida as a participle, garota as a feminine. */
function isCompatible(token: string, reading: Reading, other: Reading): boolean {
  return (
    other.lemma.replace(/-se$/, "") === reading.lemma.replace(/-se$/, "") ||
    (reading.kind === "adjetivo" && other.kind === "particípio") ||
    (reading.lemma === token && reading.kind !== "verbo" && reading.kind === other.kind)
  );
}

function listCertainTokenLemmas(token: string, context: Context, lexicon: Lexicon): string[] {
  const candidates = lexicon.lemmatize(token);
  if (candidates.length <= 1) {
    return candidates.map(({ lemma }) => lemma);
  }
  const readings = listReadings(token, context, lexicon);
  const certainReadings = readings.filter((reading) => {
    const [compatible, incompatible] = partition(readings, (other) =>
      isCompatible(token, reading, other),
    );
    const weightFor = sumBy(compatible, (other) => other.weightFor);
    return (
      weightFor >= MIN_CERTAINTY * (weightFor + sumBy(incompatible, (other) => other.weightAgainst))
    );
  });
  return certainReadings.map(({ lemma }) => lemma);
}

/** Lists the headwords that the sentence `tokens` uses with at least MIN_CERTAINTY. */
export function listCertainLemmas(tokens: string[], lexicon: Lexicon): string[] {
  return tokens.flatMap((token, index) => {
    const context = { previous: tokens[index - 1] ?? "", next: tokens[index + 1] ?? "" };
    return listCertainTokenLemmas(token, context, lexicon);
  });
}
