import { useTranslation } from "react-i18next";

import { usePendingDefinition } from "../../hooks/usePendingDefinition";
import { SubmissionSkeleton } from "../contributions/SubmissionSkeleton";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { ScreenHeader } from "../screen/ScreenHeader";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { DefinitionForm } from "./DefinitionForm";

export function DefinitionEditor({
  wordId,
  definitionId,
}: {
  wordId: string;
  definitionId: string;
}) {
  const { t } = useTranslation("definitionForm");
  const query = usePendingDefinition(wordId, definitionId);
  if (query.data) {
    return <DefinitionForm wordId={wordId} definition={query.data} />;
  }
  return (
    <>
      <ScreenHeader hasBackButton title={t("edit.title")} />
      <ScreenScrollView>
        {query.isPending && <SubmissionSkeleton cardCount={1} />}
        {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
        {query.isSuccess && <EmptyState icon="edit" message={t("notEditable")} />}
      </ScreenScrollView>
    </>
  );
}
