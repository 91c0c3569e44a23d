import type { FormAnalysis } from "../../contract/grammar";
import { getSearchKey } from "../../contract/text";
import type { ReplacementRule } from "./replacement-rules";

/** Bounds the combinations for a long text in which many rules match. */
const MAX_VARIANT_COUNT = 16;

/** An acute accent where Brazil writes a circumflex: económico, bebé. */
const EUROPEAN_ACCENT = /[éó](?:[mn][aeiou]|$)/;

export const EUROPEAN_RESPELLINGS: ReplacementRule[] = [
  [/mp(?=[ct])/g, "n"],
  [/(?<=[aeiou])[cp](?=t|c[ei]|cao|coes)/g, ""],
  [/^connosco$/, "conosco"],
  [/(?<=^a|^o|inde)mn/, "n"],
  [/^sub(?=til|dit)/, "su"],
  [/^hum(?=id|edec)/, "um"],
  [/^regist(?=[aeo])/, "registr"],
  [/^deza(?=sse|nov)/, "deze"],
  // Consonants that only Brazil pronounces, and so still writes: receção, aspeto.
  [/(?<=(?:re|con|per|de|inter|contra|^a)ce)(?=cao|coes|cion|t[iao])/, "p"],
  [/(?<=(?:as|pers|res|retros|pros|^es|^ex)pe|dete|cara)(?=t[aeior])/, "c"],
  [/(?<=infe|confe|dete)(?=cao|coes|cio)/, "c"],
];

export const OLD_RESPELLINGS: ReplacementRule[] = [
  [/ph/g, "f"],
  [/([tr])h/g, "$1"],
  [/y/g, "i"],
  [/([bcdfglmnpt])\1/g, "$1"],
  [/ch(?=[rnl])|(?<=[ps][is]|^e|ar|epo|^me|^es)ch(?=[ao])/g, "c"],
  [/(?<=^|ma|[ao]r|psi)ch(?=i|es)/g, "qu"],
  [/(?<=[aeiou]|^in|^des|^ex)h(?=[aeiou])/g, ""],
  [/(?<=[aeiou])[mg](?=n)|(?<=u)g(?=m)|(?<=[aeioun])[cp](?=t)/g, ""],
  [/^sc(?=[ei])/, "c"],
  [/(?<=..)aes$/, "ais"],
  [/(?<=(?:gu|gl|nc|nd|n)e|^qui|^pai|^atra|^me)z(?=a?$|es$)/, "s"],
];

/** Lists the spellings that any combination of `respellings` gives, the most changed first. */
export function listSpellingVariants(text: string, respellings: ReplacementRule[]): string[] {
  let variants = [text];
  for (const [pattern, replacement] of respellings) {
    const respelledVariants = variants.map((variant) => variant.replace(pattern, replacement));
    variants = [...new Set([...respelledVariants, ...variants])].slice(0, MAX_VARIANT_COUNT);
  }
  return variants.filter((variant) => variant !== text);
}

/** Tells whether `variant` is an old or European spelling of `lemma`, or neither (null). */
export function classifySpellingVariant(
  variant: string,
  lemma: string,
): "old-spelling" | "european-spelling" | null {
  const variantKey = getSearchKey(variant);
  const lemmaKey = getSearchKey(lemma);
  if (variantKey === lemmaKey) {
    return EUROPEAN_ACCENT.test(variant) ? "european-spelling" : "old-spelling";
  }
  if (listSpellingVariants(variantKey, EUROPEAN_RESPELLINGS).includes(lemmaKey)) {
    return "european-spelling";
  }
  return listSpellingVariants(variantKey, OLD_RESPELLINGS).includes(lemmaKey)
    ? "old-spelling"
    : null;
}

export function isSpellingVariant({ reason }: Pick<FormAnalysis, "reason">): boolean {
  return reason === "old-spelling" || reason === "european-spelling";
}
