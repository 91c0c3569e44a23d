import { useTranslation } from "react-i18next";

import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { ConfirmationSheet } from "../sheet/ConfirmationSheet";
import { AppText } from "../text/AppText";

export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation("definitionForm");
  const prompt = useDiscardPrompt(hasUnsavedChanges);
  if (!prompt) {
    return null;
  }
  return (
    <ConfirmationSheet
      title={t("discard.title")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={prompt.confirm}
      onCancel={prompt.cancel}
    >
      <AppText>{t("discard.message")}</AppText>
    </ConfirmationSheet>
  );
}
