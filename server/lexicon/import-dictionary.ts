import { sql } from "kysely";
import type { Pool } from "pg";

import type { Database } from "../database/connection";
import { rankDictionary, type RankingOptions } from "./ranking/rank-dictionary";
import { locateSource, type SourceInput, type SourceLocations } from "./sources/locate-source";
import { SOURCE_NAMES, type SourceName } from "./sources/manifest";
import { replaceSourceRows } from "./sources/source-rows";
import { type ImportConnection, runInImportConnection } from "./storage/import-connection";
import { readImportVersions } from "./storage/import-versions";

export type ImportOptions = SourceLocations &
  RankingOptions & {
    /** The sources to read. Defaults to all; the others keep the rows of their last import. */
    sourceNames?: SourceName[];
  };

type DictionaryCounts = { wordCount: number; definitionCount: number };
type ImportReport = DictionaryCounts & { failedSourceNames: SourceName[] };

/** A source that loses more than this share and this count of its rows is taken to be truncated. */
const MAX_ROW_LOSS = { share: 0.1, count: 100 };

async function importSource(
  connection: ImportConnection,
  name: SourceName,
  input: SourceInput,
  { isForced, log }: ImportOptions,
): Promise<void> {
  const previous = isForced ? undefined : (await readImportVersions(connection.database)).get(name);
  if (previous?.fingerprint === input.fingerprint) {
    log(`${name}: unchanged, ${previous.row_count} rows`);
    return;
  }
  const previousCount = previous?.row_count ?? 0;
  const maxLoss = Math.max(MAX_ROW_LOSS.count, Math.floor(previousCount * MAX_ROW_LOSS.share));
  const minRowCount = isForced ? 0 : Math.max(1, previousCount - maxLoss);
  log(`${name}: read ${await replaceSourceRows(connection, name, input, minRowCount)} rows`);
}

/** Imports each source on its own. Returns the names of those that failed. */
async function importSources(
  connection: ImportConnection,
  options: ImportOptions,
): Promise<SourceName[]> {
  const { sourceNames = SOURCE_NAMES, log } = options;
  const pendingInputs = new Map(
    sourceNames.map((name) => [name, locateSource(name, options, log)]),
  );
  // Downloads run concurrently. The loop below reports their errors.
  await Promise.allSettled(pendingInputs.values());

  const failedSourceNames: SourceName[] = [];
  for (const [name, pendingInput] of pendingInputs) {
    try {
      await importSource(connection, name, await pendingInput, options);
    } catch (error) {
      failedSourceNames.push(name);
      log(`${name}: skipped, any earlier rows are kept. ${String(error)}`);
    }
  }
  return failedSourceNames;
}

async function countEntries(database: Database): Promise<DictionaryCounts> {
  return database
    .selectNoFrom([
      sql<number>`(select count(*)::integer from words where is_published)`.as("wordCount"),
      sql<number>`(select count(*)::integer from definitions where is_visible)`.as(
        "definitionCount",
      ),
    ])
    .executeTakeFirstOrThrow();
}

/**
 * Reads the changed sources into a migrated database, then ranks the dictionary if anything changed.
 * `isForced` does both regardless of changes.
 */
export function importDictionary(pool: Pool, options: ImportOptions): Promise<ImportReport> {
  return runInImportConnection(pool, async (connection) => {
    const failedSourceNames = await importSources(connection, options);
    await rankDictionary(connection, options);
    return { ...(await countEntries(connection.database)), failedSourceNames };
  });
}
