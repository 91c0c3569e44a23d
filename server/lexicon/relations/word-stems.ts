import { normalizeText } from "../../../contract/text";
import { applyRules, type ReplacementRule } from "../../portuguese/replacement-rules";
import { parseWordList } from "../../portuguese/word-list";

const MIN_STEM_LENGTH = 3;
const MAX_ROOT_WORD_LENGTH = 5;
/** This many first letters make a stem whatever follows them: genufletir and genuflexão. */
const LONG_STEM_LENGTH = 6;
/** The number of letters, after any long prefix, that `sharesInitialLetters` compares. */
const INITIAL_LETTER_COUNT = 5;
/** A shorter prefix is too often part of the stem: es-paço. */
const MIN_LONG_PREFIX_LENGTH = 3;

/** Affixes are written without accents. */
const PREFIXES = parseWordList(`
  a ad ante anti auto bi co com con contra de des dis em en entre es ex extra hidro hiper i im in inter
  intra micro mini multi per pos pre pro re semi sob sobre sub super tele trans tri ultra
`);
const INNER_SUFFIXES = parseWordList(`
  abil ibil ac ach aci acion ad ag al alh am an anc ar arr at ativ az e ec ed eg ej eir el ent er
  es esc et ez i ic icion id ific ig il in inh ion isc ist it iv iz ol on or os ot u ual uc ud ug ul ulh ur
`);
const FINAL_SUFFIXES = parseWordList(`
  a e o ao ar er ir or al el il ez es um ia io ie eu im cao sao dao dor tor dade tude agem igem
  ugem ame ume ismo mento mente nte ncia nca vel ense orio ario douro cida cultura cultor logia
  logo logico logista grafia metro fero voro forme zinho zal zeiro
`);
const SUFFIX_CHAIN = new RegExp(
  `^(?:(?:${INNER_SUFFIXES.join("|")}){0,2}[aeio]?(?:${FINAL_SUFFIXES.join("|")}))?$`,
);
const LONG_PREFIXES = PREFIXES.filter(({ length }) => length >= MIN_LONG_PREFIX_LENGTH)
  .sort((first, second) => second.length - first.length)
  .join("|");
/** Matches only a lemma of one word. */
const INITIAL_LETTERS = new RegExp(
  `^(?:${LONG_PREFIXES}|(?!${LONG_PREFIXES}))[a-z]{${INITIAL_LETTER_COUNT}}(?=[a-z]*$)`,
);

/** Sounds that alternate within a family: decidir and decisão, chuva and chover. */
const STEM_ALTERNATIONS: ReplacementRule[] = [
  [/qu$|z$/, "c"],
  [/gu$|j$/, "g"],
  [/m$/, "n"],
  [/(?<=.{3})(?:ss|[cdst])$/, "t"],
  [/o(?=[^aeiou]+$)/, "u"],
  [/ei?(?=[^aeiou]+$)/, "i"],
];

/** The stem that the nouns and adjectives of a Latin verb take: receber gives recepção and receptor. */
const VERB_ALTERNATIONS: ReplacementRule[] = [
  [/ndir$|(?<=fe|re)nder$/, "s"],
  [/(?<=[ae])g[ei]r$/, "t"],
  [/(?<=[iu]n?)gu?ir$|(?<=[au])ir$/, "t"],
  [/gerir$/, "gest"],
  [/ceber$/, "cept"],
  [/screver$/, "scrit"],
  [/primir$/, "press"],
  [/olver$/, "olut"],
  [/romper$/, "rupt"],
  [/mover$/, "mot"],
  [/brir$/, "bert"],
  [/por$/, "pos"],
  [/(?<=[nbse])ter$/, "tent"],
  [/vir$|venir$/, "vent"],
  [/(?<=re)ver$/, "vis"],
];

const NEGATIVE_PREFIX = /^(?:des|dis|i[mnr]?|anti-?)$/;

function removePrefixes(word: string): string[] {
  return PREFIXES.filter(
    (prefix) => word.startsWith(prefix) && word.length - prefix.length > MIN_STEM_LENGTH,
  ).map((prefix) => word.slice(prefix.length).replace(/^([rs])\1/, "$1"));
}

function removeSuffixes(word: string): string[] {
  const stems: string[] = [];
  for (let length = MIN_STEM_LENGTH; length <= word.length; length++) {
    if (SUFFIX_CHAIN.test(word.slice(length))) {
      stems.push(word.slice(0, length));
    }
  }
  return stems;
}

/**
 * Lists every stem that `lemma` could have. A shared stem only suggests a family (mar and marido
 * have one), so the caller must confirm it by meaning.
 */
export function listStems(lemma: string): string[] {
  const word = normalizeText(lemma).replace(/-se$/, "");
  if (/[ -]/.test(word)) {
    return [];
  }
  const latinStems = VERB_ALTERNATIONS.filter(([ending]) => ending.test(word)).map(
    ([ending, replacement]) => word.replace(ending, replacement),
  );
  const stems = [word, ...latinStems, ...removePrefixes(word)]
    .flatMap(removeSuffixes)
    .map((stem) => applyRules(stem, STEM_ALTERNATIONS));
  const hasPrefix = PREFIXES.some((prefix) => prefix.length > 1 && word.startsWith(prefix));
  return [...new Set(hasPrefix ? stems : [...stems, word.slice(0, LONG_STEM_LENGTH)])];
}

/** Tells whether one lemma is the other with a negative prefix: feliz and infeliz. */
export function differsByNegativePrefix(first: string, second: string): boolean {
  const [base, derived] = first.length < second.length ? [first, second] : [second, first];
  const ending = base.replace(/^h/, "");
  return derived.endsWith(ending) && NEGATIVE_PREFIX.test(derived.slice(0, -ending.length));
}

type StemmedWord = { lemma: string; stems: string[] };

/** Long words share a stem of MIN_STEM_LENGTH by chance: a-mar-elo and mar-isco. */
export function sharesStem(first: StemmedWord, second: StemmedWord): boolean {
  const hasRootWord = Math.min(first.lemma.length, second.lemma.length) <= MAX_ROOT_WORD_LENGTH;
  return first.stems.some(
    (stem) => (hasRootWord || stem.length > MIN_STEM_LENGTH) && second.stems.includes(stem),
  );
}

/** Catches the relatives whose suffix is unknown: espacial and espaçonave. Weaker than `sharesStem`. */
export function sharesInitialLetters(firstLemma: string, secondLemma: string): boolean {
  const initialLetters = INITIAL_LETTERS.exec(normalizeText(firstLemma))?.[0];
  return (
    initialLetters !== undefined &&
    initialLetters === INITIAL_LETTERS.exec(normalizeText(secondLemma))?.[0]
  );
}
