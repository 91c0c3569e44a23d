import sumBy from "lodash/sumBy";

import type { Sentence } from "../../../contract/words";
import { groupToMap } from "../../group-to-map";
import { capFrequencies } from "./frequency-caps";
import type { Headword } from "./lexicon";
import { listParadigms, type Paradigm } from "./paradigms";
import { shareTokenFrequencies } from "./share-frequencies";
import { correctFrequencies, countTokenUses } from "./token-frequencies";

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

  for (const paradigm of paradigms) {
    capFrequencies(paradigm, { frequencies, tokenUses, slotsByToken });
  }
  shareTokenFrequencies(paradigms, slotsByToken, frequencies);
  paradigms.forEach(storeFrequencies);

  const verbParadigms = paradigms.filter(({ isVerb }) => isVerb);
  return new Map(verbParadigms.map(({ headword, slots }) => [headword, sumBy(slots, "frequency")]));
}
