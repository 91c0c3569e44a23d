import noop from "lodash/noop";
import { useTranslation } from "react-i18next";

import { showToast } from "../stores/toast-store";
import { useClearAccount } from "./useClearAccount";
import { useServices } from "./useServices";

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
