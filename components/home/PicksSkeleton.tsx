import { StyleSheet, View } from "react-native";

import { CARD_GAP, CARD_PADDING } from "../../constants/layout";
import { Card } from "../card/Card";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";
import { useSecondaryCardLayout } from "./useSecondaryCardLayout";

function SecondaryPicksSkeleton() {
  const { isStacked, cardWidth } = useSecondaryCardLayout([]);
  const card = (
    <Card style={[styles.card, { width: cardWidth }]}>
      <SkeletonLine variant="section" width={90} />
      <SkeletonLine variant="cardTitle" width={110} />
      <SkeletonLine variant="note" width="100%" />
      {!isStacked && <SkeletonLine variant="note" width="90%" />}
      <SkeletonLine variant="note" width="50%" />
    </Card>
  );
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {card}
      {card}
    </View>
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
        <SkeletonLine variant="definition" width="90%" />
        <SkeletonLine variant="definition" width="50%" />
      </Card>
      <SecondaryPicksSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: CARD_GAP },
  card: { gap: 0, paddingTop: CARD_PADDING },
  tiles: { flexDirection: "row", gap: 5, paddingVertical: 5 },
  row: { flexDirection: "row" },
});
