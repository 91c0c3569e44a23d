import uniqBy from "lodash/uniqBy";

import type { FormAnalysis } from "../../contract/grammar";
import { removeClitics } from "./clitics";
import {
  ADVERB,
  AUGMENTATIVE,
  DIMINUTIVE,
  FEMININE,
  PLURAL,
  type SuffixRules,
  SUPERLATIVE,
} from "./deinflection-rules";
import { EUROPEAN_RESPELLINGS, listSpellingVariants, OLD_RESPELLINGS } from "./spelling-variants";

export type DeinflectionReason = Exclude<FormAnalysis["reason"], "conjugation">;

const MIN_BASE_LENGTH = 2;

/** Splits off the first and last elements of a compound, the only ones that inflect. */
const COMPOUND = /^([a-z]+)([ -](?:.*[ -])?)([a-z']+)$/;

function listBases(word: string, { exceptions, suffixes }: SuffixRules): string[] {
  const regularBases = suffixes
    .filter(([suffix]) => suffix.test(word))
    .flatMap(([suffix, replacements]) =>
      replacements.map((replacement) => word.replace(suffix, replacement)),
    );
  return [...(exceptions.get(word) ?? []), ...regularBases];
}

function listSingulars(text: string): string[] {
  const [, head, middle, tail] = COMPOUND.exec(text) ?? [];
  if (!head || !middle || !tail) {
    return listBases(text, PLURAL);
  }
  const heads = [...listBases(head, PLURAL), head];
  const tails = [...listBases(tail, PLURAL), tail];
  return heads.flatMap((headBase) => tails.map((tailBase) => headBase + middle + tailBase));
}

/**
 * Lists the bases that `normalizedText` may be a form of, the likeliest first within each reason.
 * They are accent-free guesses that the caller must look up; most are not words.
 */
export function listDeinflections(
  normalizedText: string,
): { base: string; reason: DeinflectionReason }[] {
  const singulars = listSingulars(normalizedText);
  const forms = [normalizedText, ...singulars];
  const basesByReason: [DeinflectionReason, string[]][] = [
    ["clitic", [normalizedText, normalizedText.replaceAll(" ", "-")].flatMap(removeClitics)],
    ["plural", singulars],
    ["feminine", listBases(normalizedText, FEMININE)],
    ["feminine-plural", singulars.flatMap((singular) => listBases(singular, FEMININE))],
    ["diminutive", forms.flatMap((form) => listBases(form, DIMINUTIVE))],
    ["augmentative", forms.flatMap((form) => listBases(form, AUGMENTATIVE))],
    ["superlative", listBases(normalizedText.replace(/im[oa]s?$/, "imo"), SUPERLATIVE)],
    ["adverb", listBases(normalizedText, ADVERB)],
    ["european-spelling", listSpellingVariants(normalizedText, EUROPEAN_RESPELLINGS)],
    ["old-spelling", listSpellingVariants(normalizedText, OLD_RESPELLINGS)],
  ];
  const candidates = basesByReason
    .flatMap(([reason, bases]) => bases.map((base) => ({ base, reason })))
    .filter(({ base }) => base !== normalizedText && base.length >= MIN_BASE_LENGTH);
  return uniqBy(candidates, "base");
}
