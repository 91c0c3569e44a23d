import sumBy from "lodash/sumBy";

import type { WordClass } from "../../../contract/grammar";
import type { Sentence } from "../../../contract/words";
import { groupToMap } from "./group-to-map";
import type { Headword } from "./lexicon";
import { listParadigms, type Paradigm, type Slot } from "./paradigms";
import { shareTokenFrequencies } from "./share-frequencies";
import { correctFrequencies, countTokenUses, estimateMaxNominalShare } from "./token-frequencies";

/** These classes occur without a determiner, so sentences cannot tell them from a verb form. */
const FUNCTION_CLASSES = new Set<WordClass>([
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

/** Limits each form by the paradigm's other unambiguous slots, so "pare" and "paris" leave parir rare. */
function capForms(
  { slots }: Paradigm,
  slotsByToken: Map<string, Slot[]>,
  frequencies: Map<string, number>,
): void {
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

function storeFrequencies({ headword, slots }: Paradigm): void {
  for (const { form, frequency } of slots) {
    headword.frequency += frequency;
    if (form) {
      form.frequency = frequency;
    }
  }
}

/**
 * Sets `frequency` on each of `headwords` and on its forms. Returns the part of each headword's
 * frequency in which it is a verb.
 */
export function assignFrequencies(
  headwords: Map<string, Headword>,
  tokenFrequencies: Map<string, number>,
  sentences: Sentence[],
): Map<Headword, number> {
  const tokenUses = countTokenUses(sentences);
  const frequencies =
    sentences.length > 0
      ? correctFrequencies(tokenFrequencies, tokenUses, headwords)
      : tokenFrequencies;
  const paradigms = [...headwords.values()].flatMap((headword) =>
    listParadigms(headword, frequencies),
  );
  const slotsByToken = groupToMap(
    paradigms.flatMap(({ slots }) => slots),
    ({ token }) => token,
  );

  // The noun "é" and the adjective "sabe" must not absorb the frequency of the verb forms.
  function capVerbHomographs({ slots }: Paradigm): void {
    for (const slot of slots.filter(({ token }) =>
      slotsByToken.get(token)?.some(({ isVerb }) => isVerb),
    )) {
      const nominalFrequency =
        (frequencies.get(slot.token) ?? 0) * estimateMaxNominalShare(slot.token, tokenUses);
      slot.maxFrequency = Math.min(slot.maxFrequency, MIN_LISTED_FREQUENCY + nominalFrequency);
    }
  }

  for (const paradigm of paradigms.filter(
    ({ headword }) => !headword.classes.some((name) => FUNCTION_CLASSES.has(name)),
  )) {
    if (paradigm.headword.ownEntry?.collection !== "everyday") {
      capForms(paradigm, slotsByToken, frequencies);
    }
    if (!paradigm.isVerb) {
      capVerbHomographs(paradigm);
    }
  }
  shareTokenFrequencies(paradigms, slotsByToken, frequencies);
  paradigms.forEach(storeFrequencies);

  const verbParadigms = paradigms.filter(({ isVerb }) => isVerb);
  return new Map(verbParadigms.map(({ headword, slots }) => [headword, sumBy(slots, "frequency")]));
}
