import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DESCRIPTION_LENGTH } from "../../contract/limits";
import type { ReverseMatch } from "../../contract/search";
import { useReverseSearch, type ReverseFilters } from "../../hooks/useReverseSearch";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { StaleContent } from "../feedback/StaleContent";
import { HighlightedText } from "../text/HighlightedText";
import { WordListSkeleton } from "../word-list/WordListSkeleton";
import { WordRow } from "../word-list/WordRow";
import { ReverseFilterBar } from "./ReverseFilterBar";
import { SearchIntro } from "./SearchIntro";

const SKELETON_ROW_COUNT = 5;

// Memoized so that a keystroke does not render up to 50 rows.
const MatchList = memo(function MatchList({ words }: { words: ReverseMatch[] }) {
  return (
    <RowGroup>
      {words.map((word) => (
        <WordRow key={word.id} word={word}>
          <HighlightedText
            variant="gloss"
            color="muted"
            text={word.definition}
            ranges={word.highlights}
          />
        </WordRow>
      ))}
    </RowGroup>
  );
});

type ReverseResultsProps = {
  description: string;
  filters: ReverseFilters;
  onClearFilters: () => void;
};

function ReverseResults({ description, filters, onClearFilters }: ReverseResultsProps) {
  const { t } = useTranslation("search", { keyPrefix: "reverse" });
  const { data, error, isPlaceholderData, refetch } = useReverseSearch(description, filters);
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <WordListSkeleton rowCount={SKELETON_ROW_COUNT} />
    );
  }
  if (data.hasOnlyStopwords) {
    return <EmptyState icon="idea" title={t("stopwordsTitle")} message={t("stopwordsMessage")} />;
  }
  if (data.words.length > 0) {
    return (
      <StaleContent isStale={isPlaceholderData}>
        <MatchList words={data.words} />
      </StaleContent>
    );
  }
  const hasFilters = filters.class !== undefined || filters.initial !== undefined;
  return (
    <EmptyState
      icon="search"
      title={t("noResultsTitle")}
      message={t(hasFilters ? "noFilteredResultsMessage" : "noResultsMessage")}
    >
      {hasFilters && <Button variant="onPage" label={t("clearFilters")} onPress={onClearFilters} />}
    </EmptyState>
  );
}

function FilteredResults({ description }: { description: string }) {
  const [filters, setFilters] = useState<ReverseFilters>({});
  return (
    <>
      <ReverseFilterBar filters={filters} onChange={setFilters} />
      <ReverseResults
        description={description}
        filters={filters}
        onClearFilters={() => setFilters({})}
      />
    </>
  );
}

type ReverseSearchProps = { description: string; onSelectExample: (description: string) => void };

export function ReverseSearch({ description, onSelectExample }: ReverseSearchProps) {
  if (description.length < DESCRIPTION_LENGTH.min) {
    return <SearchIntro mode="reverse" onSelectExample={onSelectExample} />;
  }
  return <FilteredResults description={description} />;
}
