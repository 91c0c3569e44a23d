import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccountSync } from "../../hooks/useAccountSync";
import { useCacheBackfill } from "../../hooks/useCacheBackfill";
import { useConnectionRecovery } from "../../hooks/useConnectionRecovery";
import { useCrossTabSync } from "../../hooks/useCrossTabSync";
import { useFavouriteSync } from "../../hooks/useFavouriteSync";
import { useAutomaticRefresh } from "../../hooks/useAutomaticRefresh";
import { useReminderSync } from "../../hooks/useReminderSync";
import { useWidgetSync } from "../../hooks/useWidgetSync";
import { startQueryPersistence } from "../../stores/query-persistence";

/** Runs the work that belongs to no screen. Mounted once the stores have loaded. */
export function BackgroundTasks() {
  const queryClient = useQueryClient();
  useEffect(() => startQueryPersistence(queryClient), [queryClient]);
  useAccountSync();
  useCacheBackfill();
  useConnectionRecovery();
  useCrossTabSync();
  useFavouriteSync();
  useAutomaticRefresh();
  useReminderSync();
  useWidgetSync();
  return null;
}
