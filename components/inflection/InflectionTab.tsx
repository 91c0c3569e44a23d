import { useTranslation } from "react-i18next";

import type { FormNote } from "../../contract/word-summary";
import { useInflections } from "../../hooks/useInflections";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { Conjugation } from "./Conjugation";
import { ConjugationSkeleton } from "./ConjugationSkeleton";

export function InflectionTab({ wordId, formNote }: { wordId: string; formNote: FormNote | null }) {
  const { t } = useTranslation("morphology");
  const { data, error, refetch } = useInflections(wordId);
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ConjugationSkeleton />;
  }
  if (data.inflections.length === 0) {
    return <EmptyState icon="info" title={t("emptyTitle")} message={t("emptyMessage")} />;
  }
  return <Conjugation table={{ inflections: data.inflections, formNote }} />;
}
