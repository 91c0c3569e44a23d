import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type ReminderState = {
  /** True from the moment a missing permission turns the reminder off until it is granted. */
  isPermissionDenied: boolean;
  /** True while the system's permission prompt may be open. Not persisted. */
  isRegistering: boolean;
};

export const useReminderStore = create<ReminderState>()(
  persist((): ReminderState => ({ isPermissionDenied: false, isRegistering: false }), {
    name: "verbete.reminder",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isPermissionDenied }) => ({ isPermissionDenied }),
    skipHydration: true,
  }),
);
