import { millisecondsInMinute } from "date-fns/constants";

import type { Api, Clock } from "./context";

type PeriodicTask = { name: string; intervalMinutes: number; run: (now: Date) => Promise<void> };

/**
 * Runs `task` whenever `clock` reaches a multiple of `task.intervalMinutes`. Runs never overlap, a
 * failed run is logged, and closing `api` waits for the current run.
 */
export function registerPeriodicTask(api: Api, clock: Clock, task: PeriodicTask): void {
  const intervalMs = task.intervalMinutes * millisecondsInMinute;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | undefined;

  function scheduleRunAfter(time: Date): void {
    const runTimeMs = (Math.floor(time.getTime() / intervalMs) + 1) * intervalMs;
    const delayMs = Math.max(0, runTimeMs - clock.now().getTime());
    timer = setTimeout(() => {
      currentRun = runTask(clock.now());
    }, delayMs);
  }

  async function runTask(now: Date): Promise<void> {
    try {
      await task.run(now);
    } catch (error) {
      api.log.error(error, `${task.name} failed`);
    }
    scheduleRunAfter(now);
  }

  api.addHook("onReady", async () => scheduleRunAfter(clock.now()));
  api.addHook("onClose", async () => {
    await currentRun;
    clearTimeout(timer);
  });
}
