import { createHash } from "node:crypto";

import { Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import memoize from "lodash/memoize";
import type { Pool } from "pg";

import type { Database, Tables } from "./connection";

const getStatementName = memoize((text: string) =>
  createHash("sha256").update(text).digest("base64url"),
);

/**
 * Returns a database on `pool` that sends every query as a named prepared statement. A connection
 * keeps each distinct SQL text until it closes, so use it only for a fixed set of queries.
 */
export function createPreparedDatabase(pool: Pool): Database {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    function query(text: string, values: unknown[]) {
      return client.query({ name: getStatementName(text), text, values });
    }
    // The assertion omits the cursor overload, which Kysely calls only to stream results.
    return {
      query: query as unknown as PostgresPoolClient["query"],
      release: () => client.release(),
    };
  }

  const dialect = new PostgresDialect({ pool: { connect, end: () => pool.end() } });
  return new Kysely<Tables>({ dialect });
}
