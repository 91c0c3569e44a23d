import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

const INDICATOR_WIDTH = 92;

function RemoveIndicator() {
  const { t } = useTranslation("favourites");
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.indicator, { backgroundColor: colors.negative }]}>
      <Icon name="delete" color="onAccent" />
      <AppText variant="note" color="onAccent" maxFontSizeMultiplier={1.4}>
        {t("remove")}
      </AppText>
    </View>
  );
}

type SwipeToRemoveProps = { onRemove: () => void; children: (isSwiping: boolean) => ReactNode };

/** Spans the screen's width and pads `children` by the page margins, so a row slides off the edge. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const [isSwiping, setIsSwiping] = useState(false);
  const [removalCount, setRemovalCount] = useState(0);

  function completeRemoval() {
    setIsSwiping(false);
    setRemovalCount(removalCount + 1);
    onRemove();
  }

  return (
    <Swipeable
      // The list recycles this component for another row, which must start closed.
      key={removalCount}
      rightThreshold={INDICATOR_WIDTH}
      renderRightActions={() => <RemoveIndicator />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={completeRemoval}
      childrenContainerStyle={styles.content}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin },
  indicator: {
    width: INDICATOR_WIDTH,
    // The row's own page margin already separates it from the indicator.
    marginLeft: SPACING.small - SPACING.margin,
    marginRight: SPACING.margin,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADIUS.card,
  },
});
