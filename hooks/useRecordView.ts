import noop from "lodash/noop";
import { useEffect, useEffectEvent } from "react";

import type { WordEntry } from "../contract/words";
import { addRecentWord } from "../stores/history-store";
import { useServices } from "./useServices";

/** Adds `entry` to the recent words and reports the view, once per word and screen. */
export function useRecordView(entry: WordEntry | undefined): void {
  const { requestApi } = useServices();
  const recordView = useEffectEvent(() => {
    if (entry) {
      addRecentWord(entry);
      // A lost view only affects the popular word, so it is not retried.
      requestApi("recordView", { body: { wordId: entry.id } }).catch(noop);
    }
  });
  useEffect(() => {
    // The timer keeps the storage writes and the request out of the task that shows the entry.
    const timer = setTimeout(() => recordView(), 0);
    return () => clearTimeout(timer);
  }, [entry?.id]);
}
