import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Session } from "../contract/accounts";
import { secureStorage } from "../services/secure-storage";
import type { Settings } from "./settings-store";

type SessionState = {
  session: Session | null;
  /** The device's settings at the last sync with the account. Null before the first. */
  syncedSettings: Settings | null;
  /** Runs after the next sign-in. Not persisted. */
  pendingAction: (() => void) | null;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, syncedSettings: null, pendingAction: null }), {
    name: "verbete.session",
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ session, syncedSettings }) => ({ session, syncedSettings }),
    skipHydration: true,
  }),
);

export function getCurrentUserId(): string | null {
  return useSessionStore.getState().session?.user.id ?? null;
}
