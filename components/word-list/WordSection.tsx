import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { Suggestion } from "../../contract/search";
import type { WordSummary } from "../../contract/word-summary";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { FormNoteText } from "./FormNoteText";
import { WordRow } from "./WordRow";

type WordSectionProps = Partial<ComponentProps<typeof SectionHeader>> & {
  words: (WordSummary & Partial<Suggestion>)[];
};

/** A card of words, absent when empty. A word found through a form shows its note, not its gloss. */
export function WordSection({ title, action, words }: WordSectionProps) {
  const { t } = useTranslation("search");
  if (words.length === 0) {
    return null;
  }
  return (
    <>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      <RowGroup>
        {words.map((word) => (
          <WordRow
            key={word.id}
            word={word}
            badge={word.isExternal ? t("word.externalBadge") : undefined}
          >
            {word.formNote && <FormNoteText formNote={word.formNote} />}
          </WordRow>
        ))}
      </RowGroup>
    </>
  );
}
