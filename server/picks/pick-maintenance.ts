import type { Api, ServerContext } from "../context";
import { registerPeriodicTask } from "../periodic-task";
import { refreshPicks } from "./refresh-picks";
import { deleteExpiredViews } from "./word-views";

/**
 * Erases yesterday's views and updates the picks without waiting for a request. It runs at the
 * start of every minute, so a run that fails on the hour is retried; most runs write nothing.
 */
export function registerPickMaintenance(api: Api, { database, clock }: ServerContext): void {
  registerPeriodicTask(api, clock, {
    name: "Pick maintenance",
    intervalMinutes: 1,
    run: async (now) => {
      await deleteExpiredViews(database, now);
      await refreshPicks(database, now);
    },
  });
}
