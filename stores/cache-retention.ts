import uniqBy from "lodash/uniqBy";

import { picksSchema } from "../contract/picks";
import type { WordSummary } from "../contract/word-summary";
import { readCacheEntry, setRetainedQueries } from "./cache-store";
import { listFavourites } from "./favourites-store";
import { useHistoryStore } from "./history-store";
import { getCurrentUserId } from "./session-store";

/** Includes tomorrow's picks, which become current if midnight passes while offline. */
function listPickedWords(): WordSummary[] {
  const picks = readCacheEntry(["picks"], picksSchema)?.payload;
  if (!picks) {
    return [];
  }
  const tomorrowWords = picks.upcoming.slice(0, 1).flatMap(({ day, week }) => [day, week]);
  return [picks.day, picks.week, picks.popular, ...tomorrowWords];
}

/** Returns the words to keep readable offline, most important first. */
export function listRetainedWords(): WordSummary[] {
  const { recentWords } = useHistoryStore.getState();
  const favouriteWords = listFavourites(getCurrentUserId()).map((record) => record.word);
  return uniqBy([...recentWords, ...listPickedWords(), ...favouriteWords], "id");
}

/** A word that was only prefetched is not retained, so it can never evict a viewed word. */
export function updateCacheRetention(): void {
  const { recentWords } = useHistoryStore.getState();
  setRetainedQueries([
    ["picks"],
    ["latestWords"],
    ["randomBatch"],
    ...recentWords.map(({ id }) => ["word", id]),
    ...recentWords.map(({ id }) => ["inflections", id]),
    ...recentWords.map(({ id }) => ["rhymes", id]),
    ...listRetainedWords().map(({ id }) => ["word", id]),
  ]);
}
