import { removeAccents } from "../../contract/text";
import { applyBrazilianAccents } from "./brazilian-accents";
import { applyRules, type ReplacementRule } from "./replacement-rules";
import { EUROPEAN_RESPELLINGS, listSpellingVariants, OLD_RESPELLINGS } from "./spelling-variants";

/** Changes since 1913 that hold for every word. */
const UNCONDITIONAL_RULES: ReplacementRule[] = [
  [/ph/g, "f"],
  [/(?<=[^cln-])h/g, ""],
  [/ch(?=[rnlt])/g, "c"],
  [/y/g, "i"],
  [/ý/g, "í"],
  [/([bdfglmnpt])\1/g, "$1"],
  [/cc(?![eiéêí])/g, "c"],
  [/^sc(?=[eiéêí])/, "c"],
  [/(?<=.)à/g, "a"],
  [/^á(?=s?$|quel|quilo)/, "à"],
  [/^ç/, "s"],
  [/(?<=^ar|^or)ch(?=[eií])/, "qu"],
  [/(?<=^ado|^ba)p(?=t)/, ""],
  [/(?<=..[aó])es$/, "is"],
  [/^quási$/, "quase"],
  [/è/g, "e"],
  [/ò/g, "o"],
];

/** Changes that hold only if the result is a known word. */
const CONDITIONAL_RULES: ReplacementRule[] = [
  ...EUROPEAN_RESPELLINGS,
  ...OLD_RESPELLINGS,
  [/an(?=s?$)/, "a"],
  [/(?<=..)ae$/, "ai"],
];

/**
 * Respells `word`, lowercase and from 1913, as it is written today. `findSpellings` lists the
 * current words that have the given accent-free spelling, the likeliest first.
 */
export function modernizeSpelling(
  word: string,
  findSpellings: (accentFreeWord: string) => string[] | undefined,
): string {
  const respelled = applyBrazilianAccents(applyRules(word, UNCONDITIONAL_RULES));
  const accentFreeWord = removeAccents(respelled);
  const spellings =
    findSpellings(accentFreeWord) ??
    listSpellingVariants(accentFreeWord, CONDITIONAL_RULES).flatMap(
      (variant) => findSpellings(variant) ?? [],
    );
  return spellings.includes(respelled) ? respelled : (spellings[0] ?? respelled);
}
