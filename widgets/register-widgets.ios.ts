import { createWidget } from "expo-widgets";

import { COLORS } from "../constants/colors";
import { IosWidget } from "./ios/IosWidget";
import { WIDGET_KINDS, WIDGET_NAMES } from "./kinds";
import { WIDGET_METRICS } from "./metrics";
import type { WidgetGateway } from "./widget-gateway";

export function registerWidgets(): WidgetGateway {
  const widgets = {
    day: createWidget(WIDGET_NAMES.day, IosWidget),
    random: createWidget(WIDGET_NAMES.random, IosWidget),
  };
  return {
    async updateTimelines(timelines) {
      for (const kind of WIDGET_KINDS) {
        widgets[kind].updateTimeline(
          timelines[kind].map(({ startTime, content }) => ({
            date: new Date(startTime),
            props: { content, themes: COLORS, metrics: WIDGET_METRICS },
          })),
        );
      }
    },
  };
}
