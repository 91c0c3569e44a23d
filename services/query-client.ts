import { notifyManager, QueryClient } from "@tanstack/react-query";

export const STALE_TIME_MS = 30_000;

// The default scheduler is a timer, which can delay a response's render by a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export function createQueryClient(): QueryClient {
  // Connectivity is judged by the API's answers (see the connection store), so requests never pause.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: "always" },
    },
  });
}
