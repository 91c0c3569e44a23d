import sumBy from "lodash/sumBy";

import type { WordClass } from "../../../contract/grammar";
import type { Paradigm, Slot } from "./paradigms";
import { estimateMaxNominalShare, type TokenUses } from "./token-frequencies";

type Corpus = {
  frequencies: Map<string, number>;
  tokenUses: TokenUses;
  slotsByToken: Map<string, Slot[]>;
};

/** These classes occur without a determiner, so sentences cannot tell them from a verb form. */
export const FUNCTION_CLASSES = new Set<WordClass>([
  "advérbio",
  "pronome",
  "preposição",
  "conjunção",
  "contração",
  "numeral",
  "artigo",
]);

/** Per million words; about the frequency of the last token of the list. */
const MIN_LISTED_FREQUENCY = 0.3;
const MIN_SUPPORTING_WEIGHT = 0.05;
const MAX_RATIO_TO_SUPPORT = 10;
const MAX_RATIO_TO_WEIGHT = 25;

/** Limits each form by its support, the other unambiguous slots, so "pare" leaves parir rare. */
function capForms({ slots }: Paradigm, { slotsByToken, frequencies }: Corpus): void {
  function getSupport({ token, form, weight }: Slot): number {
    const isUnambiguous = form === null || slotsByToken.get(token)?.length === 1;
    return isUnambiguous && weight >= MIN_SUPPORTING_WEIGHT ? (frequencies.get(token) ?? 0) : 0;
  }

  const totalSupport = sumBy(slots, getSupport) + MIN_LISTED_FREQUENCY;
  for (const slot of slots.filter(({ form }) => form !== null)) {
    const maxRatio = Math.min(MAX_RATIO_TO_SUPPORT, MAX_RATIO_TO_WEIGHT * slot.weight);
    slot.maxFrequency = maxRatio * (totalSupport - getSupport(slot));
  }
}

/** Stops the noun "é" and the adjective "sabe" from absorbing the frequency of the verb forms. */
function capVerbHomographs(
  { slots }: Paradigm,
  { slotsByToken, frequencies, tokenUses }: Corpus,
): void {
  const homographs = slots.filter(({ token }) =>
    slotsByToken.get(token)?.some(({ isVerb }) => isVerb),
  );
  for (const slot of homographs) {
    const nominalFrequency =
      (frequencies.get(slot.token) ?? 0) * estimateMaxNominalShare(slot.token, tokenUses);
    slot.maxFrequency = Math.min(slot.maxFrequency, MIN_LISTED_FREQUENCY + nominalFrequency);
  }
}

/** Sets `maxFrequency` on the slots of `paradigm`. */
export function capFrequencies(paradigm: Paradigm, corpus: Corpus): void {
  const { headword, isVerb } = paradigm;
  if (headword.classes.some((wordClass) => FUNCTION_CLASSES.has(wordClass))) {
    return;
  }
  if (headword.ownEntry?.collection !== "everyday") {
    capForms(paradigm, corpus);
  }
  if (!isVerb) {
    capVerbHomographs(paradigm, corpus);
  }
}
