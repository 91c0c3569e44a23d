import { TZDate } from "@date-fns/tz";

import { createPicks } from "../../../test/app/picks-fixture";
import { buildReminderSchedule, createReminders, formatReminderTime } from "../reminder-schedule";

const reminders = createReminders(createPicks("2027-03-10"), "pt");

/** Builds the schedule at noon in Brasília, on a device in `timeZone`. */
function buildSchedule(time: string, timeZone = "America/Sao_Paulo") {
  return buildReminderSchedule(time, reminders, new TZDate("2027-03-10T15:00:00Z", timeZone));
}

test.each([
  ["18:00", "word 2027-03-10"],
  ["12:00", "word 2027-03-11"],
  ["09:00", "word 2027-03-11"],
])("at noon, a schedule for %s starts with %s", (time, expectedWordId) => {
  expect(buildSchedule(time)[0]!.wordId).toBe(expectedWordId);
});

test("every known word is scheduled once", () => {
  expect(buildSchedule("18:00").map(({ wordId }) => wordId)).toEqual(
    reminders.map(({ wordId }) => wordId),
  );
});

test("in Tokyo, the morning's reminder names the word that is still current in Brasília", () => {
  const [reminder] = buildSchedule("09:00", "Asia/Tokyo");

  expect(reminder!.deliveryTime.toISOString()).toBe("2027-03-11T09:00:00.000+09:00");
  expect(reminder!.wordId).toBe("word 2027-03-10");
});

test("the local time stays the same when daylight saving time starts", () => {
  const schedule = buildSchedule("09:00", "America/New_York");

  expect(schedule.map(({ deliveryTime }) => formatReminderTime(deliveryTime))).toEqual(
    Array(14).fill("09:00"),
  );
});

test("nothing is scheduled before the picks have loaded", () => {
  expect(buildReminderSchedule("09:00", createReminders(undefined, "pt"), new Date())).toEqual([]);
});
