import path from "node:path";

import { createSmtpMailer } from "./accounts/smtp-mailer";
import { buildApp } from "./app";
import { createDatabase, createPool } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { createRequestPool } from "./database/request-pool";
import { registerWebApp } from "./http/web-app";
import { readSettings } from "./settings";
import { registerShutdown } from "./shutdown";
import { assertPortIsFree, exitWithStartupError } from "./startup-errors";

// Below the app's 15-second request timeout, so that users see the server's message.
const DATABASE_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const address = { host: settings.host, port: settings.port };
  await assertPortIsFree(address, "PORT");

  // A migration may take longer than DATABASE_TIMEOUT_MS.
  const migrationPool = createPool(settings.databaseUrl);
  await migrateDatabase(createDatabase(migrationPool));
  await migrationPool.end();

  const pool = createRequestPool(settings.databaseUrl, DATABASE_TIMEOUT_MS);
  const app = await buildApp({
    pool,
    mailer: createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom }),
    clock: { now: () => new Date() },
    settings,
    logLevel: "info",
  });
  await app.register(registerWebApp, { webDirectory: path.resolve("dist/web") });
  registerShutdown(app.log, async () => {
    await app.close();
    await pool.end();
  });
  await app.listen(address);
}

startServer().catch(exitWithStartupError);
