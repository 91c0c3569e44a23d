import sortBy from "lodash/sortBy";

import { getSearchKey } from "../contract/text";
import type { WordSummary } from "../contract/word-summary";

const MAX_OFFLINE_RESULTS = 50;

/** Returns the words that contain `query`: whole-word matches, then prefix matches, then the rest. */
export function searchCachedWords(words: WordSummary[], query: string): WordSummary[] {
  const queryKey = getSearchKey(query);
  const matches = words
    .map((word) => ({ word, key: getSearchKey(word.lemma) }))
    .filter(({ key }) => key.includes(queryKey));
  return sortBy(matches, [({ key }) => key !== queryKey, ({ key }) => !key.startsWith(queryKey)])
    .slice(0, MAX_OFFLINE_RESULTS)
    .map(({ word }) => word);
}
