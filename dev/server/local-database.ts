import { Client, escapeIdentifier } from "pg";

import { getErrorCode } from "../../server/database/connection-errors";

const MISSING_DATABASE_SQLSTATE = "3D000";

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
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    if (getErrorCode(error) !== MISSING_DATABASE_SQLSTATE) {
      throw error;
    }
    const name = escapeIdentifier(getDatabaseName(databaseUrl));
    await runStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database if exists ${name} with (force)`,
  );
}
