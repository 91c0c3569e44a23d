import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "../../constants/layout";
import { COLLAPSED_CHIP_COUNT } from "../../contract/limits";
import type { RelatedWord } from "../../contract/words";
import { TextButton } from "../button/TextButton";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { RelatedChip } from "./RelatedChip";

export function RelatedGroup({ title, words }: { title: string; words: RelatedWord[] }) {
  const { t } = useTranslation("word", { keyPrefix: "related" });
  const [isExpanded, setIsExpanded] = useState(false);
  const overflowCount = words.length - COLLAPSED_CHIP_COUNT;
  const visibleWords = isExpanded ? words : words.slice(0, COLLAPSED_CHIP_COUNT);
  const toggleLabel = isExpanded ? t("showFewer") : t("showMore", { count: overflowCount });
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="section" color="muted" style={styles.title}>
          {title}
        </AppText>
        {overflowCount > 0 && (
          <TextButton
            variant="gloss"
            label={toggleLabel}
            aria-label={`${title}: ${toggleLabel}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <View style={styles.chips}>
        {visibleWords.map((word) => (
          <RelatedChip key={word.id} word={word} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.medium },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.tiny,
  },
  title: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.small },
});
