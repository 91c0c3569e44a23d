import { millisecondsInDay } from "date-fns/constants";

import { createReminders } from "../../../services/push/reminder-schedule";
import { createPicks } from "../../../test/app/picks-fixture";
import { createLocalPushGateway } from "../local-push-gateway";

const reminders = createReminders(createPicks("2027-03-10"), "pt");

function createGateway() {
  jest.useFakeTimers({ now: new Date("2027-03-10T00:00:30-03:00") });
  const showReminder = jest.fn();
  const gateway = createLocalPushGateway({
    requestPermission: async () => {},
    hasPermission: async () => true,
    showReminder,
  });
  return { gateway, showReminder };
}

test("shows one notification a day after three changes of time", async () => {
  const { gateway, showReminder } = createGateway();
  await Promise.all(["07:10", "08:10", "21:10"].map((time) => gateway.schedule(time, reminders)));

  jest.advanceTimersByTime(2 * millisecondsInDay);

  const wordIds = showReminder.mock.calls.map(([reminder]) => reminder.wordId);
  expect(wordIds).toEqual(["word 2027-03-10", "word 2027-03-11"]);
});

test("shows nothing after cancel", async () => {
  const { gateway, showReminder } = createGateway();
  await gateway.schedule("07:10", reminders);

  await gateway.cancel();
  jest.advanceTimersByTime(millisecondsInDay);

  expect(showReminder).not.toHaveBeenCalled();
});

test("reports a tap with the notification's word", async () => {
  const { gateway, showReminder } = createGateway();
  const listener = jest.fn();
  gateway.addTapListener(listener);
  showReminder.mockImplementation((_reminder, onTap) => onTap());

  await gateway.schedule("07:10", reminders);
  jest.advanceTimersByTime(millisecondsInDay);

  expect(listener).toHaveBeenCalledWith("word 2027-03-10");
});
