import { keepPreviousData, queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { SUGGESTION_MIN_LENGTH } from "../contract/limits";
import { openWord } from "../services/navigation";
import type { RequestApi } from "../stores/request-api";
import { useDebouncedValue } from "./useDebouncedValue";
import { useServices } from "./useServices";
import { usePrefetchWord } from "./useWord";
import { useWordNavigation } from "./useWordNavigation";

export const SUGGESTION_DEBOUNCE_MS = 50;
// Longer than the gap between two keys, so that a suggestion that the next key replaces is skipped.
export const PREFETCH_DELAY_MS = 300;

function getSuggestionOptions(requestApi: RequestApi, query: string) {
  return queryOptions({
    queryKey: ["suggestions", query],
    queryFn: async () => {
      const { words } = await requestApi("suggestWords", { querystring: { q: query } });
      return { query, words };
    },
  });
}

/** While a query loads, `data` keeps the previous result, and `data.query` names its query. */
export function useSuggestions(query: string) {
  const { requestApi } = useServices();
  const debouncedQuery = useDebouncedValue(query, SUGGESTION_DEBOUNCE_MS);
  return useQuery({
    ...getSuggestionOptions(requestApi, debouncedQuery),
    placeholderData: keepPreviousData,
  });
}

/** Downloads the entry of `wordId` once it has been the first suggestion for PREFETCH_DELAY_MS. */
export function useSuggestionPrefetch(wordId: string | undefined): void {
  const prefetchWord = useEffectEvent(usePrefetchWord());
  useEffect(() => {
    if (wordId === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => prefetchWord(wordId), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wordId]);
}

/** Returns a function that opens the best match of a query, or the query itself if it has none. */
export function useOpenBestMatch() {
  const { requestApi } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { navigateToWord } = useWordNavigation();

  async function findBestMatch(query: string) {
    try {
      const { words } = await queryClient.fetchQuery(getSuggestionOptions(requestApi, query));
      // A correction is only a guess; the not-found screen offers it beside "Add definition".
      return words.find(({ match }) => match !== "correction");
    } catch {
      return undefined;
    }
  }

  return async function openBestMatch(query: string) {
    // A single letter shows no suggestions, so it stands for a whole word, never a prefix.
    const bestMatch = query.length >= SUGGESTION_MIN_LENGTH && (await findBestMatch(query));
    if (!navigation.isFocused()) {
      return;
    }
    if (bestMatch) {
      navigateToWord(bestMatch);
    } else {
      openWord(query);
    }
  };
}
