import type { WidgetKind } from "./kinds";
import type { WidgetTimelines } from "./timeline";

export type WidgetGateway = {
  /** Passes the timelines to the system, which follows them while the app is closed. */
  updateTimelines: (timelines: WidgetTimelines) => Promise<void>;
  /** Android only. Opens the launcher's prompt to add a widget; resolves to false if it has none. */
  requestPin?: (kind: WidgetKind) => Promise<boolean>;
};
