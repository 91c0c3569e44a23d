import type { PushGateway, Reminder } from "../../services/push/push-gateway";
import { buildReminderSchedule } from "../../services/push/reminder-schedule";

export type Notifier = {
  requestPermission(): Promise<unknown>;
  hasPermission(): Promise<boolean>;
  showReminder(reminder: Reminder, onTap: () => void): void;
};

/** The local stand-in: a timer shows one notification a day for as long as the app is open. */
export function createLocalPushGateway(notifier: Notifier): PushGateway {
  const tapListeners = new Set<(wordId: string) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportTap(wordId: string) {
    tapListeners.forEach((listener) => listener(wordId));
  }

  function scheduleNextReminder(time: string, reminders: Reminder[], now: Date) {
    clearTimeout(timer);
    const [reminder] = buildReminderSchedule(time, reminders, now);
    if (!reminder) {
      return;
    }
    timer = setTimeout(() => {
      notifier.showReminder(reminder, () => reportTap(reminder.wordId));
      scheduleNextReminder(time, reminders, reminder.deliveryTime);
    }, reminder.deliveryTime.getTime() - Date.now());
  }

  return {
    async register() {
      await notifier.requestPermission();
      return null;
    },
    hasPermission: () => notifier.hasPermission(),
    schedule: async (time, reminders) => scheduleNextReminder(time, reminders, new Date()),
    cancel: async () => clearTimeout(timer),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
