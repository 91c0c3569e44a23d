import { addMinutes } from "date-fns/addMinutes";
import { startOfMinute } from "date-fns/startOfMinute";

import type { Api, ServerContext } from "../context";
import { refreshPicks } from "./refresh-picks";
import { deleteExpiredViews } from "./word-views";

/**
 * Erases yesterday's views and updates the picks without waiting for a request. It runs at the
 * start of every minute, so a run that fails on the hour is retried; most runs write nothing.
 */
export function registerPickMaintenance(api: Api, { database, clock }: ServerContext): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | undefined;

  function scheduleRunAfter(time: Date): void {
    const runTime = startOfMinute(addMinutes(time, 1));
    const delayMs = Math.max(0, runTime.getTime() - clock.now().getTime());
    timer = setTimeout(() => {
      currentRun = runMaintenance(clock.now());
    }, delayMs);
  }

  async function runMaintenance(now: Date): Promise<void> {
    try {
      await deleteExpiredViews(database, now);
      await refreshPicks(database, now);
    } catch (error) {
      api.log.error(error, "Pick maintenance failed");
    }
    scheduleRunAfter(now);
  }

  api.addHook("onReady", async () => scheduleRunAfter(clock.now()));
  api.addHook("onClose", async () => {
    await currentRun;
    clearTimeout(timer);
  });
}
