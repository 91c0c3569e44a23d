import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import { getCurrentBrasiliaDate, subscribeToBrasiliaDate } from "../services/brasilia-date";
import { useLatestWords } from "./useLatestWords";
import { selectCurrentPicks, usePicks } from "./usePicks";

export function useHomeContent() {
  const today = useSyncExternalStore(subscribeToBrasiliaDate, getCurrentBrasiliaDate);
  const picksQuery = usePicks();
  const latestQuery = useLatestWords();
  const queries = [picksQuery, latestQuery];
  const staleQueries = queries.filter((query) => query.isStale);

  // Home stays mounted behind other screens, so returning to it does not refetch by itself.
  const isFocused = useIsFocused();
  const refetchStaleQueries = useEffectEvent(() => {
    staleQueries.forEach((query) => void query.refetch({ cancelRefetch: false }));
  });
  useEffect(() => {
    if (isFocused) {
      refetchStaleQueries();
    }
  }, [isFocused]);

  return {
    today,
    picks: picksQuery.data && selectCurrentPicks(picksQuery.data, today),
    picksError: picksQuery.isLoadingError ? picksQuery.error : null,
    latestWords: latestQuery.data?.words,
    latestError: latestQuery.isLoadingError ? latestQuery.error : null,
    refetchAll: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
