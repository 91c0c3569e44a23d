import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";

import { buildApp } from "../../server/app";
import { requestsPerMinuteSchema } from "../../server/settings";
import { createMailbox } from "./mailbox";

/** Builds the real server around the dev mailbox. */
export async function buildDevApp(pool: Pool, publicUrl: string): Promise<FastifyInstance> {
  const mailbox = createMailbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  const app = await buildApp({
    pool,
    mailer: mailbox.mailer,
    clock: { now: () => new Date() },
    settings: {
      secret: "development-only-secret",
      publicUrl,
      trustedProxies: [],
      requestsPerMinute: requestsPerMinuteSchema.parse(process.env.REQUESTS_PER_MINUTE),
    },
    logLevel: "warn",
  });
  mailbox.registerRoutes(app);
  return app;
}
