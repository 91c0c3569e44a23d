import orderBy from "lodash/orderBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";

import type { WordClass } from "../../../contract/grammar";
import { type Label, REGION_LABELS } from "../../../contract/labels";
import type { Sense } from "./lexicon";
import { getStems, measureSimilarity } from "./text-similarity";

/** Evidence from outside the senses that a word is used in each class. 0 is none; 3 is decisive. */
export type ClassEvidence = Partial<Record<WordClass, number>>;

/** Senses are listed by tier, then by class, then in the source's order. */
const TIERS = { plain: 0, marked: 1, marginal: 2, duplicate: 3 };
/** The order of a proper name's senses within a tier. */
const NAME_RANKS = { main: 0, minor: 1, surname: 2 };

const MAJOR_PLACE =
  /^((\S+ )?(país|continente)|(\S+ ){0,2}capital|estado|cidade(?! (brasileira|portuguesa|do estado)))[ ,]/i;
const GIVEN_NAME_OR_TOWN = /^(prenome|município|freguesia)(?!.*capital)/i;
const SURNAME = /^(sobrenome|nome de família)/i;

const MARGINAL_LABELS = new Set<Label>(["dated", "rare", "offensive"]);
const MARKED_LABELS = new Set<Label>([
  "slang",
  "pejorative",
  "vulgar",
  ...REGION_LABELS.filter((label) => label !== "brazil"),
]);

/** A word that has a closed class is usually used in it. */
const CLASS_PRIORS: Partial<Record<WordClass, number>> = {
  artigo: 2,
  contração: 2.5,
  preposição: 1,
  pronome: 1.5,
  conjunção: 1,
  numeral: 2,
  advérbio: 0.3,
  verbo: 0.3,
  substantivo: 0.1,
  interjeição: -0.3,
  abreviatura: -2,
};

const MIN_DUPLICATE_SIMILARITY = 0.4;
const REFERENCE_SENSE_WEIGHT = 0.3;

function getTier({ labels, restriction }: Sense): number {
  if (restriction === "provincial" || labels.some((label) => MARGINAL_LABELS.has(label))) {
    return TIERS.marginal;
  }
  return labels.some((label) => MARKED_LABELS.has(label)) ? TIERS.marked : TIERS.plain;
}

function getNameRank(sense: Sense, senses: Sense[]): number {
  if (sense.class !== "nome próprio") {
    return NAME_RANKS.main;
  }
  if (SURNAME.test(sense.text)) {
    return NAME_RANKS.surname;
  }
  const isMinor =
    GIVEN_NAME_OR_TOWN.test(sense.text) && senses.some(({ text }) => MAJOR_PLACE.test(text));
  return isMinor ? NAME_RANKS.minor : NAME_RANKS.main;
}

function scoreClass(wordClass: WordClass, senses: Sense[], evidence: ClassEvidence): number {
  const plainSenses = senses.filter(
    (sense) => sense.class === wordClass && getTier(sense) === TIERS.plain,
  );
  const senseWeight = sumBy(plainSenses, (sense) => (sense.reference ? REFERENCE_SENSE_WEIGHT : 1));
  return Math.log1p(senseWeight) + (CLASS_PRIORS[wordClass] ?? 0) + (evidence[wordClass] ?? 0);
}

function isDuplicate(sense: Sense, ownSense: Sense): boolean {
  const stems = getStems(sense.text);
  const ownTexts = [ownSense.text, ownSense.synonyms.join(" ")];
  return (
    sense.class === ownSense.class &&
    ownTexts.some((text) => measureSimilarity(stems, getStems(text)) >= MIN_DUPLICATE_SIMILARITY)
  );
}

/** Orders the senses of a word: ours as written, then Wikcionário's plain senses of the main class. */
export function orderSenses(senses: Sense[], evidence: ClassEvidence): Sense[] {
  if (senses.length === 1) {
    return senses;
  }
  const [ownSenses, otherSenses] = partition(senses, (sense) => sense.source === "verbete");
  const scoredClasses = orderBy(
    uniq(otherSenses.map((sense) => sense.class)),
    (wordClass) => scoreClass(wordClass, otherSenses, evidence),
    "desc",
  );
  const classOrder = [...ownSenses.map((sense) => sense.class), ...scoredClasses];
  const orderedSenses = sortBy(otherSenses, [
    (sense) =>
      ownSenses.some((ownSense) => isDuplicate(sense, ownSense)) ? TIERS.duplicate : getTier(sense),
    (sense) => classOrder.indexOf(sense.class),
    (sense) => getNameRank(sense, otherSenses),
  ]);
  return [...ownSenses, ...orderedSenses];
}
