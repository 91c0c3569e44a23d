import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { User } from "../contract/accounts";

export type Settings = Pick<User, "locale" | "notifyDaily" | "notifyTime" | "pushToken">;

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({ locale: "auto", notifyDaily: false, notifyTime: "09:00", pushToken: null }),
    {
      name: "verbete.settings",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
