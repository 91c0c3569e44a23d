import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import type { UserChanges } from "../contract/accounts";
import { runNowAndOnForeground } from "../services/app-state";
import { syncAccount } from "../stores/account-sync";
import { useConnectionStore } from "../stores/connection-store";
import { reportExpiredSession } from "../stores/member-actions";
import { useSessionStore } from "../stores/session-store";
import { useSettingsStore } from "../stores/settings-store";
import { useServices } from "./useServices";

export function useAccountMutation() {
  const { requestApi } = useServices();
  return useMutation({
    // Mutations with the same scope run one at a time.
    scope: { id: "account" },
    mutationFn: (userChanges: UserChanges) => syncAccount(requestApi, userChanges),
    onError: reportExpiredSession,
  });
}

/** Syncs at sign-in, at launch, after a change of settings, on reconnection and on foregrounding. */
export function useAccountSync(): void {
  const { mutate } = useAccountMutation();
  const token = useSessionStore((state) => state.session?.token);
  const settings = useSettingsStore(useShallow((state) => state));
  const isOffline = useConnectionStore((state) => state.isOffline);

  useEffect(() => {
    if (token === undefined || isOffline) {
      return undefined;
    }
    return runNowAndOnForeground(() => mutate({}));
  }, [mutate, token, settings, isOffline]);
}
