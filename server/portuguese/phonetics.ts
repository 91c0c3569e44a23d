import { normalizeText } from "../../contract/text";
import { applyRules, type ReplacementRule } from "./replacement-rules";
import { getXRespelling } from "./x-sounds";

/** The text may lack its cedilla, so every c that could be ç counts as one. */
const MISSING_CEDILLA_RULE: ReplacementRule = [/(?<=[^sx])c(?=[aou])/g, "s"];

/** Applied in order. Capitals stand for sounds, so that a later rule does not reread them. */
const SOUND_RULES: ReplacementRule[] = [
  [/ph/g, "f"],
  [/y/g, "i"],
  [/w/g, "u"],
  [/x$/, "cs"],
  [/[cs]h/g, "X"],
  [/([ln])h/g, "$1i"],
  [/h/g, ""],
  [/(?:qu?|k)(?=[ei])/g, "K"],
  [/g(?=[ei])/g, "j"],
  [/gu(?=[ei])/g, "g"],
  [/[qk]/g, "c"],
  MISSING_CEDILLA_RULE,
  [/c(?=[ei])|[xz]/g, "s"],
  [/c/g, "K"],
  [/am$/, "ao"],
  [/an$/, "a"],
  [/([lm])\1/g, "$1"],
  [/l(?![aeiou])/g, "u"],
  [/m(?![aeiou])/g, "n"],
  // Without accents the stress is unknown, so e and o are raised everywhere.
  [/e/g, "i"],
  [/o/g, "u"],
  [/(.)\1+/g, "$1"],
  // Glides that speech drops or adds: caxa, rapais.
  [/(?<=[au])i(?=X|s$)/g, ""],
  // Epenthetic vowels: adevogado, pineu, ritimo.
  [
    /(?<=d)i(?=[vmjK])|(?<=b)i(?=[sjtvdm])|(?<=[pK])i(?=[nst])|(?<=[tg])i(?=[mn])|(?<=f)i(?=t)/g,
    "",
  ],
];

const EXACT_SOUND_RULES = SOUND_RULES.filter((rule) => rule !== MISSING_CEDILLA_RULE);

function applySoundRules(text: string, rules: ReplacementRule[]): string {
  const letters = normalizeText(text).replace(/[^a-z0-9]/g, "");
  const respelledLetters = letters.replace(/x(?=[aeiou])/g, () => getXRespelling(letters));
  return applyRules(respelledLetters, rules);
}

/** Returns a key that is equal for spellings that sound alike in Brazil, whatever their accents. */
export function getPhoneticKey(text: string): string {
  return applySoundRules(text, SOUND_RULES);
}

/** Like `getPhoneticKey`, but tells faca from faça. `lowercaseText` must have its cedillas. */
export function getExactPhoneticKey(lowercaseText: string): string {
  return applySoundRules(lowercaseText.replaceAll("ç", "s"), EXACT_SOUND_RULES);
}
