import compact from "lodash/compact";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { OPEN_SOURCES } from "../../contract/sources";
import type { ExternalDefinition } from "../../contract/words";
import { openWord } from "../../services/navigation";
import { Footnote } from "../card/Footnote";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { PressableWords } from "../definition/PressableWords";
import { SourceLinks } from "../about/SourceLinks";
import { AppText } from "../text/AppText";

export function ExternalDefinitions({ definitions }: { definitions: ExternalDefinition[] }) {
  const { t } = useTranslation(["word", "grammar"]);
  return (
    <>
      <SectionHeader title={t("notFound.external")} />
      <RowGroup>
        {definitions.map(({ lemma, class: wordClass, text }, index) => (
          <View key={index} style={styles.definition}>
            <AppText variant="note" font="italic" color="muted">
              {compact([lemma, wordClass && t(`grammar:classes.${wordClass}`)]).join(" · ")}
            </AppText>
            <AppText isPortuguese>
              <PressableWords text={text} onPressWord={openWord} />
            </AppText>
          </View>
        ))}
        <SourceLinks source={OPEN_SOURCES.dicionarioAberto} variant="gloss" />
      </RowGroup>
      <Footnote text={t("notFound.externalHint")} />
    </>
  );
}

const styles = StyleSheet.create({
  definition: { paddingVertical: SPACING.medium },
});
