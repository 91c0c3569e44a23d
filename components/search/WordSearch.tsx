import { useTranslation } from "react-i18next";

import { SUGGESTION_MIN_LENGTH } from "../../contract/limits";
import { useRecentWords } from "../../hooks/useRecentWords";
import { useConnectionStore } from "../../stores/connection-store";
import { CachedMatches } from "./CachedMatches";
import { SearchIntro } from "./SearchIntro";
import { SuggestionResults } from "./SuggestionResults";
import { WordSection } from "../word-list/WordSection";

const VISIBLE_RECENT_WORD_COUNT = 10;

type WordSearchProps = {
  query: string;
  onSelectExample: (query: string) => void;
  onSearchByMeaning: () => void;
};

function RecentWords({ onSelectExample }: Pick<WordSearchProps, "onSelectExample">) {
  const { t } = useTranslation("search");
  const { words, clear } = useRecentWords();
  if (words.length === 0) {
    return <SearchIntro mode="word" onSelectExample={onSelectExample} />;
  }
  return (
    <WordSection
      title={t("word.recent")}
      action={{ label: t("word.clearRecent"), onPress: clear }}
      words={words.slice(0, VISIBLE_RECENT_WORD_COUNT)}
    />
  );
}

export function WordSearch({ query, onSelectExample, onSearchByMeaning }: WordSearchProps) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (query.length >= SUGGESTION_MIN_LENGTH) {
    return <SuggestionResults query={query} onSearchByMeaning={onSearchByMeaning} />;
  }
  if (isOffline) {
    return <CachedMatches query={query} />;
  }
  return <RecentWords onSelectExample={onSelectExample} />;
}
