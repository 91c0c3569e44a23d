import type { z } from "zod";

import { PAGE_SIZE } from "../../contract/limits";
import { ApiError } from "./api-error";

/** The extra row tells whether a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Returns the sort key that `cursor` holds, or throws "invalid_input". */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("invalid_input");
  }
}

/** Splits the result of a query limited to `PAGE_QUERY_LIMIT` into a page and the next cursor. */
export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown) {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString("base64url")
      : null,
  };
}
