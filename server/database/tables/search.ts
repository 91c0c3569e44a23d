import type { Generated } from "kysely";

export type SearchTables = {
  expression_terms: { term: string; word_id: string; is_from_member: Generated<boolean> };
};
