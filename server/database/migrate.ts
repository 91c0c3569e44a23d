import { Migrator, type Migration } from "kysely";
import mapValues from "lodash/mapValues";

import type { Database } from "./connection";
import { dictionaryMigration } from "./migrations/001-dictionary";
import { communityMigration } from "./migrations/002-community";
import { picksMigration } from "./migrations/003-picks";
import { searchMigration } from "./migrations/004-search";
import { relationsMigration } from "./migrations/005-relations";
import { reverseMigration } from "./migrations/006-reverse";

/** A released migration is never edited: a schema change appends a new one. */
const STATEMENTS_BY_NAME = {
  "001-dictionary": dictionaryMigration,
  "002-community": communityMigration,
  "003-picks": picksMigration,
  "004-search": searchMigration,
  "005-relations": relationsMigration,
  "006-reverse": reverseMigration,
};

/** Applies pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = mapValues(STATEMENTS_BY_NAME, (statements): Migration => ({
    up: async (transaction) => {
      await statements.execute(transaction);
    },
  }));
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
