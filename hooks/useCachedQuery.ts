import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import once from "lodash/once";

import { STALE_TIME_MS } from "../services/query-client";
import type { CacheEntry } from "../stores/cache-store";

/** A query that starts from the device's copy. `startQueryPersistence` keeps that copy current. */
export function useCachedQuery<Data>(
  options: UseQueryOptions<Data>,
  readEntry: () => CacheEntry<Data> | undefined,
): UseQueryResult<Data> {
  const getEntry = once(readEntry);
  return useQuery({
    ...options,
    initialData: () => getEntry()?.payload,
    initialDataUpdatedAt: () => {
      const entry = getEntry();
      // The copy misses invalidations, so with the default staleTime it is always refetched.
      return entry && Math.min(Date.parse(entry.fetchedAt), Date.now() - STALE_TIME_MS);
    },
  });
}
