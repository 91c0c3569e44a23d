import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { SEARCH_LENGTH } from "../../contract/limits";
import { isValidNewLemma } from "../../contract/new-lemma";
import type { WordNotFound } from "../../contract/words";
import { SectionHeader } from "../card/SectionHeader";
import { Card } from "../card/Card";
import { AddDefinitionButton } from "../definition/AddDefinitionButton";
import { DefinitionCard } from "../definition/DefinitionCard";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { AppText } from "../text/AppText";
import { WordSection } from "../word-list/WordSection";
import { ExternalDefinitions } from "./ExternalDefinitions";
import { WordHeading } from "./WordHeading";

export function MissingWord({ wordId, details }: { wordId: string; details: WordNotFound }) {
  const { t } = useTranslation("word", { keyPrefix: "notFound" });
  const { external, pendingDefinitions, suggestions } = details;
  return (
    <ScreenScrollView>
      <WordHeading lemma={wordId} />
      <Card>
        <AppText role="heading" aria-level={2} variant="rowTitle">
          {t("title")}
        </AppText>
        {isValidNewLemma(wordId) ? (
          <>
            <AppText color="muted" style={styles.message}>
              {t("message")}
            </AppText>
            <AddDefinitionButton wordId={wordId} />
          </>
        ) : (
          <AppText color="muted">{t("invalidLemma", SEARCH_LENGTH)}</AppText>
        )}
      </Card>
      {pendingDefinitions.length > 0 && <SectionHeader title={t("proposals")} />}
      {pendingDefinitions.map((definition) => (
        <DefinitionCard
          key={definition.id}
          hasClassBadge
          definition={definition}
          exampleForms={[wordId]}
        />
      ))}
      {external.length > 0 && <ExternalDefinitions definitions={external} />}
      <WordSection title={t("nearWords")} words={suggestions} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.tiny, marginBottom: SPACING.small },
});
