import { StyleSheet, View } from "react-native";

import type { WidgetContent } from "../../widgets/content";
import { computeWidgetLayout, LINE_HEIGHT_RATIO, type WidgetFrame } from "../../widgets/layout";
import { WIDGET_METRICS } from "../../widgets/metrics";
import { Icon } from "../icon/Icon";
import { AppText, type AppTextProps } from "../text/AppText";

const { iconSize, inlineGap, titleFontSize, titleLetterSpacing, classFontSize } = WIDGET_METRICS;

// The layout has already applied the system's font scale.
function UnscaledText({ fontSize, style, ...textProps }: AppTextProps & { fontSize: number }) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
    />
  );
}

type WidgetPreviewContentProps = { content: WidgetContent; frame: WidgetFrame };

export function WidgetPreviewContent({ content, frame }: WidgetPreviewContentProps) {
  const layout = computeWidgetLayout(content, frame);
  return (
    <>
      <View style={styles.header}>
        {layout.hasDice && <Icon name="dice" size={iconSize} color="accent" />}
        {layout.hasTitle && (
          <UnscaledText color="accent" fontSize={titleFontSize} style={styles.title}>
            {content.title}
          </UnscaledText>
        )}
      </View>
      <View style={styles.spacer} />
      {content.word && (
        <View style={styles.lemmaRow}>
          <UnscaledText
            isPortuguese
            font="semibold"
            fontSize={layout.lemma.fontSize}
            numberOfLines={layout.lemma.lineCount}
            style={styles.lemma}
          >
            {content.word.lemma}
          </UnscaledText>
          {layout.hasClass && (
            <UnscaledText font="italic" color="muted" fontSize={classFontSize}>
              {content.word.classAbbreviation}
            </UnscaledText>
          )}
        </View>
      )}
      <UnscaledText
        isPortuguese={content.word !== undefined}
        color="muted"
        fontSize={layout.body.fontSize}
        numberOfLines={layout.body.lineCount}
      >
        {content.body}
      </UnscaledText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: inlineGap, height: iconSize },
  title: { letterSpacing: titleLetterSpacing, textTransform: "uppercase" },
  spacer: { flex: 1 },
  lemmaRow: { flexDirection: "row", alignItems: "baseline", gap: inlineGap },
  lemma: { flexShrink: 1 },
});
