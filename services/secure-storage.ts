import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { StateStorage } from "zustand/middleware";

/** Uninstalling the app on iOS clears AsyncStorage but not the keychain. */
async function deleteItemOfPreviousInstall(key: string): Promise<void> {
  const markerKey = `${key}.installed`;
  if ((await AsyncStorage.getItem(markerKey)) === null) {
    await deleteItemAsync(key);
    await AsyncStorage.setItem(markerKey, "true");
  }
}

export const secureStorage: StateStorage = {
  async getItem(key) {
    await deleteItemOfPreviousInstall(key);
    return getItemAsync(key);
  },
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
