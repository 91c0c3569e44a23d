import { router } from "expo-router";

import { i18n } from "../locales/i18n";
import { getErrorMessage } from "../services/api-errors";
import { useConnectionStore } from "./connection-store";
import { isSessionExpiredError } from "./request-api";
import { useSessionStore } from "./session-store";
import { showToast } from "./toast-store";

/** Runs `action` now for a member, or after sign-in for a reader. Offline, shows a toast instead. */
export function runAsMember(action: () => void): void {
  if (useConnectionStore.getState().isOffline) {
    showToast(i18n.t("errors.blockedOffline"));
  } else if (useSessionStore.getState().session) {
    action();
  } else {
    useSessionStore.setState({ pendingAction: action });
    router.navigate("/sign-in");
  }
}

/** Reports a failed write. When the session has expired, asks for sign-in and then calls `retry`. */
export function handleWriteError(error: unknown, retry: () => void): void {
  showToast(getErrorMessage(error));
  if (isSessionExpiredError(error)) {
    runAsMember(retry);
  }
}
