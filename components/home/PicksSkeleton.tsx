import { StyleSheet, View } from "react-native";

import { CARD_GAP, CARD_PADDING } from "../../constants/layout";
import { Card } from "../card/Card";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";

function SecondaryCardSkeleton() {
  return (
    <Card style={[styles.card, styles.column]}>
      <SkeletonLine variant="section" width="70%" />
      <SkeletonLine variant="cardTitle" width="80%" />
      <SkeletonLine variant="note" width="100%" />
      <SkeletonLine variant="note" width="90%" />
      <SkeletonLine variant="note" width="50%" />
    </Card>
  );
}

export function PicksSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Card style={styles.card}>
        <SkeletonLine variant="section" width="36%" />
        <SkeletonLine variant="headword" width="56%" />
        <View style={styles.tiles}>
          <SkeletonLine variant="headword" width={44} />
          <SkeletonLine variant="headword" width={44} />
          <SkeletonLine variant="headword" width={44} />
        </View>
        <SkeletonLine variant="definition" width="96%" />
        <SkeletonLine variant="definition" width="70%" />
      </Card>
      <View style={styles.row}>
        <SecondaryCardSkeleton />
        <SecondaryCardSkeleton />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: CARD_GAP },
  card: { gap: 0, paddingTop: CARD_PADDING },
  tiles: { flexDirection: "row", gap: 5, paddingVertical: 5 },
  row: { flexDirection: "row", gap: CARD_GAP },
  column: { flex: 1 },
});
