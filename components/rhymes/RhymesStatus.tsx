import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { RhymeResult } from "../../contract/words";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { WordListSkeleton } from "../word-list/WordListSkeleton";

const SKELETON_ROW_COUNT = 6;

/** The loading, error or empty state of `query`. Renders nothing when there are rhymes. */
export function RhymesStatus({ query }: { query: UseQueryResult<RhymeResult> }) {
  const { t } = useTranslation("word", { keyPrefix: "rhymes" });
  const { data, error, refetch } = query;
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <WordListSkeleton rowCount={SKELETON_ROW_COUNT} />
    );
  }
  if (data.ending === null) {
    return <EmptyState icon="rhyme" title={t("unknownTitle")} message={t("unknownMessage")} />;
  }
  if (data.words.length === 0) {
    return <EmptyState icon="rhyme" title={t("emptyTitle")} message={t("emptyMessage")} />;
  }
  return null;
}
