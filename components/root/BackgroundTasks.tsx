import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useCacheBackfill } from "../../hooks/useCacheBackfill";
import { useConnectionRecovery } from "../../hooks/useConnectionRecovery";
import { useFavouriteSync } from "../../hooks/useFavouriteSync";
import { useForegroundRefresh } from "../../hooks/useForegroundRefresh";
import { startQueryPersistence } from "../../stores/query-persistence";

/** Runs the work that belongs to no screen. Mounted once the stores have loaded. */
export function BackgroundTasks() {
  const queryClient = useQueryClient();
  useEffect(() => startQueryPersistence(queryClient), [queryClient]);
  useCacheBackfill();
  useConnectionRecovery();
  useFavouriteSync();
  useForegroundRefresh();
  return null;
}
