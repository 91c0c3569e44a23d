import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Pool } from "pg";

import type { Database } from "./database/connection";
import type { ResponseCache } from "./http/response-cache";

export type Clock = { now(): Date };

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { send(mail: Mail): Promise<void> };

export type AppSettings = {
  /** Key of the HMACs over sign-in codes, addresses and reader identities. */
  secret: string;
  /** Origin of the web app, used in sign-in links. */
  publicUrl: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  requestsPerMinute: number;
};

/** The dependencies that each feature's routes receive. */
export type ServerContext = {
  database: Database;
  /** For frequent queries whose SQL text does not vary with the input. */
  preparedDatabase: Database;
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  settings: AppSettings;
  responseCache: ResponseCache;
};

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
