import { useReminderStore } from "./reminder-store";
import { useSessionStore } from "./session-store";
import { useSettingsStore } from "./settings-store";

/** Loads every persisted store from the device. A store that cannot be read keeps its defaults. */
export async function hydrateStores(): Promise<void> {
  await Promise.all([
    useReminderStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
  ]);
}
