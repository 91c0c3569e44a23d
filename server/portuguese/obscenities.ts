import { buildWordPattern, parseWordList } from "./word-list";

/** Obscenities and slurs that the sources may leave unlabelled, with their forms and derivatives. */
const OFFENSIVE_WORD = buildWordPattern(`
  baianadas? baitolas? bich(a|ice|ona)s? b[ou]cet(a|ão|inha|ud[oa])s? boiolas? boquetes?
  bost(as?|ar|ejar) bronhas? bund(a|aça|ada|ana|ão|eiro|inha|ona|ud[oa])s?
  cag(a|am|ar|ou|ão|ona|uei|a[çdlnt].+) carai caralh.+ chavascas? c[ou]lh(ão|ões) cus? cuz(ão|ada|inho)
  debiloides? (es)?f[ou]d[aeiouáã].* japas? macumbeir[oa]s? merd.+ mij[aeioã].* mocreias?
  mongoloides? paneleiros? peid.+ pirocas? porras? pretalhadas? prexecas? punhet.+
  put(a|o|ada|agem|ana|aria|eiro|ice|inha|oa|ona)s? emputec.+ quengas? rameiras? retardad[oa]s?
  sapat(ão|ona) siriricas? surubas? travecos? tribufus? v[ei]adagem viados? xavascas? xerecas?
  xexecas? xotas? xoxotas?
`);

/**
 * Matches the lowercase text with which a definition usually explains an obscenity. Its source is
 * also valid as a PostgreSQL regular expression.
 */
export const EXPLICIT_TERM = new RegExp(
  parseWordList(`
    ânus cópula defeca ejacul erótic excremento fezes genita masturb meretri nádega orgasm pênis
    pornô pornogr prostitu sexo(?!.(masculino|feminino)) sexua testícul vagina vulva
  `).join("|"),
);

/** Tells whether `text` has a word of our own list of obscenities and slurs. */
export function containsOffensiveWord(text: string): boolean {
  return text
    .toLowerCase()
    .split(/\P{L}+/u)
    .some((word) => OFFENSIVE_WORD.test(word));
}
