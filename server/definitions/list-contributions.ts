import { definitionIdSchema } from "../../contract/input";
import type { RouteOutput } from "../../contract/routes";
import type { Database } from "../database/connection";
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from "../http/pagination";
import { mapDefinitionRow, selectDefinitions } from "./select-definitions";

export async function listContributions(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<RouteOutput<"getContributions">> {
  let query = selectDefinitions(database, userId)
    .where("definitions.author_id", "=", userId)
    .orderBy("definitions.id", "desc")
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    query = query.where("definitions.id", "<", decodeCursor(cursor, definitionIdSchema));
  }
  const { rows, nextCursor } = createPage(await query.execute(), (row) => row.id);
  return { definitions: rows.map(mapDefinitionRow), nextCursor };
}
