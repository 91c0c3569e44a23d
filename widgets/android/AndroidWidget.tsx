import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetProps,
} from "react-native-android-widget";

import { COLORS, type ColorName } from "../../constants/colors";
import { FONTS } from "../../constants/typography";
import type { WidgetContent } from "../content";
import { computeWidgetLayout, type WidgetFrame } from "../layout";
import { WIDGET_METRICS } from "../metrics";
import { createDiceSvg } from "./dice-svg";

type AndroidWidgetProps = {
  content: WidgetContent;
  frame: WidgetFrame;
  theme: keyof typeof COLORS;
};

// The layout has already applied the system's font scale.
function UnscaledText(props: TextWidgetProps) {
  return <TextWidget allowFontScaling={false} truncate="END" maxLines={1} {...props} />;
}

/** The library calls this as a plain function, so it cannot use hooks or fragments. */
export function AndroidWidget({ content, frame, theme }: AndroidWidgetProps) {
  const colors = COLORS[theme] as Record<ColorName, HexColor>;
  const { hasDice, hasTitle, hasClass, lemma, body } = computeWidgetLayout(content, frame);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{ ...styles.root, backgroundColor: colors.card }}
    >
      <FlexWidget style={styles.header}>
        {hasDice && <SvgWidget svg={createDiceSvg(colors.accent)} style={styles.dice} />}
        {hasTitle && (
          <UnscaledText
            text={content.title.toUpperCase()}
            style={{ ...styles.title, color: colors.accent }}
          />
        )}
      </FlexWidget>
      <FlexWidget style={styles.spacer} />
      {content.word && (
        <FlexWidget style={styles.row}>
          <UnscaledText
            text={content.word.lemma}
            maxLines={lemma.lineCount}
            style={{ fontFamily: FONTS.semibold, fontSize: lemma.fontSize, color: colors.ink }}
          />
          {hasClass && (
            <UnscaledText
              text={content.word.classAbbreviation}
              style={{ ...styles.wordClass, color: colors.muted }}
            />
          )}
        </FlexWidget>
      )}
      <UnscaledText
        text={content.body}
        maxLines={body.lineCount}
        style={{ fontFamily: FONTS.regular, fontSize: body.fontSize, color: colors.muted }}
      />
    </FlexWidget>
  );
}

const styles = {
  root: {
    width: "match_parent",
    height: "match_parent",
    padding: WIDGET_METRICS.padding,
    borderRadius: WIDGET_METRICS.cornerRadius,
  },
  header: { flexDirection: "row", alignItems: "center", flexGap: WIDGET_METRICS.inlineGap },
  spacer: { flex: 1 },
  // A horizontal LinearLayout aligns its texts on their baseline.
  row: { flexDirection: "row", flexGap: WIDGET_METRICS.inlineGap },
  dice: { width: WIDGET_METRICS.iconSize, height: WIDGET_METRICS.iconSize },
  title: {
    fontFamily: FONTS.regular,
    fontSize: WIDGET_METRICS.titleFontSize,
    letterSpacing: WIDGET_METRICS.titleLetterSpacing,
  },
  wordClass: { fontFamily: FONTS.italic, fontSize: WIDGET_METRICS.classFontSize },
} as const;
