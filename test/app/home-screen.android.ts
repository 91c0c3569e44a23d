// Stands in for the launcher and for the native module of react-native-android-widget.
import { AppRegistry, NativeModules } from "react-native";

export const widgetModule = {
  drawWidgetById: jest.fn(),
  getWidgetInfo: jest.fn(),
  requestPinWidget: jest.fn(),
};
NativeModules.AndroidWidget = widgetModule;

let runHeadlessTask: (data: object) => Promise<void>;

beforeEach(() => {
  widgetModule.drawWidgetById.mockClear();
  widgetModule.getWidgetInfo.mockResolvedValue([]);
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((_key, getTask) => {
    runHeadlessTask = getTask();
  });
});

function collectTexts(node: any): string[] {
  return node.type === "TextWidget" ? [node.props.text] : node.children.flatMap(collectTexts);
}

export function getLastDrawnWidget(theme = "light") {
  const tree = widgetModule.drawWidgetById.mock.lastCall[0][theme];
  return {
    texts: collectTexts(tree),
    url: tree.props.clickAction === "OPEN_URI" ? tree.props.clickActionData.uri : undefined,
    accessibilityLabel: tree.props.accessibilityLabel,
    backgroundColor: tree.props.backgroundColor,
  };
}

/** Runs the headless task as the system does, and returns what the widget shows. */
export async function renderWidget(name: string, { size = "medium", theme = "light" } = {}) {
  await runHeadlessTask({
    widgetAction: "WIDGET_UPDATE",
    widgetName: name,
    widgetId: 1,
    width: size === "medium" ? 320 : 150,
    height: 180,
  });
  return getLastDrawnWidget(theme);
}
