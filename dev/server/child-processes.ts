import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import type { DevSettings } from "./dev-settings";

const MIRROR_DIRECTORY = "../shared/lexicon";
const POLL_INTERVAL_MS = 200;

function spawnNode(nodeArguments: string[], variables: Partial<NodeJS.ProcessEnv>): ChildProcess {
  return spawn(process.execPath, nodeArguments, {
    // Without stdin Expo leaves Ctrl-C to the terminal, which then signals every process.
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, ...variables },
  });
}

export function startExpo({ port, appPort, isOpenToLan }: DevSettings): ChildProcess {
  const options = ["--port", String(appPort), "--host", isOpenToLan ? "lan" : "localhost"];
  return spawnNode([require.resolve("expo/bin/cli"), "start", "dev", ...options], {
    EXPO_PUBLIC_API_PORT: String(port),
    EXPO_OFFLINE: "1",
    // Even offline, Expo would download a debugger that only its keyboard commands can open.
    EXPO_UNSTABLE_HEADLESS: "1",
  });
}

export async function waitForExpo(appUrl: string): Promise<void> {
  while (!(await fetch(`${appUrl}/status`).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** The import is CPU-bound, so it runs in its own process while the API serves. */
export function startImport(databaseUrl: string): ChildProcess {
  const mirrorDirectory = existsSync(MIRROR_DIRECTORY) ? MIRROR_DIRECTORY : undefined;
  return spawnNode(["--max-old-space-size=1024", "--import", "tsx", "scripts/import.ts"], {
    DATABASE_URL: databaseUrl,
    LEXICON_DIR: process.env.LEXICON_DIR ?? mirrorDirectory,
  });
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
  const wasRunning = childProcess.kill();
  if (wasRunning) {
    await once(childProcess, "exit");
  }
}
