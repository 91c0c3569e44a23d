import { StyleSheet, View } from "react-native";

import { CARD_GAP, MIN_TOUCH_SIZE, RADIUS } from "../../constants/layout";
import { Card } from "../card/Card";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";

function TenseSkeleton() {
  return (
    <Card>
      <SkeletonLine variant="section" width="35%" />
      <SkeletonLine variant="body" width="85%" />
      <SkeletonLine variant="body" width="80%" />
      <SkeletonLine variant="body" width="85%" />
    </Card>
  );
}

export function ConjugationSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Card>
        <View>
          <SkeletonLine variant="section" width="100%" />
          <SkeletonLine variant="body" width="95%" />
        </View>
      </Card>
      <Card style={styles.moodControl} />
      <TenseSkeleton />
      <TenseSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: CARD_GAP },
  moodControl: { height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
