import type { WidgetGateway } from "./widget-gateway";

/** The browser variant: there is no home screen. */
export function registerWidgets(): WidgetGateway | null {
  return null;
}
