import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING, SPACING } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import { useContentWidth } from "../../hooks/useContentWidth";
import { openWord } from "../../services/navigation";
import { Touchable } from "../button/Touchable";
import { Badge } from "../card/Badge";
import { Card } from "../card/Card";
import { DefinitionContent } from "../definition/DefinitionContent";
import { AppText } from "../text/AppText";
import { Headword } from "../text/Headword";

type SubmissionCardProps = { definition: Definition; badges: ReactNode; children: ReactNode };

/** A definition outside its entry, headed by a link to its word. */
export function SubmissionCard({ definition, badges, children }: SubmissionCardProps) {
  const { t } = useTranslation("grammar");
  const availableWidth = useContentWidth() - 2 * CARD_PADDING;
  const { wordId } = definition;
  return (
    <Card role="article">
      <View style={styles.header}>
        <Touchable role="link" onPress={() => openWord(wordId)} style={styles.link}>
          <Headword variant="cardTitle" lemma={wordId} availableWidth={availableWidth} />
        </Touchable>
        <View style={styles.details}>
          <AppText variant="note" font="italic" color="muted" style={styles.wordClass}>
            {t(`classes.${definition.class}`)}
          </AppText>
          {badges}
          {definition.labels.map((label) => (
            <Badge key={label} label={t(`labels.${label}`)} />
          ))}
        </View>
      </View>
      <DefinitionContent
        definition={{ ...definition, labels: [], isSlang: false }}
        exampleForms={[wordId]}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.small,
  },
  // The margin cancels the padding, which only enlarges the target.
  link: { maxWidth: "100%", paddingVertical: SPACING.small, marginVertical: -SPACING.small },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingTop: SPACING.tiny,
  },
  wordClass: { flexGrow: 1 },
});
