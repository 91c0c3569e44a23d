import { applyRules, type ReplacementRule } from "./replacement-rules";
import { getXRespelling } from "./x-sounds";

/** Applied in order. Capitals stand for sounds, so that a later rule does not reread them. */
const SOUND_RULES: ReplacementRule[] = [
  [/-s/g, "ss"],
  [/[áâà]/g, "a"],
  [/í/g, "i"],
  [/ú/g, "u"],
  [/ê|é(?=[mn])/g, "e"],
  [/ô|ó(?=[mn])/g, "o"],
  [/([bdfglmnptz])\1/g, "$1"],
  [/[cs]h/g, "X"],
  [/lh/g, "L"],
  [/nh/g, "Ñ"],
  [/h/g, ""],
  [/x$/, "ks"],
  [/[sx]?c(?=[ei])|s?ç|ss/g, "S"],
  [/x(?=[^aeiou])/g, "s"],
  [/x/g, "X"],
  [/(?<=[aeiouéó])s(?=[aeiouã])/g, "z"],
  [/z$|S/g, "s"],
  [/g(?=[ei])/g, "j"],
  [/gu(?=[ei])/g, "g"],
  [/qu(?=[ei])|ck|[qc]/g, "k"],
  [/y/g, "i"],
  [/am$/, "ão"],
  [/ã(?=s?$)/, "aN"],
  [/[mn](?![aeiouã])/g, "N"],
  [/(?<=[aeioéó])u|l(?![aeiouã])/g, "W"],
  // Diphthongs that Brazilian speech reduces: beijo rhymes with desejo, baixo with macho.
  [/^ei(?=[Xj])/, "e"],
  [/^ai(?=X)/, "a"],
  // Unstressed final vowels are raised: óleo rhymes with espólio.
  [/(?<=.)e(?=[ao]?s?$)/, "i"],
  [/(?<=.)o(?=a?s?$)/, "u"],
];

/**
 * Transcribes `ending`, the tail of `word` from its stressed vowel, by Brazilian sound. An open
 * stressed vowel must arrive as é or ó.
 */
export function transcribeEnding(ending: string, word: string): string {
  const respelledEnding = ending.replace(/x(?=[aeiou])/, getXRespelling(word)).replace(/^ou/, "o");
  return applyRules(respelledEnding, SOUND_RULES);
}
