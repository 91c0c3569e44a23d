import { i18n } from "../locales/i18n";
import { getErrorMessage } from "../services/api-errors";
import { openSignIn } from "../services/navigation";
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
    openSignIn();
  }
}

/** Reports a failed write. When the session has expired, asks for sign-in and then calls `retry`. */
export function handleWriteError(error: unknown, retry: () => void): void {
  showToast(getErrorMessage(error));
  if (isSessionExpiredError(error)) {
    runAsMember(retry);
  }
}

/** Called when the sign-in screen closes: runs the pending action for a member, or else drops it. */
export function finishSignIn(): void {
  const { session, pendingAction } = useSessionStore.getState();
  useSessionStore.setState({ pendingAction: null });
  if (session) {
    showToast(i18n.t("signIn:signedInAs", { name: session.user.displayName }));
    pendingAction?.();
  }
}

/** Offers sign-in in a toast if `error` is an expired session. For requests that must not be retried. */
export function reportExpiredSession(error: Error): void {
  if (isSessionExpiredError(error)) {
    showToast(getErrorMessage(error), { label: i18n.t("signIn:title"), onPress: openSignIn });
  }
}
