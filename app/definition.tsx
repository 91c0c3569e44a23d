import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { DefinitionCreator } from "../components/definition-form/DefinitionCreator";
import { DefinitionEditor } from "../components/definition-form/DefinitionEditor";
import { Screen } from "../components/screen/Screen";
import { wordIdSchema } from "../contract/input";

export default function DefinitionRoute() {
  const { t } = useTranslation("definitionForm");
  const params = useLocalSearchParams<{ wordId?: string; definitionId?: string }>();
  const wordId = wordIdSchema.safeParse(params.wordId).data;
  if (wordId === undefined) {
    return <Redirect href="/search" />;
  }
  return (
    <Screen documentTitle={t(params.definitionId ? "edit.title" : "create.title")}>
      {params.definitionId ? (
        <DefinitionEditor wordId={wordId} definitionId={params.definitionId} />
      ) : (
        <DefinitionCreator wordId={wordId} />
      )}
    </Screen>
  );
}
