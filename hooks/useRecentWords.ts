import type { WordSummary } from "../contract/word-summary";
import { clearRecentWords, useHistoryStore } from "../stores/history-store";

/** Returns the last viewed words, most recent first. */
export function useRecentWords(): { words: WordSummary[]; clear: () => void } {
  const words = useHistoryStore((state) => state.recentWords);
  return { words, clear: clearRecentWords };
}

export function useIsRecentWord(wordId: string): boolean {
  return useHistoryStore((state) => state.recentWords.some(({ id }) => id === wordId));
}
