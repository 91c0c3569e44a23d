import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Session } from "../contract/accounts";
import { secureStorage } from "../services/secure-storage";

type SessionState = {
  session: Session | null;
  /** Runs after the next sign-in. Not persisted. */
  pendingAction: (() => void) | null;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, pendingAction: null }), {
    name: "verbete.session",
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);
