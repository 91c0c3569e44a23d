import type { Pool, PoolClient } from "pg";

import { createPool } from "./connection";

// A new connection must prepare every statement again, so a short pause should not close the old.
const IDLE_CONNECTION_TIMEOUT_MS = 180_000;

/** Creates a pool on which a query or a transaction fails after `timeoutMs`. */
export function createRequestPool(databaseUrl: string, timeoutMs: number): Pool {
  const pool = createPool(databaseUrl, {
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // These make PostgreSQL release a session's locks even when it cannot see the disconnection.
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
