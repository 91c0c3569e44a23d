import { buildApp, type AppOptions } from "../../server/app";
import { createPool } from "../../server/database/connection";
import { TEST_SETTINGS, type TestServer } from "./test-server";

/** Builds another app with its own pool. It shares the database, clock and mailbox of `server`. */
export async function createSecondInstance(
  server: TestServer,
  options: Partial<AppOptions> = {},
): Promise<TestServer> {
  const pool = createPool(server.databaseUrl);
  const app = await buildApp({
    pool,
    mailer: { send: async (mail) => void server.sentMails.push(mail) },
    clock: server.clock,
    settings: TEST_SETTINGS,
    logLevel: "silent",
    ...options,
  });
  return {
    ...server,
    app,
    async request(method, path, { user, body, headers } = {}) {
      const response = await app.inject({
        method,
        url: `/api${path}`,
        body,
        headers: user ? { ...headers, authorization: `Bearer ${user.token}` } : headers,
      });
      return { status: response.statusCode, body: response.json() };
    },
    async close() {
      await app.close();
      await pool.end();
    },
  };
}
