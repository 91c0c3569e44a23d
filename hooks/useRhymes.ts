import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import type { RouteInput } from "../contract/routes";
import { rhymeResultSchema, type RhymeResult } from "../contract/words";
import { readCacheEntry } from "../stores/cache-store";
import { useCachedQuery } from "./useCachedQuery";
import { useServices } from "./useServices";

/** While a new `filter` loads, `data` is the previous result and `isPlaceholderData` is true. */
export function useRhymes(
  wordId: string,
  filter: RouteInput<"getRhymes">["querystring"],
): UseQueryResult<RhymeResult> {
  const { requestApi } = useServices();
  const queryKey = ["rhymes", wordId, filter.vowel, filter.syllableCount];
  return useCachedQuery(
    {
      queryKey,
      queryFn: () => requestApi("getRhymes", { params: { id: wordId }, querystring: filter }),
      placeholderData: keepPreviousData,
    },
    () => readCacheEntry(queryKey, rhymeResultSchema),
  );
}
