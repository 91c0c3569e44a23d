import type { Pool } from "pg";

import { createDatabase, createPool } from "../../server/database/connection";
import { migrateDatabase } from "../../server/database/migrate";
import { importDictionary } from "../../server/lexicon/import-dictionary";
import { createDatabaseIfMissing } from "./local-database";

/** Creates and migrates the database. An empty one gets Verbete's own entries, which take seconds. */
export async function prepareDatabase(databaseUrl: string): Promise<Pool> {
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl);
  const database = createDatabase(pool);
  await migrateDatabase(database);
  const existingWord = await database.selectFrom("words").select("id").limit(1).executeTakeFirst();
  if (!existingWord) {
    await importDictionary(pool, {
      lexiconDirectory: undefined,
      sourceNames: ["verbete"],
      now: new Date(),
      log: console.log,
    });
  }
  return pool;
}
