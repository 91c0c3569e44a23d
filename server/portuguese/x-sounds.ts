import { removeAccents } from "../../contract/text";

/** Roots in which an x before a vowel is not the x of "lixo". The first match wins. */
const X_RESPELLINGS: [roots: RegExp, respelling: string][] = [
  [/^(?:in|co|re|pre|h)?ex[aeiou]/, "z"],
  [/proxim|maxim|trouxe|sintax|auxil/, "ss"],
  [/(?:s|n|l|conv|anor|ind)ex|fix|prolix|flux|[dt]ox|^(?:.*i|hidr|per|in|mon)?oxi|^box/, "cs"],
  [/taxi|[lr]axi[as]|axil|axio|^sax|paralax/, "cs"],
];

/** Returns the letters that spell the sound of a prevocalic x in `word`, which is lower case. */
export function getXRespelling(word: string): string {
  const unaccentedWord = removeAccents(word);
  return X_RESPELLINGS.find(([roots]) => roots.test(unaccentedWord))?.[1] ?? "ch";
}
