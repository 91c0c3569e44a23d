import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";

const CONFIG_SOURCES = [
  "app.config.js",
  "package.json",
  "assets",
  "constants",
  "locales",
  "plugins",
  "widgets",
];
const FONT_FILE_NAMES = [
  "SourceSerif4_400Regular.ttf",
  "SourceSerif4_400Regular_Italic.ttf",
  "SourceSerif4_600SemiBold.ttf",
];
const WIDGET_NAMES = ["WordOfTheDay", "RandomWord"];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "verbete-prebuild-"));

function readOutput(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

beforeAll(() => {
  for (const source of CONFIG_SOURCES) {
    cpSync(source, path.join(projectDirectory, source), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the iOS project", () => {
  function readExtensionTarget() {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const [uuid, target] = IOSConfig.Target.findNativeTargetByName(project, "ExpoWidgetsTarget");
    return { target, resources: project.pbxResourcesBuildPhaseObj(uuid).files };
  }

  test("has the widget extension", () => {
    expect(readExtensionTarget().target.productType).toContain("app-extension");
  });

  test("copies the fonts and translations into the extension", () => {
    expect(readExtensionTarget().resources.map(({ comment }) => comment)).toEqual(
      ["Localizable.xcstrings", ...FONT_FILE_NAMES].map((name) => `${name} in Resources`),
    );
  });

  test.each(WIDGET_NAMES)("offers %s in small and medium", (name) => {
    expect(readOutput(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
      ".supportedFamilies([.systemSmall, .systemMedium])",
    );
  });

  test.each(["Verbete", "ExpoWidgetsTarget"])("gives %s only the app group", (target) => {
    expect(plist.parse(readOutput(`ios/${target}/${target}.entitlements`))).toEqual({
      "com.apple.security.application-groups": ["group.app.verbete"],
    });
  });

  test("declares no permission, background mode or Live Activity", () => {
    expect(readOutput("ios/Verbete/Info.plist")).not.toMatch(
      /UsageDescription|UIBackgroundModes|LiveActivities/,
    );
  });

  test("declares both languages", () => {
    const { CFBundleLocalizations } = plist.parse(readOutput("ios/Verbete/Info.plist"));

    expect(CFBundleLocalizations).toEqual(["en", "pt"]);
  });
});

describe("the Android project", () => {
  const sourceDirectory = "android/app/src/main";

  async function readManifest() {
    const manifestPath = path.join(projectDirectory, sourceDirectory, "AndroidManifest.xml");
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  }

  test("has a receiver for each widget", async () => {
    const receivers = (await readManifest()).application![0]!.receiver!;

    expect(receivers.map(({ $ }) => $["android:name"])).toEqual(
      WIDGET_NAMES.map((name) => `.widget.${name}`),
    );
  });

  test("requests only the network and haptics in its own manifest", async () => {
    const permissions = (await readManifest())["uses-permission"]!;
    const requested = permissions.filter(({ $ }) => $["tools:node"] !== "remove");

    expect(requested.map(({ $ }) => $["android:name"])).toEqual([
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test.each(WIDGET_NAMES)("redraws %s every 30 minutes", (name) => {
    const providerPath = `${sourceDirectory}/res/xml/widgetprovider_${name.toLowerCase()}.xml`;

    expect(readOutput(providerPath)).toContain('android:updatePeriodMillis="1800000"');
  });

  test.each([
    ["values", "Word of the day"],
    ["values-pt", "Palavra do dia"],
  ])("names the daily widget in %s", (valuesDirectory, expectedTitle) => {
    expect(readOutput(`${sourceDirectory}/res/${valuesDirectory}/widget_strings.xml`)).toContain(
      `<string name="day_widget_title">${expectedTitle}</string>`,
    );
  });

  test.each(FONT_FILE_NAMES)("bundles %s for the widgets", (fileName) => {
    const fontPath = path.join(projectDirectory, sourceDirectory, "assets/fonts", fileName);

    expect(existsSync(fontPath)).toBe(true);
  });
});
