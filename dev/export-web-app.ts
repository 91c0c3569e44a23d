import { execFileSync } from "node:child_process";
import path from "node:path";

/** Exports an optimized web build of the dev entry to dev/dist/`buildName`. Returns that directory. */
export function exportWebApp(buildName: string): string {
  const outputDirectory = path.resolve("dev/dist", buildName);
  const expoArguments = ["export", "--platform", "web", "--output-dir", outputDirectory];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: "dev",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  return outputDirectory;
}
