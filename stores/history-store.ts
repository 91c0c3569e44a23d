import AsyncStorage from "@react-native-async-storage/async-storage";
import noop from "lodash/noop";
import uniqBy from "lodash/uniqBy";
import { z } from "zod";
import { create } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

import { wordSummarySchema, type WordSummary } from "../contract/word-summary";
import { writeWithEviction } from "./cache-store";

export const MAX_RECENT_WORDS = 50;

const historySchema = z.object({
  recentWords: z.array(wordSummarySchema),
  lastRandomWordId: z.string().optional(),
});
type History = z.infer<typeof historySchema>;

const historyStorage: StateStorage = {
  ...AsyncStorage,
  // When the device is full, the history stays in memory only.
  setItem: (key, json) => writeWithEviction(() => AsyncStorage.setItem(key, json)).catch(noop),
};

export const useHistoryStore = create<History>()(
  persist((): History => ({ recentWords: [] }), {
    name: "verbete.history",
    version: 1,
    storage: createJSONStorage(() => historyStorage),
    merge: (storedState, state) => historySchema.safeParse(storedState).data ?? state,
    skipHydration: true,
  }),
);

export function addRecentWord(word: WordSummary): void {
  // Parsing strips the other fields of a full entry.
  const words = [wordSummarySchema.parse(word), ...useHistoryStore.getState().recentWords];
  useHistoryStore.setState({ recentWords: uniqBy(words, "id").slice(0, MAX_RECENT_WORDS) });
}

export function removeRecentWord(wordId: string): void {
  const { recentWords } = useHistoryStore.getState();
  useHistoryStore.setState({ recentWords: recentWords.filter((word) => word.id !== wordId) });
}

export function clearRecentWords(): void {
  useHistoryStore.setState({ recentWords: [] });
}
