import type { UseQueryResult } from "@tanstack/react-query";
import findLast from "lodash/findLast";

import { picksSchema, type Picks } from "../contract/picks";
import { readCacheEntry } from "../stores/cache-store";
import { useCachedQuery } from "./useCachedQuery";
import { useServices } from "./useServices";

/** Offline, `data.date` can be a past date; today's words are then in `data.upcoming`. */
export function usePicks(): UseQueryResult<Picks> {
  const { requestApi } = useServices();
  const queryKey = ["picks"];
  return useCachedQuery({ queryKey, queryFn: () => requestApi("getPicks", {}) }, () =>
    readCacheEntry(queryKey, picksSchema),
  );
}

/** Returns the picks scheduled for `date`, or the closest ones if the schedule does not cover it. */
export function selectCurrentPicks(picks: Picks, date: string): Omit<Picks, "upcoming"> {
  return { ...picks, ...findLast(picks.upcoming, (scheduled) => scheduled.date <= date) };
}
