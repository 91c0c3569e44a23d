import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAccount } from "../../hooks/useDeleteAccount";
import { getErrorMessage } from "../../services/api-errors";
import { Checkbox } from "../field/Checkbox";
import { FieldError } from "../field/FieldError";
import { ConfirmationSheet } from "../sheet/ConfirmationSheet";
import { AppText } from "../text/AppText";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("account");
  const [deletesPublished, setDeletesPublished] = useState(false);
  const { mutate, isPending, error } = useDeleteAccount();
  return (
    <ConfirmationSheet
      title={t("deletion.title")}
      confirmLabel={t("deletion.confirm")}
      isBusy={isPending}
      onConfirm={() => mutate({ publishedDefinitions: deletesPublished ? "delete" : "keep" })}
      onCancel={onClose}
    >
      <AppText>{t("deletion.message")}</AppText>
      <AppText accessibilityLiveRegion="polite">
        {t(deletesPublished ? "deletion.deletesPublished" : "deletion.keepsPublished")}
      </AppText>
      <Checkbox
        label={t("deletion.deletePublished")}
        isChecked={deletesPublished}
        onChange={setDeletesPublished}
      />
      {error && <FieldError message={getErrorMessage(error)} />}
    </ConfirmationSheet>
  );
}
