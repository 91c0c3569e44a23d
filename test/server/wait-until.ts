import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertion` until it passes. After the timeout, throws its last error. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      await assertion();
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  await assertion();
}
