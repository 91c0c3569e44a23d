import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { set } from "date-fns/set";
import range from "lodash/range";

import type { Language } from "../../contract/accounts";
import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { Picks } from "../../contract/picks";
import { i18n } from "../../locales/i18n";
import type { Reminder } from "./push-gateway";

export type ScheduledReminder = Reminder & { deliveryTime: Date };

/** Returns the instant at which the device's clock shows `time` (HH:mm) on `day`. */
export function parseReminderTime(time: string, day = new Date()): Date {
  const [hours, minutes] = time.split(":").map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatReminderTime(instant: Date): string {
  return lightFormat(instant, "HH:mm");
}

export function createReminders(picks: Picks | undefined, language: Language): Reminder[] {
  if (!picks) {
    return [];
  }
  const t = i18n.getFixedT(language, "reminder");
  return [picks, ...picks.upcoming].map(({ date, day }) => ({
    date,
    title: t("notificationTitle", { lemma: day.lemma }),
    body: day.gloss,
    wordId: day.id,
  }));
}

/** Pairs each future occurrence of `time` with the word that is current in Brasília at that instant. */
export function buildReminderSchedule(
  time: string,
  reminders: Reminder[],
  now: Date,
): ScheduledReminder[] {
  // Today's occurrence may have passed, hence one more day than there are reminders.
  return range(reminders.length + 1)
    .map((dayOffset) => parseReminderTime(time, addDays(now, dayOffset)))
    .filter((deliveryTime) => deliveryTime > now)
    .flatMap((deliveryTime) => {
      const brasiliaDate = getBrasiliaDate(deliveryTime);
      const reminder = reminders.find(({ date }) => date === brasiliaDate);
      return reminder ? [{ ...reminder, deliveryTime }] : [];
    });
}
