import type { Database } from "../../database/connection";
import { copyRows } from "../storage/copy-rows";
import type { ImportConnection } from "../storage/import-connection";
import { saveImportVersion } from "../storage/import-versions";
import type { SourceInput } from "./locate-source";
import { READERS, type SourceName, type SourceRow } from "./manifest";

/** Rows are only ever read in full, so they are stored as JSON arrays of this many. */
const BATCH_SIZE = 5000;

async function* readBatches(name: SourceName, inputPaths: string[]): AsyncGenerator<unknown[]> {
  let batch: unknown[] = [];
  for (const inputPath of inputPaths) {
    for await (const row of READERS[name].read(inputPath)) {
      batch.push(row);
      if (batch.length === BATCH_SIZE) {
        yield batch;
        batch = [];
      }
    }
  }
  yield batch;
}

/** Parses source `name` and replaces its stored rows, all or nothing. Returns the row count. */
export function replaceSourceRows(
  { client, database }: ImportConnection,
  name: SourceName,
  { inputPaths, fingerprint }: SourceInput,
  minRowCount: number,
): Promise<number> {
  let rowCount = 0;

  async function* listBatchRows() {
    let batchIndex = 0;
    for await (const batch of readBatches(name, inputPaths)) {
      rowCount += batch.length;
      yield [{ source: name, batch_index: batchIndex, rows: JSON.stringify(batch) }];
      batchIndex += 1;
    }
  }

  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("source_batches").where("source", "=", name).execute();
    await copyRows(client, "source_batches", ["source", "batch_index", "rows"], listBatchRows());
    if (rowCount < minRowCount) {
      throw new Error(
        `Parsed ${rowCount} rows, expected at least ${minRowCount}; --force accepts fewer`,
      );
    }
    await saveImportVersion(transaction, { name, fingerprint, row_count: rowCount });
    return rowCount;
  });
}

/** Yields the stored rows of source `name`, a batch at a time. */
export async function* streamSourceRows<Name extends SourceName>(
  database: Database,
  name: Name,
): AsyncGenerator<SourceRow<Name>[]> {
  for (let batchIndex = 0; ; batchIndex += 1) {
    const batch = await database
      .selectFrom("source_batches")
      .select("rows")
      .where("source", "=", name)
      .where("batch_index", "=", batchIndex)
      .executeTakeFirst();
    if (!batch) {
      return;
    }
    yield JSON.parse(batch.rows);
  }
}

export async function loadSourceRows<Name extends SourceName>(
  database: Database,
  name: Name,
  isIncluded: (row: SourceRow<Name>) => boolean = () => true,
): Promise<SourceRow<Name>[]> {
  const rows: SourceRow<Name>[] = [];
  for await (const batch of streamSourceRows(database, name)) {
    rows.push(...batch.filter(isIncluded));
  }
  return rows;
}
