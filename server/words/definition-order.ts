import { sql } from "kysely";

/** Orders the definitions of a word: highest score first, then oldest, then by `position`. */
export const DEFINITION_ORDER = sql`definitions.score desc, definitions.created_at, definitions.position, definitions.id`;
