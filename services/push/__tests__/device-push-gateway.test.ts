import { Platform } from "react-native";

import {
  notificationCenter,
  notificationsMock,
  tapNotification,
} from "../../../test/app/notification-center";
import { createPicks } from "../../../test/app/picks-fixture";
import { createDevicePushGateway } from "../device-push-gateway";
import { createReminders, formatReminderTime } from "../reminder-schedule";

const reminders = createReminders(createPicks("2027-03-10"), "pt");
const gateway = createDevicePushGateway()!;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-10T00:00:30-03:00") });
});

test("three overlapping changes of time leave only the last schedule", async () => {
  await Promise.all(["07:00", "08:00", "21:30"].map((time) => gateway.schedule(time, reminders)));

  const times = notificationCenter.scheduled.map(({ trigger }) => formatReminderTime(trigger.date));
  expect(times).toEqual(reminders.map(() => "21:30"));
});

test("cancel also removes a schedule that is still being written", async () => {
  await Promise.all([gateway.schedule("07:00", reminders), gateway.cancel()]);

  expect(notificationCenter.scheduled).toEqual([]);
});

test("a failed change does not block the next one", async () => {
  notificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Refused"));
  await expect(gateway.schedule("07:00", reminders)).rejects.toThrow("Refused");

  await gateway.schedule("08:10", reminders);

  expect(notificationCenter.scheduled).toHaveLength(reminders.length);
});

test.each([
  ["granted", true],
  ["denied", false],
])("a prompt answered with %s gives a null token and permission %s", async (answer, expected) => {
  notificationCenter.promptAnswer = answer;

  expect(await gateway.register()).toBeNull();
  expect(await gateway.hasPermission()).toBe(expected);
});

test("a blocked channel counts as a denial on Android only", async () => {
  await gateway.register();

  notificationCenter.androidChannel = { importance: notificationsMock.AndroidImportance.NONE };

  expect(await gateway.hasPermission()).toBe(Platform.OS !== "android");
});

test("the tap that launched the app is reported once", () => {
  const listener = jest.fn();
  tapNotification({ content: { data: { wordId: "ação" } } });

  const unsubscribe = gateway.addTapListener(listener);
  unsubscribe();
  gateway.addTapListener(listener);

  expect(listener.mock.calls).toEqual([["ação"]]);
});
