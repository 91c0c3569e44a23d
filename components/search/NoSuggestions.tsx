import { useTranslation } from "react-i18next";

import { SEARCH_LENGTH } from "../../contract/limits";
import { isValidNewLemma } from "../../contract/new-lemma";
import { cleanLemma } from "../../contract/text";
import { TextButton } from "../button/TextButton";
import { AddDefinitionButton } from "../definition/AddDefinitionButton";
import { EmptyState } from "../feedback/EmptyState";

type NoSuggestionsProps = { query: string; onSearchByMeaning: () => void };

export function NoSuggestions({ query, onSearchByMeaning }: NoSuggestionsProps) {
  const { t } = useTranslation(["search", "word"]);
  const lemma = cleanLemma(query);
  const canPropose = isValidNewLemma(lemma);
  const message = canPropose
    ? t("word.noResultsMessage")
    : t("word:notFound.invalidLemma", SEARCH_LENGTH);
  return (
    <EmptyState icon="search" title={t("word.noResultsTitle")} message={message}>
      {canPropose && <AddDefinitionButton wordId={lemma} />}
      <TextButton label={t("word.searchByMeaning")} onPress={onSearchByMeaning} />
    </EmptyState>
  );
}
