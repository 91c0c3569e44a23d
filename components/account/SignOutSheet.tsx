import { useTranslation } from "react-i18next";

import { useSignOut } from "../../hooks/useSignOut";
import { getUnsentFavouriteCount, useFavouritesStore } from "../../stores/favourites-store";
import { ConfirmationSheet } from "../sheet/ConfirmationSheet";
import { AppText } from "../text/AppText";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("account");
  const signOut = useSignOut();
  const unsentCount = useFavouritesStore(getUnsentFavouriteCount);
  return (
    <ConfirmationSheet
      title={t("signOut.title")}
      confirmLabel={t(unsentCount > 0 ? "signOut.confirmWithUnsent" : "signOut.confirm")}
      onConfirm={signOut}
      onCancel={onClose}
    >
      {unsentCount > 0 ? (
        <AppText color="negative">{t("signOut.unsentFavourites", { count: unsentCount })}</AppText>
      ) : (
        <AppText>{t("signOut.message")}</AppText>
      )}
    </ConfirmationSheet>
  );
}
