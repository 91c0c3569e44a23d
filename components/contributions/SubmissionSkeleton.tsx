import times from "lodash/times";
import { StyleSheet, View } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { Card } from "../card/Card";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";

export function SubmissionSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <SkeletonGroup style={styles.cards}>
      {times(cardCount, (index) => (
        <Card key={index}>
          <SkeletonLine variant="cardTitle" width="42%" />
          <View>
            <SkeletonLine variant="definition" width="96%" />
            <SkeletonLine variant="definition" width="64%" />
          </View>
          <SkeletonLine variant="note" width="50%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
});
