import { useTranslation } from "react-i18next";

import type { Definition } from "../../contract/definitions";
import { useDeleteDefinition } from "../../hooks/useContributions";
import { getErrorMessage } from "../../services/api-errors";
import { FieldError } from "../field/FieldError";
import { ConfirmationSheet } from "../sheet/ConfirmationSheet";
import { AppText } from "../text/AppText";

type DeleteDefinitionSheetProps = { definition: Definition; onClose: () => void };

export function DeleteDefinitionSheet({ definition, onClose }: DeleteDefinitionSheetProps) {
  const { t } = useTranslation("contributions");
  const { mutate, isPending, error } = useDeleteDefinition(definition.id);
  return (
    <ConfirmationSheet
      title={t("deletion.title")}
      confirmLabel={t("deletion.confirm")}
      isBusy={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <AppText>{t("deletion.message", { lemma: definition.wordId })}</AppText>
      {error && <FieldError message={getErrorMessage(error)} />}
    </ConfirmationSheet>
  );
}
