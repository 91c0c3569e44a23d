import { showToast } from "../../stores/toast-store";
import type { Notifier } from "./local-push-gateway";

/** On a phone the dev entry has no notification module, so a reminder appears as a toast. */
export const notifier: Notifier = {
  requestPermission: async () => {},
  hasPermission: async () => true,
  showReminder: ({ title, wordId }, onTap) => showToast(title, { label: wordId, onPress: onTap }),
};
