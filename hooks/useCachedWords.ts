import { useMemo } from "react";

import type { WordSummary } from "../contract/word-summary";
import { listRetainedWords } from "../stores/cache-retention";
import { getCacheKey, useCacheStore } from "../stores/cache-store";

/** Returns the words whose entries are readable offline, most recently viewed first. */
export function useCachedWords(): WordSummary[] {
  // The state also changes when the retained words do.
  const cache = useCacheStore();
  // Search renders on every keystroke, and this sorts all favourites.
  return useMemo(
    () => listRetainedWords().filter((word) => cache.rows.has(getCacheKey(["word", word.id]))),
    [cache],
  );
}
