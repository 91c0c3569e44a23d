import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorMessage, NetworkError } from "../services/api-errors";
import type { Credentials } from "../services/sign-in-link";
import { useConnectionStore } from "../stores/connection-store";
import { useSessionStore } from "../stores/session-store";
import { useServices } from "./useServices";

function useSignInRequest<Input>(sendRequest: (input: Input) => Promise<unknown>) {
  const { t } = useTranslation("signIn");
  const isOffline = useConnectionStore((state) => state.isOffline);
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: sendRequest });
  // A timeout also counts as offline, but its message asks for a retry.
  const hasTimedOut = error instanceof NetworkError && error.reason === "timeout";
  const isBlocked = isOffline && !hasTimedOut && !isPending;
  const requestErrorMessage = error ? getErrorMessage(error) : undefined;

  function send(input: Input, onSuccess?: () => void) {
    if (!isBlocked && !isPending) {
      mutate(input, { onSuccess });
    }
  }

  function clearError() {
    if (error) {
      reset();
    }
  }

  const errorMessage = isBlocked ? t("blockedOffline") : requestErrorMessage;
  return { send, clearError, isPending, isBlocked, errorMessage };
}

export function useRequestLink() {
  const { requestApi } = useServices();
  return useSignInRequest((email: string) => requestApi("requestLink", { body: { email } }));
}

export function useVerifyCode() {
  const { requestApi } = useServices();
  return useSignInRequest(async (credentials: Credentials) => {
    const session = await requestApi("verifyCode", { body: credentials });
    useSessionStore.setState({ session, syncedSettings: null });
  });
}
