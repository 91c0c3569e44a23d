import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { isWordNotFoundError } from "../services/api-errors";
import { listRetainedWords } from "../stores/cache-retention";
import { hasCacheEntry, useCacheStore } from "../stores/cache-store";
import { useConnectionStore } from "../stores/connection-store";
import type { RequestApi } from "../stores/request-api";
import { getCurrentUserId } from "../stores/session-store";
import { useServices } from "./useServices";
import { getWordQueryOptions } from "./useWord";

// At most 120 requests a minute, which is 2% of the API's default rate limit.
export const BACKFILL_INTERVAL_MS = 500;

/** Downloads the missing entries in order of importance. Returns a function that cancels it. */
function startBackfill(queryClient: QueryClient, requestApi: RequestApi): () => void {
  const missingWords = listRetainedWords().filter(({ id }) => !hasCacheEntry(["word", id]));
  let isCancelled = false;

  /** Returns false when the byte budget is used up or the API is failing. */
  async function downloadEntry(wordId: string): Promise<boolean> {
    try {
      const entry = await queryClient.fetchQuery(
        getWordQueryOptions(requestApi, wordId, getCurrentUserId()),
      );
      return hasCacheEntry(["word", entry.id]);
    } catch (error) {
      return isWordNotFoundError(error);
    }
  }

  async function downloadEntries() {
    for (const word of missingWords) {
      await new Promise((resolve) => setTimeout(resolve, BACKFILL_INTERVAL_MS));
      if (isCancelled || !(await downloadEntry(word.id))) {
        return;
      }
    }
  }

  void downloadEntries();
  return () => {
    isCancelled = true;
  };
}

/** Makes today's picks and the favourites readable offline without the user opening them. */
export function useCacheBackfill(): void {
  const { requestApi } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const ranks = useCacheStore((state) => state.ranks);
  useEffect(
    () => (isOffline ? undefined : startBackfill(queryClient, requestApi)),
    [isOffline, queryClient, ranks, requestApi],
  );
}
