import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, MIN_TOUCH_SIZE, SPACING } from "../../constants/layout";
import type { WordSummary } from "../../contract/word-summary";
import { describeClass } from "../../locales/describe-grammar";
import { Card } from "../card/Card";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";
import { WordHeading } from "./WordHeading";

function DefinitionSkeleton() {
  return (
    <Card>
      <View>
        <SkeletonLine variant="definition" width="96%" />
        <SkeletonLine variant="definition" width="58%" />
      </View>
      <SkeletonLine variant="example" width="82%" />
      <SkeletonLine variant="headword" width={108} />
    </Card>
  );
}

/** With a `summary`, the headword and its class appear where the loaded entry will show them. */
export function WordSkeleton({ summary }: { summary: WordSummary | undefined }) {
  const { t } = useTranslation(["morphology", "grammar"]);
  return (
    <View style={styles.page}>
      {summary ? (
        <WordHeading lemma={summary.lemma} subtitle={describeClass(t, summary)} />
      ) : (
        <View>
          <SkeletonLine variant="headword" width="55%" />
          <SkeletonLine variant="example" width="70%" />
        </View>
      )}
      <SkeletonGroup style={styles.sections}>
        <SkeletonLine variant="headword" width={140} />
        <View style={styles.tabs}>
          <SkeletonLine variant="body" width="26%" />
          <SkeletonLine variant="body" width="30%" />
          <SkeletonLine variant="body" width="26%" />
        </View>
        <DefinitionSkeleton />
        <DefinitionSkeleton />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", gap: SPACING.tiny, paddingHorizontal: SPACING.margin },
  sections: { gap: CARD_GAP },
  tabs: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.margin,
    minHeight: MIN_TOUCH_SIZE,
  },
});
