import type { WordTab } from "../../constants/word-tabs";
import type { FormNote } from "../../contract/word-summary";
import type { WordEntry } from "../../contract/words";
import { DefinitionsTab } from "../definition/DefinitionsTab";
import { InflectionTab } from "../inflection/InflectionTab";
import { RelatedTab } from "../related/RelatedTab";
import { ThesaurusTab } from "../thesaurus/ThesaurusTab";
import { FormNotes } from "./FormNotes";

type WordTabContentProps = {
  entry: WordEntry;
  formNote: FormNote | null;
  tab: Exclude<WordTab, "rhymes">;
  onSelectTab: (tab: WordTab) => void;
};

export function WordTabContent({ entry, formNote, tab, onSelectTab }: WordTabContentProps) {
  switch (tab) {
    case "definitions":
      return (
        <>
          <FormNotes formNote={formNote} otherLemmas={entry.formOf} />
          <DefinitionsTab entry={entry} />
        </>
      );
    case "related":
      return <RelatedTab entry={entry} onOpenDefinitions={() => onSelectTab("definitions")} />;
    case "synonyms":
    case "antonyms":
      return (
        <ThesaurusTab entry={entry} relation={tab} onOpenRelated={() => onSelectTab("related")} />
      );
    case "inflection":
      return (
        <>
          <FormNotes formNote={formNote} otherLemmas={[]} />
          <InflectionTab wordId={entry.id} formNote={formNote} />
        </>
      );
  }
}
