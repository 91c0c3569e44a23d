import { useState } from "react";

import { buildWidgetTimelines, getCurrentContent } from "../widgets/timeline";
import { useInterfaceLanguage } from "./useInterfaceLanguage";
import { usePicks } from "./usePicks";
import { useRandomBatch } from "./useRandomBatch";

/** Returns what each widget shows now. `error` is set only if a widget has no word to show. */
export function useWidgetPreviews() {
  const picksQuery = usePicks();
  const randomQuery = useRandomBatch();
  const language = useInterfaceLanguage();
  const [now] = useState(() => new Date());
  const timelines = buildWidgetTimelines({
    picks: picksQuery.data,
    randomWords: randomQuery.data?.words,
    language,
    now,
  });
  const failedQueries = [picksQuery, randomQuery].filter((query) => query.isLoadingError);
  return {
    day: { content: getCurrentContent(timelines.day, now), isLoading: picksQuery.isPending },
    random: { content: getCurrentContent(timelines.random, now), isLoading: randomQuery.isPending },
    error: failedQueries[0]?.error,
    retry: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
