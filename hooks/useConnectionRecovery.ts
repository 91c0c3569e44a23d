import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { subscribeToReconnect, useConnectionStore } from "../stores/connection-store";
import { useServices } from "./useServices";

export const HEALTH_PROBE_INTERVAL_MS = 3000;

/** Probes the API while offline and in the foreground. Once it answers, retries failed queries. */
export function useConnectionRecovery(): void {
  const { requestApi } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useConnectionStore((state) => state.isOffline);

  useQuery({
    queryKey: ["health"],
    queryFn: () => requestApi("getHealth", {}),
    enabled: isOffline,
    // Fresh data delays the first probe, so one failing route cannot cause a tight retry loop.
    initialData: { status: "ok" },
    staleTime: Infinity,
    refetchInterval: HEALTH_PROBE_INTERVAL_MS,
    refetchOnWindowFocus: "always",
  });

  useEffect(() => {
    return subscribeToReconnect(() => {
      void queryClient.refetchQueries(
        { type: "active", predicate: (query) => query.state.status === "error" },
        { cancelRefetch: false },
      );
    });
  }, [queryClient]);
}
