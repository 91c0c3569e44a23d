import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { MAX_WEB_KILOBYTES, measureWebKilobytes } from "./web-bundle-size";

const OUTPUT_DIRECTORY = ".cache/bundles";

// A source map names each module by its path from the project root.
const ENTRY_MODULE = "/index.tsx";
const NON_APP_MODULE = /^\/(dev|test|bench|server)\/|\/__tests__\//;
const NATIVE_ONLY_MODULE =
  /\/node_modules\/(expo-widgets|react-native-android-widget|expo-notifications)\//;

const FORBIDDEN_PATTERNS_BY_PLATFORM = {
  ios: [NON_APP_MODULE],
  android: [NON_APP_MODULE],
  web: [NON_APP_MODULE, NATIVE_ONLY_MODULE],
};

function exportBundles(): void {
  const options = ["--no-bytecode", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options]);
}

function listModulePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")))
    .flatMap((sourceMap: { sources: string[] }) => sourceMap.sources);
}

exportBundles();
for (const [platform, forbiddenPatterns] of Object.entries(FORBIDDEN_PATTERNS_BY_PLATFORM)) {
  const modulePaths = listModulePaths(platform);
  if (!modulePaths.includes(ENTRY_MODULE)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_MODULE}: its path format has changed`,
    );
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    forbiddenPatterns.some((pattern) => pattern.test(modulePath)),
  );
  console.log(`${platform}: ${modulePaths.length} modules, ${forbiddenPaths.length} forbidden`);
  for (const forbiddenPath of forbiddenPaths) {
    console.error(`  ${forbiddenPath}`);
    process.exitCode = 1;
  }
}

const webKilobytes = measureWebKilobytes(OUTPUT_DIRECTORY);
console.log(`web: ${webKilobytes} KB of gzipped JavaScript`);
if (webKilobytes > MAX_WEB_KILOBYTES) {
  console.error(`  The limit is ${MAX_WEB_KILOBYTES} KB`);
  process.exitCode = 1;
}
