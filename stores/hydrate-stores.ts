import { loadCache } from "./cache-store";
import { loadFavourites } from "./favourites-store";
import { useHistoryStore } from "./history-store";
import { useReminderStore } from "./reminder-store";
import { useSessionStore } from "./session-store";
import { useSettingsStore } from "./settings-store";

/** Loads every persisted store from the device. A store that cannot be read keeps its defaults. */
export async function hydrateStores(): Promise<void> {
  await Promise.all([
    // Concurrent multiGet calls share one native read, so a cache failure would fail both.
    loadFavourites().then(loadCache),
    useHistoryStore.persist.rehydrate(),
    useReminderStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
  ]);
}
