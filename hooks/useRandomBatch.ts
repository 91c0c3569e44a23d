import type { UseQueryResult } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";

import { routes, type RouteOutput } from "../contract/routes";
import { readCacheEntry } from "../stores/cache-store";
import { useCachedQuery } from "./useCachedQuery";
import { useServices } from "./useServices";

/** Refetched at most once a day, so that opening the app does not change the widget's word. */
export function useRandomBatch({ enabled = true } = {}): UseQueryResult<
  RouteOutput<"getRandomBatch">
> {
  const { requestApi } = useServices();
  const queryKey = ["randomBatch"];
  return useCachedQuery(
    {
      queryKey,
      queryFn: () => requestApi("getRandomBatch", {}),
      staleTime: millisecondsInDay,
      enabled,
    },
    () => readCacheEntry(queryKey, routes.getRandomBatch.schema.response[200]),
  );
}
