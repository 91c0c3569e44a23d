import { Kysely, PostgresDialect } from "kysely";
import { Pool, type PoolConfig } from "pg";

import type { CommunityTables } from "./tables/community";
import type { DictionaryTables } from "./tables/dictionary";
import type { PickTables } from "./tables/picks";
import type { RelationTables } from "./tables/relations";
import type { ReverseTables } from "./tables/reverse";
import type { SearchTables } from "./tables/search";

export type Tables = DictionaryTables &
  CommunityTables &
  PickTables &
  SearchTables &
  RelationTables &
  ReverseTables;
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, config?: PoolConfig): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // An unhandled "error" event would end the process. The pool discards the broken client, and a
  // query in progress rejects with the same error.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
