import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../button/Button";
import { Sheet } from "./Sheet";

type ConfirmationSheetProps = {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      {children}
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button
        variant="onCard"
        label={cancelLabel ?? t("cancel")}
        disabled={isBusy}
        onPress={onCancel}
      />
    </Sheet>
  );
}
