import { buildApp } from "../../server/app";
import type { AppSettings, Mail } from "../../server/context";
import { insertUser } from "../../dev/server/insert-user";
import { createRecordingMailer, createRequester } from "./test-app";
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
    mailer: createRecordingMailer(sentMails),
    clock,
    settings: { ...TEST_SETTINGS, ...settings },
    logLevel: "silent",
  });

  function createUser(role: "member" | "moderator" = "member"): Promise<TestUser> {
    return insertUser(connection.database, role, clock.now());
  }

  async function close() {
    await app.close();
    await drop();
  }

  return { ...connection, app, clock, sentMails, request: createRequester(app), createUser, close };
}
