import { pipeline } from "node:stream/promises";

import { escapeIdentifier, type PoolClient, types } from "pg";
import { from as copyFrom } from "pg-copy-streams";

type Row = Record<string, unknown>;

const COPY_NULL = "\\N";
const COPY_ESCAPES: Record<string, string> = {
  "\\": "\\\\",
  "\t": "\\t",
  "\n": "\\n",
  "\r": "\\r",
};

function formatArray(items: unknown[]): string {
  return `{${items.map((item) => `"${String(item).replace(/["\\]/g, "\\$&")}"`).join(",")}}`;
}

function formatValue(value: unknown, isJson: boolean): string {
  if (isJson) {
    return JSON.stringify(value);
  }
  return Array.isArray(value) ? formatArray(value) : String(value);
}

/** Encodes `value` as a field of COPY's text format. */
function encodeField(value: unknown, isJson: boolean): string {
  if (value === null || value === undefined) {
    return COPY_NULL;
  }
  return formatValue(value, isJson).replace(/[\\\t\n\r]/g, (match) => COPY_ESCAPES[match] ?? match);
}

/** Streams `batches` of rows into `columns` of `table` with COPY. */
export async function copyRows(
  client: PoolClient,
  table: string,
  columns: string[],
  batches: Iterable<Row[]> | AsyncIterable<Row[]>,
): Promise<void> {
  const tableName = escapeIdentifier(table);
  const columnList = columns.map(escapeIdentifier).join(", ");
  const { fields } = await client.query(`select ${columnList} from ${tableName} limit 0`);
  const jsonTypeId: number = types.builtins.JSONB;

  function encodeRow(row: Row): string {
    const values = fields.map(({ name, dataTypeID }) =>
      encodeField(row[name], dataTypeID === jsonTypeId),
    );
    return `${values.join("\t")}\n`;
  }

  async function* encodeBatches() {
    for await (const batch of batches) {
      yield batch.map(encodeRow).join("");
    }
  }

  await pipeline(
    encodeBatches,
    client.query(copyFrom(`copy ${tableName} (${columnList}) from stdin`)),
  );
}
