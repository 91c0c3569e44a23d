import path from "node:path";

import closeWithGrace from "close-with-grace";

import { createSmtpMailer } from "./accounts/smtp-mailer";
import { buildApp } from "./app";
import { createDatabase, createPool } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { registerWebApp } from "./http/web-app";
import { readSettings } from "./settings";
import { exitWithStartupError } from "./startup-errors";

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const pool = createPool(settings.databaseUrl);
  await migrateDatabase(createDatabase(pool));

  const app = await buildApp({
    pool,
    mailer: createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom }),
    clock: { now: () => new Date() },
    settings,
    logLevel: "info",
  });
  await app.register(registerWebApp, { webDirectory: path.resolve("dist/web") });
  await app.listen({ host: settings.host, port: settings.port });

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log },
    async ({ err: error, signal }) => {
      app.log.info({ signal, stack: error?.stack }, "Shutting down");
      await app.close();
      await pool.end();
    },
  );
}

startServer().catch(exitWithStartupError);
