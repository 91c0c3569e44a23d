import { useMutation, useQueryClient } from "@tanstack/react-query";
import noop from "lodash/noop";
import { useTranslation } from "react-i18next";

import type { RouteInput } from "../contract/routes";
import { clearAccountData } from "../stores/account-data";
import { reportExpiredSession } from "../stores/member-actions";
import { showToast } from "../stores/toast-store";
import { useCurrentUserId } from "./useCurrentUser";
import { useInvalidateDefinitions } from "./useInvalidateDefinitions";
import { useServices } from "./useServices";

/** Returns a function that removes the session and the member's data from memory and storage. */
function useClearAccount() {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  return async () => {
    await clearAccountData();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(userId) });
    // Finished mutations keep their inputs, such as the e-mail address.
    queryClient.getMutationCache().clear();
  };
}

export function useSignOut() {
  const { t } = useTranslation("account");
  const { requestApi } = useServices();
  const clearAccount = useClearAccount();
  return () => {
    // Not awaited, so that signing out works offline. A token that is not revoked expires unused.
    requestApi("signOut", {}).catch(noop);
    void clearAccount();
    showToast(t("signOut.done"));
  };
}

export function useDeleteAccount() {
  const { t } = useTranslation("account");
  const { requestApi } = useServices();
  const clearAccount = useClearAccount();
  const invalidateDefinitions = useInvalidateDefinitions();
  return useMutation({
    mutationFn: (querystring: RouteInput<"deleteAccount">["querystring"]) =>
      requestApi("deleteAccount", { querystring }),
    onSuccess: async () => {
      await clearAccount();
      showToast(t("deletion.done"));
      void invalidateDefinitions();
    },
    // No retry after sign-in, which could be to a different account.
    onError: reportExpiredSession,
  });
}
