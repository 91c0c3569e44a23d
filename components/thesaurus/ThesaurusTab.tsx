import union from "lodash/union";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Label } from "../../contract/labels";
import type { ThesaurusWord, WordEntry } from "../../contract/words";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { EmptyState } from "../feedback/EmptyState";
import { AppText } from "../text/AppText";
import { WordRow } from "../word-list/WordRow";
import { groupThesaurusWords } from "./group-thesaurus-words";

const MAX_BADGE_LABELS = 2;

function ThesaurusRows({ words }: { words: ThesaurusWord[] }) {
  const { t } = useTranslation("grammar");

  function describeRegister({ isSlang, labels }: ThesaurusWord): string | undefined {
    const names = union<Label>(isSlang ? ["slang"] : [], labels)
      .slice(0, MAX_BADGE_LABELS)
      .map((label) => t(`labels.${label}`));
    return names.length > 0 ? names.join(" · ") : undefined;
  }

  return (
    <RowGroup>
      {words.map((word) => (
        <WordRow key={word.id} word={word} badge={describeRegister(word)} />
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
