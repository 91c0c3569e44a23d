import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Sentence } from "../../contract/words";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { AppText } from "../text/AppText";
import { HighlightedText } from "../text/HighlightedText";
import { findFormRanges } from "../text/text-ranges";

type SentenceListProps = { sentences: Sentence[]; exampleForms: string[] };

export function SentenceList({ sentences, exampleForms }: SentenceListProps) {
  const { t } = useTranslation("word");
  return (
    <>
      <SectionHeader title={t("sentences")} />
      <RowGroup>
        {sentences.map(({ id, text, author }) => (
          <View key={id} style={styles.sentence}>
            <HighlightedText
              variant="example"
              text={text}
              ranges={findFormRanges(text, exampleForms)}
            />
            <AppText variant="note" color="muted">
              {t("sentenceCredit", { author })}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  sentence: { gap: 2, paddingVertical: SPACING.medium },
});
