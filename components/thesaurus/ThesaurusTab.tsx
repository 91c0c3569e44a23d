import without from "lodash/without";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { ThesaurusWord, WordEntry } from "../../contract/words";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { EmptyState } from "../feedback/EmptyState";
import { AppText } from "../text/AppText";
import { WordRow } from "../word-list/WordRow";
import { groupThesaurusWords } from "./group-thesaurus-words";

function ThesaurusRow({ word }: { word: ThesaurusWord }) {
  const { t } = useTranslation("grammar");
  // The row's badge already marks a slang word.
  const labels = word.isSlang ? without(word.labels, "slang") : word.labels;
  return (
    <WordRow word={word}>
      <AppText variant="gloss" color="muted" numberOfLines={2}>
        {labels.length > 0 && (
          <AppText variant="gloss" font="italic" color="accent">
            {`${labels.map((label) => t(`labels.${label}`)).join(", ")} · `}
          </AppText>
        )}
        {word.gloss}
      </AppText>
    </WordRow>
  );
}

function ThesaurusRows({ words }: { words: ThesaurusWord[] }) {
  return (
    <RowGroup>
      {words.map((word) => (
        <ThesaurusRow key={word.id} word={word} />
      ))}
    </RowGroup>
  );
}

function SenseHeader({ text }: { text: string }) {
  const { t } = useTranslation("word");
  return (
    <View style={styles.senseHeader}>
      <AppText variant="section" color="muted">
        {t("thesaurus.sense")}
      </AppText>
      <AppText isPortuguese role="heading" aria-level={2} variant="example" numberOfLines={3}>
        {text}
      </AppText>
    </View>
  );
}

type ThesaurusTabProps = {
  entry: WordEntry;
  relation: "synonyms" | "antonyms";
  onOpenRelated: () => void;
};

export function ThesaurusTab({ entry, relation, onOpenRelated }: ThesaurusTabProps) {
  const { t } = useTranslation(["word", "grammar"]);
  if (entry[relation].length === 0) {
    return (
      <EmptyState
        icon="thesaurus"
        title={t(`thesaurus.${relation}.emptyTitle`)}
        message={t(`thesaurus.${relation}.emptyMessage`)}
      >
        {entry.related.length > 0 && (
          <Button label={t("thesaurus.openRelated")} onPress={onOpenRelated} />
        )}
      </EmptyState>
    );
  }
  const { senseGroups, classGroups } = groupThesaurusWords(entry[relation], entry.definitions);
  const classTitlePrefix = senseGroups.length > 0 ? `${t("thesaurus.otherSenses")} · ` : "";
  return (
    <>
      {senseGroups.map(({ definition, words }) => (
        <Fragment key={definition.id}>
          <SenseHeader text={definition.text} />
          <ThesaurusRows words={words} />
        </Fragment>
      ))}
      {classGroups.map(({ wordClass, words }) => (
        <Fragment key={wordClass}>
          <SectionHeader title={classTitlePrefix + t(`grammar:classes.${wordClass}`)} />
          <ThesaurusRows words={words} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  senseHeader: { gap: 2, paddingTop: SPACING.small, paddingHorizontal: SPACING.tiny },
});
