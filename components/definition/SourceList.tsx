import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DICTIONARY_LICENCE, OPEN_SOURCES, type OpenSource } from "../../contract/sources";
import type { WordEntry } from "../../contract/words";
import { SourceLinks } from "../about/SourceLinks";
import { Footnote } from "../card/Footnote";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";

function listOpenSources({ lemma, definitions, etymology, sentences }: WordEntry): OpenSource[] {
  const { wikcionario, tatoeba } = OPEN_SOURCES;
  const sources: OpenSource[] = [];
  if (etymology !== null || definitions.some(({ source }) => source === "wikcionario")) {
    sources.push({ ...wikcionario, url: `${wikcionario.url}/wiki/${encodeURIComponent(lemma)}` });
  }
  if (sentences.length > 0) {
    sources.push(tatoeba);
  }
  return sources;
}

export function SourceList({ entry }: { entry: WordEntry }) {
  const { t } = useTranslation("word");
  const sources = listOpenSources(entry);
  return (
    <>
      <SectionHeader
        title={t("sources")}
        action={{ label: t("aboutSources"), onPress: () => router.navigate("/about/sources") }}
      />
      {sources.length > 0 && (
        <RowGroup>
          {sources.map((source) => (
            <SourceLinks key={source.title} source={source} variant="gloss" />
          ))}
        </RowGroup>
      )}
      <Footnote text={t("licence", { name: DICTIONARY_LICENCE.name })} />
    </>
  );
}
