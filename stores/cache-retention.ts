import uniqBy from "lodash/uniqBy";

import { picksSchema } from "../contract/picks";
import type { WordSummary } from "../contract/word-summary";
import { readCacheEntry, setRetainedQueries } from "./cache-store";
import { listFavourites } from "./favourites-store";
import { useHistoryStore } from "./history-store";
import { getCurrentUserId } from "./session-store";

/** Returns the words to keep readable offline, most important first. */
export function listRetainedWords(): WordSummary[] {
  const { recentWords } = useHistoryStore.getState();
  const picks = readCacheEntry(["picks"], picksSchema)?.payload;
  const pickedWords = picks ? [picks.day, picks.week, picks.popular] : [];
  const favouriteWords = listFavourites(getCurrentUserId()).map((record) => record.word);
  return uniqBy([...recentWords, ...pickedWords, ...favouriteWords], "id");
}

/** A word that was only prefetched is not retained, so it can never evict a viewed word. */
export function updateCacheRetention(): void {
  const recentWordQueries = useHistoryStore.getState().recentWords.map(({ id }) => ["word", id]);
  const recentTabQueries = useHistoryStore.getState().recentWords.flatMap(({ id }) => [
    ["inflections", id],
    ["rhymes", id],
  ]);
  setRetainedQueries([
    ["picks"],
    ["latestWords"],
    ["randomBatch"],
    ...recentWordQueries,
    ...recentTabQueries,
    ...listRetainedWords().map(({ id }) => ["word", id]),
  ]);
}
