import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import type { WordEntry } from "../../contract/words";
import { Card } from "../card/Card";
import { SectionHeader } from "../card/SectionHeader";
import { AppText } from "../text/AppText";
import { AddDefinitionButton } from "./AddDefinitionButton";
import { DefinitionList } from "./DefinitionList";
import { SentenceList } from "./SentenceList";
import { SourceList } from "./SourceList";

function EntryDetails({ entry }: { entry: WordEntry }) {
  const { t } = useTranslation("word");
  return (
    <>
      <AddDefinitionButton wordId={entry.id} />
      {entry.sentences.length > 0 && (
        <SentenceList sentences={entry.sentences} exampleForms={entry.exampleForms} />
      )}
      {entry.etymology !== null && (
        <>
          <SectionHeader title={t("etymology")} />
          <Card>
            <AppText isPortuguese>{entry.etymology}</AppText>
          </Card>
        </>
      )}
      <SourceList entry={entry} />
    </>
  );
}

export function DefinitionsTab({ entry }: { entry: WordEntry }) {
  // The first render delays the screen transition, so it mounts only the top cards.
  const isFirstRender = useDeferredValue(false, true);
  return (
    <>
      <DefinitionList entry={entry} isFirstRender={isFirstRender} />
      {!isFirstRender && <EntryDetails entry={entry} />}
    </>
  );
}
