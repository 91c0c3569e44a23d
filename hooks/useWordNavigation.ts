import { useQueryClient } from "@tanstack/react-query";

import type { WordTab } from "../constants/word-tabs";
import type { FormNote, WordSummary } from "../contract/word-summary";
import { openWord } from "../services/navigation";
import { getFormNoteKey } from "./useFormNote";
import { usePrefetchWord } from "./useWord";

export type WordTarget = WordSummary & { formNote?: FormNote | null };

function getSummaryKey(wordId: string) {
  return ["word-summary", wordId];
}

/** Opens words from their summaries, which the word screen shows until the entry arrives. */
export function useWordNavigation() {
  const queryClient = useQueryClient();
  const prefetchWord = usePrefetchWord();

  function navigateToWord(word: WordTarget, tab?: WordTab) {
    queryClient.setQueryData(getSummaryKey(word.id), word);
    if (word.formNote) {
      queryClient.setQueryData(getFormNoteKey(word.id, word.formNote.form), word.formNote);
    }
    openWord(word.id, { tab, form: word.formNote?.form });
  }

  function getLinkProps(word: WordTarget, tab?: WordTab) {
    return {
      role: "link" as const,
      onHoverIn: () => prefetchWord(word.id),
      // In a browser, onPressIn fires only when a short touch ends.
      onTouchStart: () => prefetchWord(word.id),
      onPress: () => navigateToWord(word, tab),
    };
  }

  return { navigateToWord, getLinkProps };
}

/** Returns the summary from which `wordId` was opened. It is undefined after a deep link. */
export function useOpenedSummary(wordId: string): WordSummary | undefined {
  return useQueryClient().getQueryData<WordSummary>(getSummaryKey(wordId));
}
