import type { Query, QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";

import type { WordEntry } from "../contract/words";
import { isWordNotFoundError } from "../services/api-errors";
import { updateCacheRetention } from "./cache-retention";
import { hasCacheEntry, removeCacheEntry, writeCacheEntry } from "./cache-store";
import { updateFavouriteSummary } from "./favourite-actions";
import { useFavouritesStore } from "./favourites-store";
import { removeRecentWord, useHistoryStore } from "./history-store";
import { getCurrentUserId, useSessionStore } from "./session-store";
import { writeCachedWord } from "./word-cache";

function getWordEntry({ queryKey, state }: Query): WordEntry | undefined {
  return queryKey[0] === "word" ? (state.data as WordEntry | undefined) : undefined;
}

function saveQuery(query: Query): void {
  const fetchedAt = new Date(query.state.dataUpdatedAt);
  const entry = getWordEntry(query);
  if (!entry) {
    writeCacheEntry(query.queryKey, query.state.data, fetchedAt);
    return;
  }
  const [, , userId] = query.queryKey;
  // A response can arrive after its member has signed out.
  if (userId === getCurrentUserId()) {
    writeCachedWord(entry, fetchedAt);
  }
}

function isUnsavedQuery(query: Query): boolean {
  const entry = getWordEntry(query);
  const cacheKey = entry ? ["word", entry.id] : query.queryKey;
  return query.state.data !== undefined && !hasCacheEntry(cacheKey);
}

/** Removes an entry that the server no longer publishes, such as one hidden by flags. */
function discardWord(query: Query): void {
  const entry = getWordEntry(query);
  if (entry) {
    removeCacheEntry(["word", entry.id]);
    query.setState({ data: undefined });
    removeRecentWord(entry.id);
  }
}

/** Copies the results of retained queries to the device. Returns a function that stops it. */
export function startQueryPersistence(queryClient: QueryClient): () => void {
  const queryCache = queryClient.getQueryCache();

  // A word's entry arrives before the word is recorded as viewed or marked as a favourite.
  function applyRetention() {
    updateCacheRetention();
    queryCache.getAll().filter(isUnsavedQuery).forEach(saveQuery);
  }

  function handleQuerySuccess(query: Query) {
    saveQuery(query);
    const entry = getWordEntry(query);
    if (entry) {
      updateFavouriteSummary(entry);
    } else if (query.queryKey[0] === "picks") {
      applyRetention();
    }
  }

  function handleQueryEvent(event: QueryCacheNotifyEvent) {
    if (event.type !== "updated") {
      return;
    }
    if (event.action.type === "success") {
      handleQuerySuccess(event.query);
    } else if (event.action.type === "error" && isWordNotFoundError(event.action.error)) {
      discardWord(event.query);
    }
  }

  applyRetention();
  const unsubscribeFunctions = [
    queryCache.subscribe(handleQueryEvent),
    useHistoryStore.subscribe(applyRetention),
    useSessionStore.subscribe(applyRetention),
    useFavouritesStore.subscribe((state, previousState) => {
      if (state.records !== previousState.records) {
        applyRetention();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
