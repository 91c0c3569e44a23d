import { networkInterfaces } from "node:os";

import { createDatabase } from "../../server/database/connection";
import { registerShutdown } from "../../server/shutdown";
import { assertPortIsFree, exitWithStartupError } from "../../server/startup-errors";
import { startExpo, startImport, stopProcess, waitForExpo } from "./child-processes";
import { DEMO_MEMBER, DEMO_MODERATOR } from "./demo-accounts";
import { buildDevApp } from "./dev-app";
import { readDevSettings } from "./dev-settings";
import { DEV_DATABASE_URL } from "./local-database";
import { prepareDatabase } from "./prepare-database";
import { seedDemoActivity } from "./seed-demo-activity";

function listExpoGoUrls(appPort: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses)
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${appPort}`);
}

async function startDevelopment(): Promise<void> {
  const settings = readDevSettings();
  const { host, port, appPort } = settings;
  const appUrl = `http://localhost:${appPort}`;
  const serverUrl = `http://localhost:${port}`;
  await assertPortIsFree({ host, port }, "PORT");
  // Expo would ask for another port, which fails without a terminal and breaks sign-in links.
  await assertPortIsFree({ host, port: appPort }, "APP_PORT");

  const pool = await prepareDatabase(DEV_DATABASE_URL);
  const app = await buildDevApp(pool, appUrl);
  await seedDemoActivity(app, createDatabase(pool));
  await app.listen({ host, port });

  const expoProcess = startExpo(settings);
  const importProcess = startImport(DEV_DATABASE_URL);
  const startShutdown = registerShutdown(app.log, async () => {
    await Promise.all([stopProcess(expoProcess), stopProcess(importProcess), app.close()]);
    await pool.end();
    if (expoProcess.exitCode) {
      exitWithStartupError(new Error(`Expo exited with code ${expoProcess.exitCode}.`));
    }
  });
  expoProcess.once("exit", startShutdown);

  await waitForExpo(appUrl);
  console.log(`
  Open the app   ${appUrl}
  API            ${serverUrl}/api/openapi.json
  Sign-in codes  ${serverUrl}/dev/mailbox
  Test logins    ${DEMO_MEMBER.email}, ${DEMO_MODERATOR.email}
`);
  if (settings.isOpenToLan) {
    console.log(`  In Expo Go     ${listExpoGoUrls(appPort).join(", ")}\n`);
  }
}

startDevelopment().catch(exitWithStartupError);
