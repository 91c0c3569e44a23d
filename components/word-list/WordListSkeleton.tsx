import { View } from "react-native";

import { RowGroup } from "../card/RowGroup";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";
import { WORD_ROW_PADDING } from "./WordRow";

export function WordListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={{ paddingVertical: WORD_ROW_PADDING }}>
            <SkeletonLine variant="rowTitle" width={index % 2 === 0 ? "38%" : "50%"} />
            <SkeletonLine variant="gloss" width={index % 2 === 0 ? "88%" : "72%"} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
