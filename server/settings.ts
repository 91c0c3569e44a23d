import { z } from "zod";

const DEFAULT_PORT = 3000;
// Enough for a classroom of 40 that shares one address and types at the same time.
export const DEFAULT_REQUESTS_PER_MINUTE = 6000;

export const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "Expected postgres://user:password@host:port/database",
  }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected smtps://user:password@host:port" }),
  MAIL_FROM: z.string({ error: "Expected the sender's address" }).includes("@"),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: "Expected the URL at which users reach this server",
  }),
  SECRET_KEY: z.string({ error: "Expected at least 32 random characters" }).min(32),
  HOST: z.string().min(1).default("localhost"),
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
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(DEFAULT_REQUESTS_PER_MINUTE),
});

/** Reads the release server's settings. Throws one error that names every invalid variable. */
export function readSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Missing or invalid environment variables:\n${lines.join("\n")}`);
  }
  const variables = result.data;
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
