import { sql } from "kysely";

/** The spec's order for the definitions of a word. */
export const DEFINITION_ORDER = sql`definitions.score desc, definitions.created_at, definitions.position, definitions.id`;
