import compact from "lodash/compact";

import type { WordClass } from "../../../contract/grammar";
import { DEFINING_WORDS, VAGUE_HEADS } from "./filler-words";
import type { DefinedWord, WordFinder } from "./word-finder";

export type ParsedDefinition<Word> = {
  /** The content words of the text. */
  terms: Word[];
  /** The words that stand alone between punctuation marks: "Rudeza, grosseria." */
  equivalents: Word[];
  /** The head of the text: ave in "Ave de bico enorme." */
  genus: Word | undefined;
  /** The X of "Parte de X". */
  whole: Word | undefined;
  /** The X of "Conjunto de X". */
  member: Word | undefined;
  /** The X of "Falta de X" or "Que não é X". */
  opposite: Word | undefined;
};

const TOKEN = /\p{L}+(?:-(?!se\b)\p{L}+)*/gu;
const PARENTHESES = / ?\([^)]*\)/g;
const EQUIVALENT_FRAME = /^o mesmo que |-se$/g;

const NOUN_GENUS =
  /^(?:(?:o|a|um|uma|qualquer|cert[oa]|pequen[oa]|grande|antig[oa]|(?:primeir|segund|terceir|quart|quint|sext|sétim|oitav|non|décim|últim)[oa]|(?:espécie|tipo|variedade|raça|casta) de) )*([\p{L}-]+) (?!ou |e )/u;
/** A verb is a genus only before a manner: "Andar sem rumo", but not "Tirar a visão". */
const VERB_GENUS =
  /^(\p{L}+) (?:com|sem|de (?:modo|forma|maneira|leve)|em voz|muito|\p{L}+mente)\b/u;
const WHOLE =
  /^(?:a |cada uma das )?(?:partes?|ramo) (?:\p{L}+ ){0,2}?(?:d[oa]s?|de uma?) ([\p{L}-]+)/u;
const MEMBER =
  /^(?:o |um )?(?:conjunto|grupo|bando|coletivo|multidão|rebanho|manada|grande (?:quantidade|número|porção)) de ([\p{L}-]+s)(?:[.,;]| ou )/u;
const OPPOSITE =
  /^(?:(?:o )?que não (?:é|está)|não|falta de|ausência de|(?:o )?contrário de|(?:o )?oposto (?:de|a)) ([\p{L}-]+)[.,;]/u;

function splitTokens(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

/** Lowercases only the first letter, so that a name is not read as a common word. */
function prepareText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1).replace(PARENTHESES, "");
}

/** Lists the distinct content words of a definition, a sentence or an expression. */
export function listTerms<Word extends DefinedWord>(
  text: string,
  { findByToken }: WordFinder<Word>,
): Word[] {
  const words = splitTokens(prepareText(text)).map((token, index, tokens) =>
    DEFINING_WORDS.has(token) ? undefined : findByToken(token, tokens[index - 1]),
  );
  return [...new Set(compact(words).filter(({ lemma }) => !DEFINING_WORDS.has(lemma)))];
}

/** Lists the content words of a compound or an expression, and none for a simple word. */
export function listComponents<Word extends DefinedWord>(
  lemma: string,
  finder: WordFinder<Word>,
): Word[] {
  const tokens = lemma.split(/[ -]/);
  const terms = tokens.length > 1 ? listTerms(tokens.join(" "), finder) : [];
  // An inflected verb or noun is too often misread: "tal amo, tal criado" does not contain amar.
  return terms.filter(
    (term) =>
      term.mainClass === "adjetivo" ||
      tokens.includes(term.lemma) ||
      tokens.includes(`${term.lemma}s`),
  );
}

/** Splits `text` into clauses, and each clause at its commas. */
function splitSegments(text: string): string[][] {
  return text
    .split(/[;.]/)
    .map((clause) =>
      clause.split(",").map((segment) => segment.trim().replace(EQUIVALENT_FRAME, "")),
    );
}

/** Lists every token and lemma that parsing `definitionText` may look up. */
export function listLookupTexts(definitionText: string): string[] {
  const text = prepareText(definitionText);
  return [...splitTokens(text), ...splitSegments(text).flat()];
}

/** A clause counts only if it starts with a lone word, unlike "Feito de ouro, prata, bronze." */
function listEquivalents<Word>(text: string, { findByLemma }: WordFinder<Word>): Word[] {
  return splitSegments(text).flatMap((segments) => {
    const words = segments.map((segment) => findByLemma(segment));
    return words[0] ? compact(words) : [];
  });
}

export function parseDefinition<Word extends DefinedWord>(
  definition: { text: string; class: WordClass },
  finder: WordFinder<Word>,
): ParsedDefinition<Word> {
  const text = prepareText(definition.text);
  const hasSameClass = (word: Word) =>
    definition.class === "expressão" || word.classes.includes(definition.class);

  function findMatch(pattern: RegExp, wordClass: WordClass): Word | undefined {
    const token = definition.class === wordClass ? pattern.exec(text)?.[1] : undefined;
    const word = token === undefined ? undefined : finder.findByToken(token);
    return word && hasSameClass(word) ? word : undefined;
  }

  const head = findMatch(NOUN_GENUS, "substantivo") ?? findMatch(VERB_GENUS, "verbo");
  return {
    terms: listTerms(text, finder),
    equivalents: listEquivalents(text, finder).filter(hasSameClass),
    genus: head && !VAGUE_HEADS.has(head.lemma) ? head : undefined,
    whole: findMatch(WHOLE, "substantivo"),
    member: findMatch(MEMBER, "substantivo"),
    opposite: findMatch(OPPOSITE, definition.class),
  };
}
