// Stands in for WidgetKit: stores what the app writes and evaluates it in the extension's runtime.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";

const mockStoredWidgets = new Map<string, { layout: string; entries: any[] }>();

jest.mock("expo-widgets", () => ({
  createWidget(name: string, layout: string) {
    mockStoredWidgets.set(name, { layout, entries: mockStoredWidgets.get(name)?.entries ?? [] });
    return { updateTimeline: (entries: any[]) => mockStoredWidgets.set(name, { layout, entries }) };
  },
}));

const runtime = vm.createContext();

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "verbete-widget-runtime-"));
  const bundlePath = path.join(outputDirectory, "runtime.js");
  const buildScript = "node_modules/expo-widgets/scripts/build-bundle.mjs";
  execFileSync(process.execPath, [buildScript, process.cwd(), "--bundle-output", bundlePath], {
    env: { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: "production" },
    stdio: "pipe",
  });
  vm.runInContext(readFileSync(bundlePath, "utf8"), runtime);
  rmSync(outputDirectory, { recursive: true });
});

beforeEach(() => mockStoredWidgets.clear());

/** UserDefaults throws on a null, which a property list cannot hold. */
function serializeProps(props: object) {
  return JSON.stringify(props, (key, value) => {
    if (value === null || value === undefined) {
      throw new Error(`Widget prop "${key}" is ${value}`);
    }
    return value;
  });
}

function collectTexts(node: any): string[] {
  return node.type === "TextView"
    ? [node.props.text]
    : [node.props.children].flat().filter(Boolean).flatMap(collectTexts);
}

/** Returns what a widget shows at the current time. Without a timeline, that is the placeholder. */
export async function renderWidget(name: string, { size = "medium", theme = "light" } = {}) {
  const { layout, entries } = mockStoredWidgets.get(name)!;
  const props = entries.findLast(({ date }) => date <= new Date())?.props ?? {};
  const environment = {
    widgetFamily: size === "medium" ? "systemMedium" : "systemSmall",
    colorScheme: theme,
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
  };
  const tree = vm.runInContext(
    `__expoWidgetLayout = (${layout});
    __expoWidgetRender(${serializeProps(props)}, ${JSON.stringify(environment)})`,
    runtime,
  );
  const findModifier = (type: string) =>
    tree.props.modifiers.find((modifier: any) => modifier.$type === type);
  return {
    texts: collectTexts(tree),
    url: findModifier("widgetURL")?.url,
    accessibilityLabel: findModifier("accessibilityLabel")?.label,
    backgroundColor: findModifier("containerBackground").style.color,
  };
}
