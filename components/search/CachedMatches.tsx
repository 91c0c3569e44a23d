import { useTranslation } from "react-i18next";

import { useCachedWords } from "../../hooks/useCachedWords";
import { searchCachedWords } from "../../services/offline-search";
import { EmptyState } from "../feedback/EmptyState";
import { WordSection } from "../word-list/WordSection";

export function CachedMatches({ query }: { query: string }) {
  const { t } = useTranslation("search");
  const words = searchCachedWords(useCachedWords(), query);
  if (words.length === 0) {
    return <EmptyState icon="offline" message={t("word.noCachedWords")} />;
  }
  return <WordSection title={t("word.cached")} words={words} />;
}
