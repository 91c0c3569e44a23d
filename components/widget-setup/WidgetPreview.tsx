import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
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

type WidgetPreviewProps = { content: WidgetContent; size: "small" | "medium"; isLoading: boolean };

export function WidgetPreview({ content, size, isLoading }: WidgetPreviewProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const mediumWidth = useContentWidth() - 2 * SPACING.margin;
  const width = size === "medium" ? mediumWidth : WIDGET_HEIGHT;
  const widgetStyle = [styles.widget, { width, backgroundColor: colors.card }];

  function renderWidget() {
    const { word, accessibilityLabel } = content;
    if (isLoading) {
      return (
        <SkeletonGroup style={widgetStyle}>
          <SkeletonLine variant="section" width="40%" />
          <SkeletonLine variant="screenTitle" width="60%" />
          <SkeletonLine variant="gloss" width="100%" />
          <SkeletonLine variant="gloss" width="70%" />
        </SkeletonGroup>
      );
    }
    const children = (
      <WidgetPreviewContent content={content} frame={{ width, height: WIDGET_HEIGHT, fontScale }} />
    );
    if (!word) {
      return <View style={widgetStyle}>{children}</View>;
    }
    return (
      <Touchable
        role="link"
        aria-label={accessibilityLabel}
        onPress={() => openWord(word.id)}
        style={widgetStyle}
      >
        {children}
      </Touchable>
    );
  }

  return (
    <View style={[styles.wallpaper, { backgroundColor: colors.wallpaper }]}>{renderWidget()}</View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: "center", padding: SPACING.margin, borderRadius: RADIUS.card },
  widget: {
    justifyContent: "flex-start",
    height: WIDGET_HEIGHT,
    padding: WIDGET_METRICS.padding,
    borderRadius: WIDGET_METRICS.cornerRadius,
    overflow: "hidden",
  },
});
