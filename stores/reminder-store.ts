import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { PushGateway, Reminder } from "../services/push/push-gateway";
import { useSettingsStore } from "./settings-store";

type ReminderState = {
  /** True from a denial that turned the reminder off until the permission is granted. */
  isPermissionDenied: boolean;
};

export const useReminderStore = create<ReminderState>()(
  persist((): ReminderState => ({ isPermissionDenied: false }), {
    name: "verbete.reminder",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function recordPermissionDenial(): void {
  useReminderStore.setState({ isPermissionDenied: true });
  disableReminder();
}

export function disableReminder(): void {
  useSettingsStore.setState({ notifyDaily: false, pushToken: null });
}

export async function enableReminder(pushGateway: PushGateway): Promise<void> {
  const pushToken = await pushGateway.register();
  if (await pushGateway.hasPermission()) {
    useSettingsStore.setState({ notifyDaily: true, pushToken });
  } else {
    recordPermissionDenial();
  }
}

/** Applies the current permission to the settings, then the settings to the device's schedule. */
export async function syncReminder(pushGateway: PushGateway, reminders: Reminder[]): Promise<void> {
  const wasEnabled = useSettingsStore.getState().notifyDaily;
  const hasPermission = await pushGateway.hasPermission();
  if (!hasPermission && wasEnabled) {
    recordPermissionDenial();
  } else if (hasPermission && useReminderStore.getState().isPermissionDenied) {
    useReminderStore.setState({ isPermissionDenied: false });
  }
  const { notifyDaily, notifyTime } = useSettingsStore.getState();
  await (notifyDaily ? pushGateway.schedule(notifyTime, reminders) : pushGateway.cancel());
}
