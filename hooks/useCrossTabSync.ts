import { useEffect } from "react";
import { Platform } from "react-native";

import { useSessionStore } from "../stores/session-store";
import { useSettingsStore } from "../stores/settings-store";

const SHARED_STORES = [useSessionStore, useSettingsStore];

function reloadChangedStore({ key }: StorageEvent): void {
  const store = SHARED_STORES.find(({ persist }) => persist.getOptions().name === key);
  void store?.persist.rehydrate();
}

/** In a browser, follows the session and settings of other tabs, such as the one that a mail opens. */
export function useCrossTabSync(): void {
  useEffect(() => {
    if (Platform.OS !== "web") {
      return undefined;
    }
    window.addEventListener("storage", reloadChangedStore);
    return () => window.removeEventListener("storage", reloadChangedStore);
  }, []);
}
