import { parseArgs } from "node:util";

import { createDatabase, createPool } from "../server/database/connection";
import { migrateDatabase } from "../server/database/migrate";
import { importDictionary } from "../server/lexicon/import-dictionary";
import { readDatabaseUrl } from "../server/settings";
import { exitWithStartupError } from "../server/startup-errors";

function logProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(0).padStart(3)} s] ${message}`);
}

async function runImport(): Promise<void> {
  const { values } = parseArgs({ options: { force: { type: "boolean" } } });
  const pool = createPool(readDatabaseUrl(process.env));
  await migrateDatabase(createDatabase(pool));
  const report = await importDictionary(pool, {
    lexiconDirectory: process.env.LEXICON_DIR,
    isForced: values.force,
    now: new Date(),
    log: logProgress,
  });
  await pool.end();
  logProgress(
    `The dictionary has ${report.wordCount} words and ${report.definitionCount} definitions`,
  );
}

runImport().catch(exitWithStartupError);
