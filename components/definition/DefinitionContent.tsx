import union from "lodash/union";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import type { Label } from "../../contract/labels";
import { useColors } from "../../hooks/useColors";
import { Badge } from "../card/Badge";
import { AppText } from "../text/AppText";
import { HighlightedText } from "../text/HighlightedText";
import { findFormRanges } from "../text/text-ranges";
import { PressableWords } from "./PressableWords";

type DefinitionContentProps = {
  definition: Pick<Definition, "text" | "example" | "class" | "labels" | "isSlang"> &
    Partial<Pick<Definition, "exampleCredit">>;
  /** The forms of the headword to highlight in the example. */
  exampleForms: string[];
  hasClassBadge?: boolean;
  /** An accent-coloured badge that precedes the others. */
  statusBadge?: string;
  onPressWord?: (word: string) => void;
};

export function DefinitionContent({
  definition,
  exampleForms,
  hasClassBadge = false,
  statusBadge,
  onPressWord,
}: DefinitionContentProps) {
  const { t } = useTranslation("grammar");
  const colors = useColors();
  const { text, example, exampleCredit } = definition;
  const labels = union<Label>(definition.isSlang ? ["slang"] : [], definition.labels);
  const hasBadges = statusBadge !== undefined || hasClassBadge || labels.length > 0;
  return (
    <View style={styles.content}>
      {hasBadges && (
        <View style={styles.badges}>
          {statusBadge !== undefined && <Badge label={statusBadge} color="accent" />}
          {hasClassBadge && <Badge label={t(`classes.${definition.class}`)} color="ink" />}
          {labels.map((label) => (
            <Badge key={label} label={t(`labels.${label}`)} />
          ))}
        </View>
      )}
      <AppText isPortuguese variant="definition">
        {onPressWord ? <PressableWords text={text} onPressWord={onPressWord} /> : text}
      </AppText>
      {example ? (
        <View style={[styles.example, { borderColor: colors.hairline }]}>
          <HighlightedText
            variant="example"
            color="muted"
            text={example}
            ranges={findFormRanges(example, exampleForms)}
          />
          {exampleCredit ? (
            <AppText isPortuguese variant="note" color="muted">
              — {exampleCredit}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.small },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  example: { gap: 2, paddingLeft: 10, borderLeftWidth: 2 },
});
