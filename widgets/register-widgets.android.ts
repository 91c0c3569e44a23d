import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { renderAndroidWidget } from "./android/render-android-widget";
import { loadTimelines, saveTimelines } from "./android/timeline-storage";
import { WIDGET_NAMES } from "./kinds";
import type { WidgetGateway } from "./widget-gateway";

export function registerWidgets(): WidgetGateway {
  // The system runs this headless task when a widget is added or resized, and every 30 minutes.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(await loadTimelines(), widgetInfo));
  });

  return {
    async updateTimelines(timelines) {
      await saveTimelines(timelines);
      for (const widgetName of Object.values(WIDGET_NAMES)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderAndroidWidget(timelines, widgetInfo),
        });
      }
    },
    requestPin: (kind) => requestPinWidget({ widgetName: WIDGET_NAMES[kind] }),
  };
}
