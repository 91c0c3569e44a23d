import omit from "lodash/omit";
import { z } from "zod";

import { timestampSchema } from "../../contract/input";
import type { RouteOutput } from "../../contract/routes";
import type { Database } from "../database/connection";
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from "../http/pagination";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";
import { selectFeaturableWords } from "./featurable-words";

const SORT_COLUMNS = ["latest_priority", "created_at", "shuffle_key"] as const;
const sortKeySchema = z.tuple([z.int32(), timestampSchema, z.guid()]);

/** Words imported together share `created_at`, so `shuffle_key` mixes them. */
export function selectLatestWords(database: Database) {
  return selectFeaturableWords(database)
    .orderBy("latest_priority", "desc")
    .orderBy("created_at", "desc")
    .orderBy("shuffle_key", "desc");
}

export async function listLatestWords(
  database: Database,
  cursor: string | undefined,
): Promise<RouteOutput<"getLatestWords">> {
  let query = selectLatestWords(database)
    .select([...WORD_SUMMARY_COLUMNS, ...SORT_COLUMNS])
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const [priority, createdAt, shuffleKey] = decodeCursor(cursor, sortKeySchema);
    query = query.where((builder) =>
      builder(
        builder.refTuple(...SORT_COLUMNS),
        "<",
        builder.tuple(priority, new Date(createdAt), shuffleKey),
      ),
    );
  }
  const { rows, nextCursor } = createPage(await query.execute(), (row) =>
    SORT_COLUMNS.map((column) => row[column]),
  );
  return { words: rows.map((row) => omit(row, SORT_COLUMNS)), nextCursor };
}
