import type { WordClass } from "../../contract/grammar";
import { removeAccents } from "../../contract/text";
import {
  FEMININE_RULES,
  INVARIABLE_ADJECTIVE,
  IRREGULAR_ADJECTIVE_FEMININES,
  IRREGULAR_FEMININES,
  IRREGULAR_NOUN_FEMININES,
  REGULAR_GENDERED_NOUN,
  SUPPLETIVE_NOUN_FEMININES,
} from "./feminine-rules";
import { isUnadaptedLoanword } from "./loanwords";
import {
  AO_PLURAL_ENDINGS,
  COMPOUND_ADJECTIVE,
  COMPOUND_PREPOSITION,
  INVARIABLE_HEADS,
  IRREGULAR_PLURALS,
  NOMINAL_HEAD,
  PLURAL_RULES,
  VARIABLE_HEADS,
} from "./plural-rules";
import { applyFirstRule } from "./replacement-rules";

/** Excludes proper names, abbreviations and affixes. */
const COMMON_WORDS = /^[\p{Ll}']+(?:[ -][\p{Ll}']+)*$/u;
/** Its plural needs no accent: hífen, hifens. */
const PAROXYTONE_IN_EN = /[áéíóúâêô](?:qu|[^aeiou]+)en$/;

function pluralizeWord(word: string): string[] {
  const aoEndings = AO_PLURAL_ENDINGS.get(word);
  if (aoEndings) {
    return aoEndings.map((ending) => word.replace(/ão$/, ending));
  }
  if (isUnadaptedLoanword(word)) {
    return /[hsxyz]$|man$/.test(word) ? [] : [`${word}s`];
  }
  if (PAROXYTONE_IN_EN.test(word)) {
    return [`${removeAccents(word)}s`];
  }
  // The base of a -zinho diminutive inflects too: pãezinhos.
  const [, base, suffix] = /^(.+ão)(zinh[oa])$/.exec(word) ?? [];
  if (base && suffix) {
    return pluralizeWord(base).map((plural) => plural.replace(/s$/, `${suffix}s`));
  }
  const plural = applyFirstRule(word, PLURAL_RULES);
  return plural ? [plural] : [];
}

function pluralizePair(head: string, tail: string): string[] {
  if (head === "sem") {
    return [`${head}-${tail}`];
  }
  const hasInvariableHead =
    INVARIABLE_HEADS.has(head) ||
    head === tail ||
    (COMPOUND_ADJECTIVE.test(`${head}-${tail}`) &&
      (tail.endsWith("ense") || !VARIABLE_HEADS.has(head)));
  if (hasInvariableHead) {
    return listPlurals(tail).map((tailPlural) => `${head}-${tailPlural}`);
  }
  const [headPlural] = VARIABLE_HEADS.has(head) || NOMINAL_HEAD.test(head) ? listPlurals(head) : [];
  return headPlural ? listPlurals(tail).map((tailPlural) => `${headPlural}-${tailPlural}`) : [];
}

/** Lists the plurals of a noun or adjective, the preferred first, or [] where no rule is safe. */
export function listPlurals(lemma: string): string[] {
  if (!COMMON_WORDS.test(lemma) || lemma.endsWith("-se")) {
    return [];
  }
  const irregularPlurals = IRREGULAR_PLURALS.get(lemma);
  if (irregularPlurals) {
    return [...irregularPlurals];
  }
  const [head = "", second, ...others] = lemma.split(/[ -]/);
  if (second === undefined) {
    return pluralizeWord(head);
  }
  if (COMPOUND_PREPOSITION.test(second)) {
    const complement = lemma.slice(head.length);
    return INVARIABLE_HEADS.has(head) ? [] : listPlurals(head).map((plural) => plural + complement);
  }
  return others.length === 0 && lemma.includes("-") ? pluralizePair(head, second) : [];
}

function feminizeAdjective(lemma: string): string | null {
  if (INVARIABLE_ADJECTIVE.test(lemma)) {
    return null;
  }
  const lastElementStart = lemma.lastIndexOf("-") + 1;
  const word = lemma.slice(lastElementStart);
  const irregularForms = IRREGULAR_FEMININES.get(word) ?? IRREGULAR_ADJECTIVE_FEMININES.get(word);
  const feminine = irregularForms?.[0] ?? applyFirstRule(word, FEMININE_RULES);
  return feminine === null ? null : lemma.slice(0, lastElementStart) + feminine;
}

function feminizeNoun(lemma: string): string | null {
  if (REGULAR_GENDERED_NOUN.test(lemma)) {
    return applyFirstRule(lemma, FEMININE_RULES);
  }
  const irregularForms =
    IRREGULAR_FEMININES.get(lemma) ??
    IRREGULAR_NOUN_FEMININES.get(lemma) ??
    SUPPLETIVE_NOUN_FEMININES.get(lemma);
  return irregularForms?.[0] ?? null;
}

/** Returns the feminine of `lemma`, or null if it has no distinct one or no rule is safe. */
export function findFeminine(lemma: string, wordClass: WordClass): string | null {
  if (!COMMON_WORDS.test(lemma) || lemma.includes(" ")) {
    return null;
  }
  if (wordClass === "adjetivo") {
    return feminizeAdjective(lemma);
  }
  return wordClass === "substantivo" ? feminizeNoun(lemma) : null;
}
