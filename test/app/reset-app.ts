import AsyncStorage from "@react-native-async-storage/async-storage";

import { i18n } from "../../locales/i18n";
import { useCacheStore } from "../../stores/cache-store";
import { useConnectionStore } from "../../stores/connection-store";
import { useFavouritesStore } from "../../stores/favourites-store";
import { useHistoryStore } from "../../stores/history-store";
import { useReminderStore } from "../../stores/reminder-store";
import { useSessionStore } from "../../stores/session-store";
import { useSettingsStore } from "../../stores/settings-store";
import { useToastStore } from "../../stores/toast-store";
import { useVoteStore } from "../../stores/vote-store";
import { device } from "./device";

const STORES: any[] = [
  useCacheStore,
  useConnectionStore,
  useFavouritesStore,
  useHistoryStore,
  useReminderStore,
  useSessionStore,
  useSettingsStore,
  useToastStore,
  useVoteStore,
];

/** Discards what the app holds in memory and keeps what it stored, as killing the process does. */
export async function killApp() {
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const keychain = new Map(device.keychain);
  for (const store of STORES) {
    store.setState(store.getInitialState(), true);
  }
  // Resetting a persisted store also writes its defaults to the device.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedItems as [string, string][]);
  device.keychain = keychain;
}

/** Restores the state of a fresh install on a Portuguese phone. */
export async function resetApp() {
  await AsyncStorage.clear();
  device.keychain.clear();
  device.languageCode = "pt";
  await killApp();
  await i18n.changeLanguage("pt");
}
