import { keepPreviousData, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import type { WordEntry } from "../contract/words";
import type { RequestApi } from "../stores/request-api";
import { getCurrentUserId } from "../stores/session-store";
import { readCachedWord } from "../stores/word-cache";
import { useCachedQuery } from "./useCachedQuery";
import { useCurrentUserId } from "./useCurrentUser";
import { useServices } from "./useServices";

export function getWordQueryOptions(requestApi: RequestApi, wordId: string, userId: string | null) {
  return {
    queryKey: ["word", wordId, userId],
    queryFn: () => requestApi("getWord", { params: { id: wordId } }),
  };
}

/** `data` survives a failed refetch, except a 404: the word is then no longer published. */
export function useWord(wordId: string): UseQueryResult<WordEntry> {
  const { requestApi } = useServices();
  const userId = useCurrentUserId();
  return useCachedQuery(
    // The placeholder keeps the entry mounted while a sign-in changes `userId`.
    { ...getWordQueryOptions(requestApi, wordId, userId), placeholderData: keepPreviousData },
    () => readCachedWord(wordId),
  );
}

export function usePrefetchWord(): (wordId: string) => void {
  const { requestApi } = useServices();
  const queryClient = useQueryClient();
  return (wordId) => {
    void queryClient.prefetchQuery(getWordQueryOptions(requestApi, wordId, getCurrentUserId()));
  };
}
