import memoize from "lodash/memoize";
import sumBy from "lodash/sumBy";

import { groupToMap } from "../../group-to-map";
import { getFormWeight } from "./form-weights";
import type { Headword, Lexicon } from "./lexicon";

/** Per million words. It ranks the lemmas of a token that is not in the frequency list. */
const UNLISTED_FREQUENCY = 0.01;

function estimateUnlistedFrequency(headword: Headword | undefined, formWeight: number): number {
  return UNLISTED_FREQUENCY * formWeight * Math.log2(2 + (headword?.frequency ?? 0));
}

export function createLemmatizer(headwords: Map<string, Headword>): Lexicon["lemmatize"] {
  const allForms = [...headwords.values()].flatMap((headword) => headword.forms);
  const formsByText = groupToMap(allForms, ({ form }) => form);

  return memoize((token: string) => {
    const candidates = (formsByText.get(token) ?? []).map(({ lemma, analyses, frequency }) => ({
      lemma,
      frequency:
        frequency + estimateUnlistedFrequency(headwords.get(lemma), getFormWeight(analyses)),
    }));
    const headword = headwords.get(token);
    if (headword) {
      const ownFrequency = headword.frequency - sumBy(headword.forms, (form) => form.frequency);
      candidates.push({
        lemma: token,
        frequency: ownFrequency + estimateUnlistedFrequency(headword, 1),
      });
    }
    const total = sumBy(candidates, (candidate) => candidate.frequency);
    return candidates
      .map(({ lemma, frequency }) => ({ lemma, share: frequency / total }))
      .toSorted((first, second) => second.share - first.share);
  });
}
