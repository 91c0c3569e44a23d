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
    <Card role="article" style={styles.card}>
      <View style={styles.header}>
        <Touchable role="link" onPress={() => openWord(wordId)} style={styles.link}>
          <View style={styles.title}>
            <Headword variant="cardTitle" lemma={wordId} availableWidth={availableWidth} />
            <AppText variant="note" font="italic" color="muted">
              {t(`classes.${definition.class}`)}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.badges}>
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
  card: { paddingTop: SPACING.small },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.small,
  },
  link: { flexGrow: 1, maxWidth: "100%" },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.small,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: 6 },
});
