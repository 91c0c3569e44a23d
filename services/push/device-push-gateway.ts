import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "../../locales/i18n";
import type { PushGateway, Reminder } from "./push-gateway";
import { buildReminderSchedule } from "./reminder-schedule";

const ANDROID_CHANNEL_ID = "daily-word";

/** Creates the channel, or renames it after a change of language. */
async function saveAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t("reminder:dailyWord"),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Android users can turn off one channel while the app keeps its permission. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function register(): Promise<null> {
  // Android 13 shows its permission prompt only after a channel exists.
  await saveAndroidChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  // Reminders are local notifications, so there is no push token.
  return null;
}

async function hasPermission(): Promise<boolean> {
  const { status } = await Notifications.getPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED && !(await isAndroidChannelBlocked());
}

async function replaceSchedule(time: string, reminders: Reminder[]): Promise<void> {
  await saveAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  const schedule = buildReminderSchedule(time, reminders, new Date());
  for (const { title, body, wordId, deliveryTime } of schedule) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { wordId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deliveryTime,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

function addTapListener(listener: (wordId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const wordId = response?.notification.request.content.data?.wordId;
    if (typeof wordId === "string") {
      // Otherwise the next listener would receive the same tap.
      Notifications.clearLastNotificationResponse();
      listener(wordId);
    }
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDevicePushGateway(): PushGateway | null {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Overlapping changes would leave notifications from both, so each waits for the previous one.
  let lastChange = Promise.resolve();
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return {
    register,
    hasPermission,
    schedule: (time, reminders) => enqueueChange(() => replaceSchedule(time, reminders)),
    cancel: () => enqueueChange(Notifications.cancelAllScheduledNotificationsAsync),
    addTapListener,
  };
}
