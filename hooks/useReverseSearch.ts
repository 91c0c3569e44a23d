import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { WordClass } from "../contract/grammar";
import { useDebouncedValue } from "./useDebouncedValue";
import { useServices } from "./useServices";

const REVERSE_DEBOUNCE_MS = 250;

export type ReverseFilters = { class?: WordClass; initial?: string };

export function useReverseSearch(description: string, filters: ReverseFilters) {
  const { requestApi } = useServices();
  const querystring = { q: useDebouncedValue(description, REVERSE_DEBOUNCE_MS), ...filters };
  return useQuery({
    queryKey: ["reverse", querystring],
    queryFn: () => requestApi("searchByMeaning", { querystring }),
    placeholderData: keepPreviousData,
  });
}
