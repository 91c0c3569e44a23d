import type { Syllable } from "../../contract/grammar";
import { isUnadaptedLoanword } from "./loanwords";

const VOWELS = "aeiouyáéíóúâêôãõà";
const VOWEL = new RegExp(`[${VOWELS}]`);
const WORD = new RegExp(`^(?:[a-z]+['’])?[a-zçü${VOWELS}]+$`);
const STRESS_ACCENT = /[áéíóúâêô]/;

/** A grapheme is one vowel, or the letters of one consonant (ch, qu, d'). */
const GRAPHEME = new RegExp(`[gq][uü](?=[${VOWELS}])|tch|[clns]h|.['’]?`, "g");
const ONSET_CLUSTER = /^(?:[pbtdckgfv]r|[pbtckgfv]l)$/;
const FALLING_DIPHTHONG = /^(?:[aeouáéóúâêôã]i|[aeoáéâê]u|[aeo]y|ã[eo]|õe)$/;

/** What follows an i or u that is a syllable's nucleus: ra·i·nha, a·in·da, sa·ir, sa·iu. */
const HIATUS_CONTEXT = new RegExp(`^(?:nh|[lmnz](?![h${VOWELS}])|r(?![r${VOWELS}])|u$)`);

/** An unstressed final rising diphthong stays in one syllable: his·tó·ria, má·goa. */
const FINAL_RISING_DIPHTHONG = /^(?:[iu][aeo]|e[ao]|oa)s?$/;
const PAROXYTONE_ENDING = /(?:[aeo]s?|[ae]m|ens)$/;

/** Each pattern matches up to a morpheme boundary that overrides the general rules. */
const MORPHEME_BOUNDARIES = [
  /^.*[^gq]u(?=i(?:dade|ção|ções|dor|mento|tiv|cion|cid|dez|z[aá]))/,
  /^.*[aeo](?=iza(?:r|d[oa]|ção|mento|nte)$)/,
  /^.*ao(?=is(?:mo|ta))/,
  /^.{3,}e(?=idade$)/,
  /^(?:pro|co)(?=ib)/,
  /^re(?=u(?:n|til|s[aoá]|rb)|i(?:nic|mag|ter|drat|nau))/,
  /^(?:ar)?ru(?=in[ao])/,
  /^ru(?=idos)/,
  /^sub(?=l(?:inh|oc|un|ingu|eg|it|ev|ux)|r)/,
  /^ab(?=rup)/,
];

function listMorphemeBoundaries(word: string): number[] {
  return MORPHEME_BOUNDARIES.flatMap((pattern) => pattern.exec(word)?.[0].length ?? []);
}

/** Tells whether the vowel at `index` joins the vowel before it in one syllable. */
function isDiphthong(word: string, index: number): boolean {
  const vowelPair = word.slice(index - 1, index + 1);
  const remainder = word.slice(index + 1);
  if (FINAL_RISING_DIPHTHONG.test(vowelPair + remainder)) {
    return STRESS_ACCENT.test(word.slice(0, index - 1));
  }
  if (vowelPair === "iu") {
    return remainder === "" || remainder === "s";
  }
  if (vowelPair === "ao") {
    return word === "ao" || word === "aos";
  }
  return FALLING_DIPHTHONG.test(vowelPair) && !HIATUS_CONTEXT.test(remainder);
}

function getOnsetLength(consonants: string[]): number {
  const lastPair = consonants.slice(-2).join("");
  return ONSET_CLUSTER.test(lastPair) ? lastPair.length : (consonants.at(-1)?.length ?? 0);
}

function listSyllableStarts(word: string): number[] {
  const boundaries = listMorphemeBoundaries(word);
  const starts: number[] = [];
  let consonants: string[] = [];
  let followsSingleVowel = false;

  for (const { 0: grapheme, index } of word.matchAll(GRAPHEME)) {
    if (!VOWELS.includes(grapheme)) {
      consonants.push(grapheme);
      followsSingleVowel = false;
    } else if (followsSingleVowel && !boundaries.includes(index) && isDiphthong(word, index)) {
      followsSingleVowel = false;
    } else {
      const onsetStart = index - getOnsetLength(consonants);
      const boundary = boundaries.find((offset) => offset > onsetStart && offset < index);
      starts.push(starts.length === 0 ? 0 : (boundary ?? onsetStart));
      consonants = [];
      followsSingleVowel = true;
    }
  }
  return starts;
}

function splitWord(word: string): string[] {
  const starts = listSyllableStarts(word.toLowerCase());
  return starts.map((start, index) => word.slice(start, starts[index + 1]));
}

function findStressIndex(syllableTexts: string[]): number {
  const texts = syllableTexts.map((text) => text.toLowerCase());
  const accentIndex = texts.findLastIndex((text) => STRESS_ACCENT.test(text));
  if (accentIndex >= 0) {
    return accentIndex;
  }
  const lastText = texts.at(-1) ?? "";
  const isParoxytone = PAROXYTONE_ENDING.test(lastText) && !/[ãõ]/.test(lastText);
  return Math.max(0, texts.length - (isParoxytone ? 2 : 1));
}

function isSplittable(element: string): boolean {
  const word = element.toLowerCase();
  const isAcronym = element.slice(1) !== word.slice(1);
  return !isAcronym && WORD.test(word) && VOWEL.test(word) && !isUnadaptedLoanword(word);
}

/**
 * Splits `lemma` into syllables whose texts join back to it. Returns [] for expressions, affixes,
 * abbreviations and loanwords that the spelling rules do not fit.
 */
export function splitSyllables(lemma: string): Syllable[] {
  const elements = lemma.normalize("NFC").split("-");
  if (!elements.every(isSplittable)) {
    return [];
  }
  const lastIndex = elements.length - 1;
  // An enclitic pronoun is unstressed, so arrepender-se keeps the verb's stress.
  const stressedElementIndex = lemma.endsWith("-se") ? lastIndex - 1 : lastIndex;

  return elements.flatMap((element, elementIndex) => {
    const texts = splitWord(element);
    const stressIndex = elementIndex === stressedElementIndex ? findStressIndex(texts) : -1;
    return texts.map((text, index) => ({
      text: elementIndex < lastIndex && index === texts.length - 1 ? `${text}-` : text,
      isStressed: index === stressIndex,
    }));
  });
}

/** Parses hand-written syllables: "ru.IM" has the stress in capitals, and "none" gives []. */
export function parseSyllableNotation(notation: string): Syllable[] {
  if (notation === "none") {
    return [];
  }
  const texts = notation.match(/[^.-]+-?/g) ?? [];
  return texts.map((text) => ({
    text: text.toLowerCase(),
    isStressed: text === text.toUpperCase(),
  }));
}
