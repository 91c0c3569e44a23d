import { Redirect } from "expo-router";

import { isValidNewLemma } from "../../contract/new-lemma";
import { useWord } from "../../hooks/useWord";
import { isWordNotFoundError } from "../../services/api-errors";
import { DefinitionForm } from "./DefinitionForm";

/** A link to a word that cannot be proposed leads to that word's screen, which states the rule. */
export function DefinitionCreator({ wordId }: { wordId: string }) {
  const { error } = useWord(wordId);
  if (isWordNotFoundError(error) && !isValidNewLemma(wordId)) {
    return <Redirect href={{ pathname: "/word/[id]", params: { id: wordId } }} />;
  }
  return <DefinitionForm wordId={wordId} />;
}
