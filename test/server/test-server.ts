import type { InjectOptions } from "fastify";

import { buildApp } from "../../server/app";
import type { AppSettings, Mail } from "../../server/context";
import { insertUser } from "../../dev/server/insert-user";
import { createTestDatabase } from "./test-database";

export const TEST_SETTINGS: AppSettings = {
  secret: "test-secret-of-at-least-32-characters",
  publicUrl: "https://verbete.example",
  trustedProxies: [],
  requestsPerMinute: 1_000_000,
};

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = { id: string; token: string };

/** Builds the real app on an empty database, with a recording mailer and a settable clock. */
export async function createTestServer(settings: Partial<AppSettings> = {}) {
  const { drop, ...connection } = await createTestDatabase();
  const sentMails: Mail[] = [];
  let currentTime = new Date("2027-01-08T15:00:00Z");
  const clock = {
    now: () => currentTime,
    set: (time: Date | string) => {
      currentTime = new Date(time);
    },
  };
  const app = await buildApp({
    pool: connection.pool,
    mailer: { send: async (mail) => void sentMails.push(mail) },
    clock,
    settings: { ...TEST_SETTINGS, ...settings },
    logLevel: "silent",
  });

  /** Sends a request to `path` under /api, as `options.user` or as a reader. */
  async function request(
    method: InjectOptions["method"],
    path: string,
    options: { user?: TestUser; body?: object; headers?: Record<string, string> } = {},
  ) {
    const authorization = options.user && { authorization: `Bearer ${options.user.token}` };
    const response = await app.inject({
      method,
      url: `/api${path}`,
      body: options.body,
      headers: { ...authorization, ...options.headers },
    });
    return { status: response.statusCode, body: response.json() };
  }

  function createUser(role: "member" | "moderator" = "member"): Promise<TestUser> {
    return insertUser(connection.database, role, clock.now());
  }

  async function close() {
    await app.close();
    await drop();
  }

  return { ...connection, app, clock, sentMails, request, createUser, close };
}
