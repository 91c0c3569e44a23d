import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { cleanText } from "../../contract/text";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import type { DefinitionFormValues } from "../../services/definition-form";
import { Card } from "../card/Card";
import { SectionHeader } from "../card/SectionHeader";
import { DefinitionContent } from "../definition/DefinitionContent";
import { AppText } from "../text/AppText";

export function DefinitionPreview({
  lemma,
  values,
}: {
  lemma: string;
  values: DefinitionFormValues;
}) {
  const { t } = useTranslation("definitionForm");
  const user = useCurrentUser();
  const definition = {
    text: cleanText(values.text) || t("preview.placeholder"),
    example: cleanText(values.example),
    class: values.class ?? "substantivo",
    isSlang: values.isSlang,
    labels: [],
  };
  return (
    <View style={styles.section}>
      <SectionHeader title={t("preview.title")} />
      <Card role="group" aria-label={t("preview.title")}>
        <DefinitionContent
          definition={definition}
          exampleForms={[lemma]}
          hasClassBadge={values.class !== undefined}
        />
        {user && (
          <AppText variant="note" color="muted" style={styles.author}>
            {user.displayName}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
  author: { textAlign: "right" },
});
