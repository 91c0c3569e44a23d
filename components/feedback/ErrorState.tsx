import { useTranslation } from "react-i18next";

import { getErrorMessage, NetworkError } from "../../services/api-errors";
import { Button } from "../button/Button";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error instanceof NetworkError ? "offline" : "error"}
      title={t("loadFailed")}
      message={getErrorMessage(error)}
    >
      <Button variant="onPage" label={t("retry")} onPress={() => onRetry()} />
    </EmptyState>
  );
}
