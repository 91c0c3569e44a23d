import type { Pool, PoolClient } from "pg";

import { createPool } from "./connection";

/** Creates a pool on which a query or a transaction fails after `timeoutMs`. */
export function createRequestPool(databaseUrl: string, timeoutMs: number): Pool {
  // These make PostgreSQL release a session's locks even when it cannot see the disconnection.
  const pool = createPool(databaseUrl, {
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });

  // pg's `query_timeout` would return the client to the pool with its transaction still open.
  const timersByClient = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool.on("acquire", (client) => {
    const timer = setTimeout(() => void client.end(), timeoutMs);
    timersByClient.set(client, timer);
  });
  pool.on("release", (_error, client) => clearTimeout(timersByClient.get(client)));
  return pool;
}
