import type { UseQueryResult } from "@tanstack/react-query";

import { routes, type RouteOutput } from "../contract/routes";
import { readCacheEntry } from "../stores/cache-store";
import { useCachedQuery } from "./useCachedQuery";
import { useServices } from "./useServices";

export function useInflections(wordId: string): UseQueryResult<RouteOutput<"getInflections">> {
  const { requestApi } = useServices();
  const queryKey = ["inflections", wordId];
  return useCachedQuery(
    { queryKey, queryFn: () => requestApi("getInflections", { params: { id: wordId } }) },
    () => readCacheEntry(queryKey, routes.getInflections.schema.response[200]),
  );
}
