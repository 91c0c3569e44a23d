import { randomBytes } from "node:crypto";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
} from "../../dev/server/local-database";
import { createDatabase, createPool } from "../../server/database/connection";
import { migrateDatabase } from "../../server/database/migrate";

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a migrated, empty database with a random name. `drop` deletes it. */
export async function createTestDatabase() {
  const databaseUrl = getSiblingDatabaseUrl(`test_${randomBytes(6).toString("hex")}`);
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl);
  const database = createDatabase(pool);
  await migrateDatabase(database);

  async function drop() {
    await pool.end();
    await dropDatabase(databaseUrl);
  }

  return { databaseUrl, pool, database, drop };
}
