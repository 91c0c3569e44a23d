import { useInfiniteQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { routes, type RouteOutput } from "../contract/routes";
import { readCacheEntry } from "../stores/cache-store";
import { useCachedQuery } from "./useCachedQuery";
import { useServices } from "./useServices";

type LatestPage = RouteOutput<"getLatestWords">;

const FIRST_PAGE_KEY = ["latestWords"];

/** Returns the first page, which is the only one stored on the device. */
export function useLatestWords(): UseQueryResult<LatestPage> {
  const { requestApi } = useServices();
  return useCachedQuery(
    { queryKey: FIRST_PAGE_KEY, queryFn: () => requestApi("getLatestWords", { querystring: {} }) },
    () => readCacheEntry(FIRST_PAGE_KEY, routes.getLatestWords.schema.response[200]),
  );
}

/** Continues from the page that Home shows, so the list opens without a request. */
export function useLatestWordPages() {
  const { requestApi } = useServices();
  const firstPage = useQueryClient().getQueryState<LatestPage>(FIRST_PAGE_KEY);
  return useInfiniteQuery({
    queryKey: ["latestWordPages"],
    queryFn: ({ pageParam }) =>
      requestApi("getLatestWords", { querystring: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData: firstPage?.data && { pages: [firstPage.data], pageParams: [undefined] },
    initialDataUpdatedAt: firstPage?.dataUpdatedAt,
    // Reopening the list would otherwise refetch every page that was loaded before.
    gcTime: 0,
  });
}
