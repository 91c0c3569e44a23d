import { z } from "zod";

export const DEFAULT_PORT = 3000;
// Enough for a classroom of 40 that shares one address and types at the same time.
export const DEFAULT_REQUESTS_PER_MINUTE = 6000;

export const DATABASE_URL_FORMAT = "postgres://user:password@host:port/database";

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: `Expected ${DATABASE_URL_FORMAT}`,
});
export const portSchema = z.coerce
  .number("Expected a port from 1 to 65535")
  .int()
  .min(1)
  .max(65_535);
export const requestsPerMinuteSchema = z.coerce
  .number("Expected a positive integer")
  .int()
  .positive()
  .default(DEFAULT_REQUESTS_PER_MINUTE);

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected smtps://user:password@host:port" }),
  MAIL_FROM: z.string({ error: "Expected the sender's address" }).includes("@"),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: "Expected the URL at which users reach this server",
  }),
  SECRET_KEY: z.string({ error: "Expected at least 32 random characters" }).min(32),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: portSchema.default(DEFAULT_PORT),
  TRUSTED_PROXIES: z
    .string()
    .default("")
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "Expected an IP address or a CIDR range",
        ),
      ),
    ),
  REQUESTS_PER_MINUTE: requestsPerMinuteSchema,
});

type Environment = Record<string, string | undefined>;

/** Throws one error that names every invalid variable and none of the values. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Missing or invalid environment variables:\n${lines.join("\n")}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Reads the release server's settings. */
export function readSettings(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secret: variables.SECRET_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
  };
}
