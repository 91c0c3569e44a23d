import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import sample from "lodash/sample";

import type { WordSummary } from "../contract/word-summary";
import { getErrorMessage, NetworkError } from "../services/api-errors";
import { openWord } from "../services/navigation";
import { listRetainedWords } from "../stores/cache-retention";
import { hasCacheEntry } from "../stores/cache-store";
import { useConnectionStore } from "../stores/connection-store";
import { useHistoryStore } from "../stores/history-store";
import type { RequestApi } from "../stores/request-api";
import { showToast } from "../stores/toast-store";
import { useServices } from "./useServices";

function sampleCachedWord(excludedWordId: string | undefined): WordSummary {
  const word = sample(
    listRetainedWords().filter(({ id }) => id !== excludedWordId && hasCacheEntry(["word", id])),
  );
  if (!word) {
    throw new NetworkError("unreachable");
  }
  return word;
}

async function getRandomWord(requestApi: RequestApi): Promise<WordSummary> {
  const { lastRandomWordId } = useHistoryStore.getState();
  if (useConnectionStore.getState().isOffline) {
    return sampleCachedWord(lastRandomWordId);
  }
  try {
    return await requestApi("getRandomWord", { querystring: { not: lastRandomWordId } });
  } catch (error) {
    if (error instanceof NetworkError) {
      return sampleCachedWord(lastRandomWordId);
    }
    throw error;
  }
}

/** Opens a random word other than the previous one. Offline, it is one of the cached words. */
export function useRandomWord(): { openRandomWord: () => void; isPending: boolean } {
  const { requestApi } = useServices();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => getRandomWord(requestApi),
    onSuccess: (word) => {
      // The user may have left the screen during a slow request.
      if (navigation.isFocused()) {
        useHistoryStore.setState({ lastRandomWordId: word.id });
        openWord(word.id);
      }
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return { openRandomWord: () => mutate(), isPending };
}
