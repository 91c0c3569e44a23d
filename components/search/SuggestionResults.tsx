import { memo } from "react";
import partition from "lodash/partition";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Suggestion } from "../../contract/search";
import { useSuggestionPrefetch, useSuggestions } from "../../hooks/useWordSearch";
import { openWord } from "../../services/navigation";
import { useConnectionStore } from "../../stores/connection-store";
import { TextButton } from "../button/TextButton";
import { ErrorState } from "../feedback/ErrorState";
import { StaleContent } from "../feedback/StaleContent";
import { WordListSkeleton } from "../word-list/WordListSkeleton";
import { WordSection } from "../word-list/WordSection";
import { CachedMatches } from "./CachedMatches";
import { NoSuggestions } from "./NoSuggestions";

const SKELETON_ROW_COUNT = 4;

// Memoized because its parent renders three times per keystroke.
const SuggestionList = memo(function SuggestionList({
  query,
  words,
}: {
  query: string;
  words: Suggestion[];
}) {
  const { t } = useTranslation("search");
  const [corrections, matches] = partition(words, ({ match }) => match === "correction");
  const isQueryKnown = words.some(({ match }) => match === "exact" || match === "form");
  return (
    <>
      <WordSection words={matches} />
      <WordSection title={t("word.corrections")} words={corrections} />
      {!isQueryKnown && (
        <TextButton
          variant="gloss"
          label={t("word.openQuery", { query })}
          onPress={() => openWord(query)}
          style={styles.openQuery}
        />
      )}
    </>
  );
});

type SuggestionResultsProps = { query: string; onSearchByMeaning: () => void };

export function SuggestionResults({ query, onSearchByMeaning }: SuggestionResultsProps) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const { data, error, isPlaceholderData, refetch } = useSuggestions(query);
  useSuggestionPrefetch(data?.words[0]?.id);
  if (isOffline) {
    return <CachedMatches query={query} />;
  }
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <WordListSkeleton rowCount={SKELETON_ROW_COUNT} />
    );
  }
  if (data.words.length === 0) {
    return <NoSuggestions query={query} onSearchByMeaning={onSearchByMeaning} />;
  }
  return (
    <StaleContent isStale={isPlaceholderData}>
      <SuggestionList query={data.query} words={data.words} />
    </StaleContent>
  );
}

const styles = StyleSheet.create({
  openQuery: { alignSelf: "center", maxWidth: "100%" },
});
