import type { WidgetGateway } from "../widgets/widget-gateway";
import type { ApiClient } from "./api-client";
import type { PushGateway } from "./push/push-gateway";

/** The dependencies that an entry point passes to the root component. */
export type Services = {
  apiClient: ApiClient;
  /** Origin of the web app, used in shared links. */
  webUrl: string;
  /** Null where reminders cannot be scheduled. */
  pushGateway: PushGateway | null;
  /** Null where there is no home screen to put widgets on. */
  widgetGateway: WidgetGateway | null;
};
