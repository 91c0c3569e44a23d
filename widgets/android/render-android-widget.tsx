import { PixelRatio } from "react-native";
import type { WidgetInfo, WidgetRepresentation } from "react-native-android-widget";

import { WIDGET_NAMES } from "../kinds";
import { getCurrentContent, type WidgetTimelines } from "../timeline";
import { AndroidWidget } from "./AndroidWidget";

/** Android has no timeline API: each redraw picks its entry by the clock. */
export function renderAndroidWidget(
  timelines: WidgetTimelines,
  { widgetName, width, height }: WidgetInfo,
): WidgetRepresentation {
  const timeline = widgetName === WIDGET_NAMES.day ? timelines.day : timelines.random;
  const content = getCurrentContent(timeline, new Date());
  const frame = { width, height, fontScale: PixelRatio.getFontScale() };
  return {
    light: <AndroidWidget content={content} frame={frame} theme="light" />,
    dark: <AndroidWidget content={content} frame={frame} theme="dark" />,
  };
}
