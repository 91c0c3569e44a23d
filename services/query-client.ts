import { QueryClient } from "@tanstack/react-query";

export const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // Connectivity is judged by the API's answers (see the connection store), so requests never pause.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: "always" },
    },
  });
}
