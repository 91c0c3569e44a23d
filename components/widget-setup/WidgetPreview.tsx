import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { useContentWidth } from "../../hooks/useContentWidth";
import { openWord } from "../../services/navigation";
import type { WidgetContent } from "../../widgets/content";
import { WIDGET_METRICS } from "../../widgets/metrics";
import { Touchable } from "../button/Touchable";
import { SkeletonGroup, SkeletonLine } from "../feedback/Skeleton";
import { WidgetPreviewContent } from "./WidgetPreviewContent";

/** The height of both sizes, and the width of the small one, on a 390-point iPhone. */
const WIDGET_HEIGHT = 158;

export type WidgetSize = "small" | "medium";

type WidgetPreviewProps = { content: WidgetContent; size: WidgetSize; isLoading: boolean };

export function WidgetPreview({ content, size, isLoading }: WidgetPreviewProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const mediumWidth = useContentWidth() - 2 * SPACING.margin;
  const width = size === "medium" ? mediumWidth : WIDGET_HEIGHT;
  const style = [styles.widget, { width, backgroundColor: colors.card }];

  if (isLoading) {
    return (
      <SkeletonGroup style={style}>
        <SkeletonLine variant="section" width="40%" />
        <View>
          <SkeletonLine variant="screenTitle" width="60%" />
          <SkeletonLine variant="gloss" width="100%" />
          <SkeletonLine variant="gloss" width="70%" />
        </View>
      </SkeletonGroup>
    );
  }

  const { word, accessibilityLabel } = content;
  const frame = { width, height: WIDGET_HEIGHT, fontScale };
  const children = <WidgetPreviewContent content={content} frame={frame} />;
  if (!word) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable
      role="link"
      aria-label={accessibilityLabel}
      onPress={() => openWord(word.id)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  widget: {
    justifyContent: "space-between",
    height: WIDGET_HEIGHT,
    padding: WIDGET_METRICS.padding,
    borderRadius: WIDGET_METRICS.cornerRadius,
  },
});
