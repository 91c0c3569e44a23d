import { applyRules, type ReplacementRule } from "./replacement-rules";

/** Accents that Portugal uses, or that the 1990 agreement removed, and their replacements. */
const ACCENT_RULES: ReplacementRule[] = [
  [/ó(?=[mn][aeiou])/g, "ô"],
  [/é(?=[mn][aeiou])/g, "ê"],
  [/(?<=[gq])ü/g, "u"],
  [/é(?=i(?:[ao]|c[ao])s?(?!\p{L}))/gu, "e"],
  [/ó(?=i(?:[ao]|c[ao]|de)s?(?!\p{L}))/gu, "o"],
  [/ô(?=os?(?!\p{L}))/gu, "o"],
  [/ê(?=em(?!\p{L}))/gu, "e"],
];
const AFFECTED_LETTER = /[éêóôü]/;

/** Rewrites the accents of `text` as Brazil writes them today: económico, idéia, agüentar, vôo. */
export function applyBrazilianAccents(text: string): string {
  if (!AFFECTED_LETTER.test(text)) {
    return text;
  }
  return applyRules(text, ACCENT_RULES);
}
