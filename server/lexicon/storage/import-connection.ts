import { Kysely, PostgresDialect } from "kysely";
import type { Pool, PoolClient } from "pg";

import type { Database } from "../../database/connection";

/** One PostgreSQL session: `client` for COPY, and `database` for queries in the same transaction. */
export type ImportConnection = { client: PoolClient; database: Database };

/** Runs `task` on a dedicated session, after any other import on the database has finished. */
export async function runInImportConnection<Result>(
  pool: Pool,
  task: (connection: ImportConnection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const pinnedClient = { query: client.query.bind(client), release: () => {} };
  const dialect = new PostgresDialect({
    pool: { connect: async () => pinnedClient, end: async () => {} },
  });
  try {
    await client.query("set work_mem = '64MB'; set jit = off");
    await client.query("select pg_advisory_lock(hashtext('dictionary_import'))");
    return await task({ client, database: new Kysely({ dialect }) });
  } finally {
    // Destroying the session releases its lock and discards its settings.
    client.release(true);
  }
}
