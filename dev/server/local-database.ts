import { Client, escapeIdentifier } from "pg";

import { getErrorCode, MISSING_DATABASE_SQLSTATE } from "../../server/database/connection-errors";
import { readDatabaseUrl } from "../../server/settings";

const CONNECTION_TIMEOUT_MS = 10_000;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/verbete";

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of a database on the dev server, named after the dev database plus `suffix`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `${getDatabaseName(DEV_DATABASE_URL)}_${suffix}`);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Throws when `databaseUrl` is malformed, or its server is unreachable or refuses the login. */
export async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  readDatabaseUrl({ DATABASE_URL: databaseUrl });
  try {
    await runStatement(databaseUrl, "select 1");
    return true;
  } catch (error) {
    if (getErrorCode(error) === MISSING_DATABASE_SQLSTATE) {
      return false;
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await checkDatabaseExists(databaseUrl)) {
    return;
  }
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

/** PostgreSQL refuses the copy while another session is connected to `sourceUrl`. */
export async function copyDatabase(sourceUrl: string, copyUrl: string): Promise<void> {
  const sourceName = escapeIdentifier(getDatabaseName(sourceUrl));
  const copyName = escapeIdentifier(getDatabaseName(copyUrl));
  await runStatement(
    replaceDatabaseName(sourceUrl, "postgres"),
    `create database ${copyName} template ${sourceName}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database if exists ${name} with (force)`,
  );
}
