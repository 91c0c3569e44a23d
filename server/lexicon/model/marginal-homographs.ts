import remove from "lodash/remove";
import upperFirst from "lodash/upperFirst";

import type { WordClass } from "../../../contract/grammar";
import { parseWordList } from "../../portuguese/word-list";
import type { Triple } from "../readers/read-ptlkb";
import { FUNCTION_CLASSES } from "./frequency-caps";
import type { Headword } from "./lexicon";
import type { TokenUses } from "./token-frequencies";

/** Words in current use that the evidence below cannot tell from a marginal homograph. */
const CURRENT_WORDS = new Set(
  parseWordList(`
    aceite aceito acorde alta aposto atlântico bolinho cadeirinha calças carinha cebolinha cinzas
    clara coma contato curta dedinho demorou dito dourada entregue escuta expulso fortíssimo fria
    frios fritas gatinho generalíssimo jeitinho juro longa meias mesinha passa personalíssimo
    pertence quadrinho salgadinho sapinho serão sombrinha tinto toco torno viva
  `),
);

/** A word is established if this many PT-LKB resources agree on one of its relations. */
const MIN_ESTABLISHED_RESOURCE_COUNT = 4;
const MIN_VERB_USE_COUNT = 15;
const MAX_NOMINAL_USE_SHARE = 0.03;
const MIN_NAME_USE_COUNT = 5;

const DIMINUTIVE_SUFFIX = /inh([oa])$/;

type Evidence = { triples: Triple[]; tokenUses: TokenUses; tokenFrequencies: Map<string, number> };

function listEstablishedLemmas(triples: Triple[]): string[] {
  return triples.flatMap(([subject, , object, resourceCount]) =>
    resourceCount >= MIN_ESTABLISHED_RESOURCE_COUNT ? [subject, object] : [],
  );
}

function listFiniteVerbForms({ forms }: Headword): string[] {
  return forms
    .filter(({ analyses }) => analyses.some(({ verbCell }) => verbCell?.person))
    .map(({ form }) => form);
}

function isEverydayWord({ ownEntry, classes }: Headword, mainClass: WordClass): boolean {
  return ownEntry?.collection === "everyday" && classes[0] === mainClass;
}

function listCommonModifierForms(headword: Headword): string[] {
  const isCommonModifier =
    isEverydayWord(headword, "adjetivo") || headword.classes.includes("artigo");
  return isCommonModifier ? headword.forms.map(({ form }) => form) : [];
}

function isUsedOnlyAsVerb(token: string, uses: TokenUses): boolean {
  const useCount = uses.inner(token) + uses.initial(upperFirst(token));
  return useCount >= MIN_VERB_USE_COUNT && uses.nominal(token) < MAX_NOMINAL_USE_SHARE * useCount;
}

function isUsedOnlyAsName(token: string, uses: TokenUses): boolean {
  return uses.inner(token) === 0 && uses.inner(upperFirst(token)) >= MIN_NAME_USE_COUNT;
}

function isProtected({ lemma, ownEntry, classes }: Headword): boolean {
  return (
    ownEntry !== null ||
    CURRENT_WORDS.has(lemma) ||
    classes.some((wordClass) => wordClass === "verbo" || FUNCTION_CLASSES.has(wordClass))
  );
}

/**
 * Lists the obscure headwords that would hide a common reading of their spelling: the noun "vai"
 * hides a form of ir, "casinha" a diminutive of casa, and "brasil" the country.
 */
function listMarginalHomographs(
  headwords: Map<string, Headword>,
  { triples, tokenUses, tokenFrequencies }: Evidence,
): string[] {
  const headwordList = [...headwords.values()];
  const collectHomographs = (listForms: (headword: Headword) => string[]) =>
    new Set(headwordList.flatMap((item) => listForms(item).filter((form) => headwords.has(form))));
  const verbForms = collectHomographs(listFiniteVerbForms);
  const modifierForms = collectHomographs(listCommonModifierForms);
  const establishedLemmas = new Set(listEstablishedLemmas(triples));

  function isCommonDiminutive(lemma: string): boolean {
    const base = headwords.get(lemma.replace(DIMINUTIVE_SUFFIX, "$1"));
    return tokenFrequencies.has(lemma) && base !== undefined && isEverydayWord(base, "substantivo");
  }

  function hasCommonReading(lemma: string): boolean {
    const isAlsoName = headwords.get(upperFirst(lemma))?.classes[0] === "nome próprio";
    return (
      (verbForms.has(lemma) && isUsedOnlyAsVerb(lemma, tokenUses)) ||
      (isAlsoName && isUsedOnlyAsName(lemma, tokenUses)) ||
      modifierForms.has(lemma) ||
      isCommonDiminutive(lemma)
    );
  }

  return headwordList
    .filter((headword) => !isProtected(headword) && !establishedLemmas.has(headword.lemma))
    .map(({ lemma }) => lemma)
    .filter(hasCommonReading);
}

export function removeMarginalHomographs(
  headwords: Map<string, Headword>,
  evidence: Evidence,
): void {
  const lemmas = listMarginalHomographs(headwords, evidence);
  for (const lemma of lemmas) {
    headwords.delete(lemma);
  }
  // A form would hide the name too: "china" is also the feminine of chino.
  const names = new Set(lemmas.filter((lemma) => isUsedOnlyAsName(lemma, evidence.tokenUses)));
  for (const headword of headwords.values()) {
    remove(headword.forms, ({ form }) => names.has(form));
  }
}
