import { sql } from "kysely";

import type { Database } from "../../database/connection";
import { notifyDictionaryChanged } from "../../words/refresh-words";
import { lockDictionary } from "../../words/word-locks";
import { loadLexicon } from "../model/load-lexicon";
import type { ImportConnection } from "../storage/import-connection";
import { readImportVersions, saveImportVersion } from "../storage/import-versions";
import type { StagedTable } from "../storage/stage-table";
import { stageEntries } from "./stage-entries";
import { RANKING_STEPS } from "./steps";
import { insertNewEntries, updateExistingEntries } from "./write-entries";

/** Increase it when the model changes, so that the next import ranks again. */
const MODEL_VERSION = 4;
const RANKING_VERSION_NAME = "ranking";

export type RankingOptions = { now: Date; isForced?: boolean; log: (message: string) => void };

async function readFingerprints(database: Database) {
  const versions = await readImportVersions(database);
  const previous = versions.get(RANKING_VERSION_NAME)?.fingerprint;
  versions.delete(RANKING_VERSION_NAME);
  const current = JSON.stringify([
    MODEL_VERSION,
    RANKING_STEPS.map(({ name, version }) => [name, version]),
    [...versions.values()].map(({ fingerprint }) => fingerprint),
  ]);
  return { previous, current };
}

async function stageDictionary(connection: ImportConnection, log: RankingOptions["log"]) {
  log("Merging the sources");
  const lexicon = await loadLexicon(connection.database);
  log(`Ranking ${lexicon.headwords.size} headwords`);
  const entries = await stageEntries(lexicon, connection);
  const tables: StagedTable[] = [];
  for (const step of RANKING_STEPS) {
    log(`Ranking ${step.name}`);
    tables.push(...(await step.stageTables(lexicon, connection)));
  }
  return { entries, tables, headwordCount: lexicon.headwords.size };
}

/** Makes `staged.table` equal to its staged content. Returns the number of rows written. */
async function writeDifferences(transaction: Database, staged: StagedTable): Promise<number> {
  const rowCount =
    (await staged.deleteObsoleteRows()) +
    (await staged.updateChangedRows()) +
    (await staged.insertNewRows());
  if (rowCount > 0) {
    await sql`analyze ${sql.id(staged.table)}`.execute(transaction);
  }
  return rowCount;
}

/** Builds the dictionary from the sources' stored rows and writes it in one transaction. */
export async function rankDictionary(
  connection: ImportConnection,
  { now, isForced, log }: RankingOptions,
): Promise<void> {
  const fingerprints = await readFingerprints(connection.database);
  if (fingerprints.current === fingerprints.previous && !isForced) {
    return;
  }
  await connection.database.transaction().execute(async (transaction) => {
    const { entries, tables, headwordCount } = await stageDictionary(connection, log);

    log("Writing the dictionary");
    await lockDictionary(transaction);
    const newWordIds = await insertNewEntries(transaction, entries, now);
    for (const staged of tables) {
      log(`${staged.table}: ${await writeDifferences(transaction, staged)} rows written`);
    }
    const changedWordCount = await updateExistingEntries(transaction, entries, newWordIds, now);
    log(`words: ${newWordIds.length} added, ${changedWordCount} changed`);

    await saveImportVersion(transaction, {
      name: RANKING_VERSION_NAME,
      fingerprint: fingerprints.current,
      row_count: headwordCount,
    });
    await notifyDictionaryChanged(transaction);
  });
  // Reclaims the replaced rows and enables index-only scans on the new ones.
  await sql`vacuum (skip_locked, truncate false)`.execute(connection.database);
}
