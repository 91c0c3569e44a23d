import { buildApp, type AppOptions } from "../../server/app";
import { createPool } from "../../server/database/connection";
import { createRecordingMailer, createRequester } from "./test-app";
import { TEST_SETTINGS, type TestServer } from "./test-server";

/** Builds another app with its own pool. It shares the database, clock and mailbox of `server`. */
export async function createSecondInstance(
  server: TestServer,
  options: Partial<AppOptions> = {},
): Promise<TestServer> {
  const pool = createPool(server.databaseUrl);
  const app = await buildApp({
    pool,
    mailer: createRecordingMailer(server.sentMails),
    clock: server.clock,
    settings: TEST_SETTINGS,
    logLevel: "silent",
    ...options,
  });
  return {
    ...server,
    app,
    request: createRequester(app),
    async close() {
      await app.close();
      await pool.end();
    },
  };
}
