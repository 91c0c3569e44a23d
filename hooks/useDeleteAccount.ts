import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { RouteInput } from "../contract/routes";
import { reportExpiredSession } from "../stores/member-actions";
import { showToast } from "../stores/toast-store";
import { useClearAccount } from "./useClearAccount";
import { useInvalidateDefinitions } from "./useInvalidateDefinitions";
import { useServices } from "./useServices";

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
