import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";

import { startProcessGroup } from "./process-group";

const EXCLUDED_NAME = /^(\..+|dev|test|bench|dist|android|ios)$/;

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
  const sourceNames = readdirSync(".").filter((name) => !EXCLUDED_NAME.test(name));
  // On node_modules, cp and rm are several times faster than their equivalents in node:fs.
  execFileSync("cp", ["-RP", ...sourceNames, releaseDirectory]);
  await runCommand("npm prune --omit=dev --offline --no-audit", {}, releaseDirectory);
  await runCommand("npm run build", { EXPO_OFFLINE: "1" }, releaseDirectory);
}

export function deleteRelease(releaseDirectory: string) {
  execFileSync("rm", ["-rf", releaseDirectory]);
}
