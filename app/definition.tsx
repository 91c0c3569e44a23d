import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { DefinitionEditor } from "../components/definition-form/DefinitionEditor";
import { DefinitionForm } from "../components/definition-form/DefinitionForm";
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
        <DefinitionForm wordId={wordId} />
      )}
    </Screen>
  );
}
