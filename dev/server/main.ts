import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";

import closeWithGrace from "close-with-grace";
import { z } from "zod";

import { createDatabase } from "../../server/database/connection";
import { portSchema } from "../../server/settings";
import { exitWithStartupError } from "../../server/startup-errors";
import { buildDevApp } from "./dev-app";
import { DEV_DATABASE_URL } from "./local-database";
import { prepareDatabase } from "./prepare-database";
import { DEMO_MEMBER, DEMO_MODERATOR, seedDemoActivity } from "./seed-demo-activity";

const MIRROR_DIRECTORY = "../shared/lexicon";

const environmentSchema = z.object({
  HOST: z.string().default("localhost"),
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
});
type Environment = z.infer<typeof environmentSchema>;

// Expo would ask for another port, which fails without a terminal and breaks sign-in links.
async function assertAppPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, "listening");
  } catch {
    throw new Error(
      `Port ${port} is in use. Stop the process that holds it, or set APP_PORT to another port.`,
    );
  }
  await once(server.close(), "close");
}

function startExpo({ HOST, PORT, APP_PORT }: Environment): ChildProcess {
  const hostType = HOST === "localhost" ? "localhost" : "lan";
  const expoArguments = ["start", "dev", "--port", String(APP_PORT), "--host", hostType];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    // Without stdin Expo leaves Ctrl-C to the terminal, which then signals every process.
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_PORT: String(PORT) },
  });
}

// The import is CPU-bound, so it runs in its own process while the API serves.
function startImport(): ChildProcess {
  const mirrorDirectory = existsSync(MIRROR_DIRECTORY) ? MIRROR_DIRECTORY : undefined;
  return spawn(process.execPath, ["--import", "tsx", "scripts/import.ts"], {
    stdio: ["ignore", "inherit", "inherit"],
    env: { LEXICON_DIR: mirrorDirectory, ...process.env, DATABASE_URL: DEV_DATABASE_URL },
  });
}

async function startDevelopment(): Promise<void> {
  const environment = environmentSchema.parse(process.env);
  const appUrl = `http://localhost:${environment.APP_PORT}`;
  const serverUrl = `http://localhost:${environment.PORT}`;
  await assertAppPortIsFree(environment.APP_PORT);

  const pool = await prepareDatabase(DEV_DATABASE_URL);
  const app = await buildDevApp(pool, appUrl);
  await seedDemoActivity(app, createDatabase(pool));
  await app.listen({ host: environment.HOST, port: environment.PORT });

  const expoProcess = startExpo(environment);
  const importProcess = startImport();
  const shutdown = closeWithGrace(async ({ err: error }) => {
    if (error) {
      console.error(error);
    }
    expoProcess.kill();
    importProcess.kill();
    await app.close();
    await pool.end();
  });
  expoProcess.once("exit", () => shutdown.close());

  console.log(`
  Open the app   ${appUrl}
  API            ${serverUrl}/api/openapi.json
  Sign-in codes  ${serverUrl}/dev/mailbox
  Test logins    ${DEMO_MEMBER.email}, ${DEMO_MODERATOR.email}
`);
}

startDevelopment().catch(exitWithStartupError);
