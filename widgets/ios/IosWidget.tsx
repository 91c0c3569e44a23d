import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

import type { COLORS } from "../../constants/colors";
import type { WidgetContent } from "../content";
import type { WIDGET_METRICS } from "../metrics";

/** WidgetKit renders its placeholder with no props. */
type IosWidgetProps = Partial<{
  content: WidgetContent;
  themes: typeof COLORS;
  metrics: typeof WIDGET_METRICS;
}>;

/**
 * Babel turns this function into a string that the widget extension evaluates. Only its arguments
 * and the exports of @expo/ui, under their own names, are in scope there.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  "widget";
  const { content, themes, metrics } = props;
  if (!content || !themes || !metrics) {
    return <Text modifiers={[containerBackground("clear", "widget")]}>Verbete</Text>;
  }

  const colors = environment.colorScheme === "dark" ? themes.dark : themes.light;
  const isMedium = environment.widgetFamily === "systemMedium";
  const { lemmaFontSize, bodyFontSize } = isMedium ? metrics.medium : metrics.small;
  // iOS 16, which reports no content margins, ignores containerBackground. On later versions a
  // plain background would hide the text on a tinted home screen.
  const isIos16 = !environment.widgetContentMargins;

  const rootModifiers = [
    padding({ all: metrics.padding }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "topLeading" }),
    isIos16 ? background(colors.card) : containerBackground(colors.card, "widget"),
    widgetURL(content.url),
    accessibilityElement("ignore"),
    accessibilityLabel(content.accessibilityLabel),
  ];
  const titleModifiers = [
    font({ family: "SourceSerif4-Regular", size: metrics.titleFontSize }),
    foregroundStyle(colors.accent),
    kerning(metrics.titleLetterSpacing),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];
  const lemmaModifiers = [
    font({ family: "SourceSerif4-SemiBold", size: lemmaFontSize }),
    foregroundStyle(colors.ink),
    // With a second line available, SwiftUI would split a long word instead of shrinking it.
    lineLimit(content.word?.lemma.includes(" ") && !isMedium ? 2 : 1),
    minimumScaleFactor(0.4),
  ];
  const classModifiers = [
    font({ family: "SourceSerif4-Italic", size: metrics.classFontSize }),
    foregroundStyle(colors.muted),
    layoutPriority(1),
  ];
  const bodyModifiers = [
    font({ family: "SourceSerif4-Regular", size: bodyFontSize }),
    foregroundStyle(colors.muted),
    // The body takes the height that the title and lemma leave, and the spacer takes the rest.
    layoutPriority(1),
  ];

  return (
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
      <HStack spacing={metrics.inlineGap} modifiers={[layoutPriority(2)]}>
        {content.kind === "random" && (
          <Image systemName="die.face.5" size={metrics.iconSize} color={colors.accent} />
        )}
        {(content.kind === "day" || isMedium) && (
          <Text modifiers={titleModifiers}>{content.title.toUpperCase()}</Text>
        )}
      </HStack>
      <Spacer minLength={0} />
      {content.word && (
        <HStack
          alignment="firstTextBaseline"
          spacing={metrics.inlineGap}
          modifiers={[layoutPriority(2)]}
        >
          <Text modifiers={lemmaModifiers}>{content.word.lemma}</Text>
          {isMedium && content.word.lemma.length <= metrics.maxLemmaLengthWithClass && (
            <Text modifiers={classModifiers}>{content.word.classAbbreviation}</Text>
          )}
        </HStack>
      )}
      <Text modifiers={bodyModifiers}>{content.body}</Text>
    </VStack>
  );
}
