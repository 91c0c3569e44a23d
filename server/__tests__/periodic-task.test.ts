import Fastify from "fastify";
import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { registerPeriodicTask } from "../periodic-task";

const RUN_DURATION_MS = 50;
const clock = { now: () => new Date("2027-01-08T12:09:59.999Z") };

test("closing the app waits for the run in progress", async () => {
  const app = Fastify();
  const runEvents = new EventEmitter();
  let isRunComplete = false;
  registerPeriodicTask(app, clock, {
    name: "Slow task",
    intervalMinutes: 10,
    run: async () => {
      runEvents.emit("start");
      await setTimeout(RUN_DURATION_MS);
      isRunComplete = true;
    },
  });
  await Promise.all([once(runEvents, "start"), app.ready()]);

  await app.close();

  expect(isRunComplete).toBe(true);
});
