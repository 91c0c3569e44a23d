import { cpSync } from "node:fs";

import packageLock from "../../../package-lock.json";
import { startProcessGroup } from "./process-group";

const EXCLUDED_PATH = /^(\.[^/]+|dev|test|bench|dist|android|ios)$/;
// These are the packages that `npm prune --omit=dev` removes.
const DEV_PACKAGE_PATHS = new Set(
  Object.entries(packageLock.packages)
    .filter(([, lockEntry]) => "dev" in lockEntry)
    .map(([packagePath]) => packagePath),
);

/** Runs `commandLine` to completion and returns its output. Throws when it fails. */
export async function runCommand(commandLine: string, variables: object, directory: string) {
  const { exitCode, output } = await startProcessGroup(commandLine, variables, directory)
    .completion;
  if (exitCode !== 0) {
    throw new Error(`"${commandLine}" exited with code ${exitCode}:\n${output}`);
  }
  return output;
}

/** Copies the checkout to `releaseDirectory` without development code or packages, and builds it. */
export async function buildRelease(releaseDirectory: string) {
  cpSync(".", releaseDirectory, {
    recursive: true,
    verbatimSymlinks: true,
    filter: (sourcePath) => !EXCLUDED_PATH.test(sourcePath) && !DEV_PACKAGE_PATHS.has(sourcePath),
  });
  await runCommand("npm run build", { EXPO_OFFLINE: "1" }, releaseDirectory);
}
