import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/connection";
import type { Candidate, LookupName } from "./candidates";

/** A select statement that returns candidates. */
export type Lookup = RawBuilder<Candidate>;
/** The clauses of a select statement that follow the `where` keyword. */
type Clauses = RawBuilder<unknown>;

/** About the `search_weight` of a headword that the frequency list lacks. */
const UNLISTED_EXTERNAL_WEIGHT = 0.02;

const WORD_COLUMNS = sql`
  id, gloss, class, gender, is_slang as "isSlang", classes, search_weight as "lemmaWeight",
  false as "isExternal"
`;

/** The subquery reads only ids, so that `clauses` can filter and sort on an index alone. */
export function buildWordLookup(name: LookupName, clauses: Clauses): Lookup {
  return sql`
    select ${sql.lit(name)} as lookup, search_key as key, ${WORD_COLUMNS}, null::json as form
    from words where id = any(array(select id from words where is_published and ${clauses}))
  `;
}

export function buildFormLookup(name: LookupName, clauses: Clauses): Lookup {
  return sql`
    select ${sql.lit(name)} as lookup, forms.search_key as key, ${WORD_COLUMNS},
      json_build_object('text', form, 'analyses', analyses, 'frequency', forms.frequency) as form
    from (select * from forms where ${clauses}) as forms
    join words on id = word_id and is_published and (${sql.lit(name === "whole")} or not is_offensive)
  `;
}

export function buildExternalLookup(name: LookupName, clauses: Clauses): Lookup {
  return sql`
    select ${sql.lit(name)} as lookup, search_key as key, id, gloss, class, gender, false as "isSlang",
      array[class] as classes, frequency + ${sql.lit(UNLISTED_EXTERNAL_WEIGHT)} as "lemmaWeight",
      true as "isExternal", null::json as form
    from external_words where ${clauses}
  `;
}

/** Runs `lookups` in one round trip. */
export async function selectCandidates(
  database: Database,
  lookups: Lookup[],
): Promise<Candidate[]> {
  const selects = lookups.map((lookup) => sql`(${lookup})`);
  const { rows } = await sql<Candidate>`${sql.join(selects, sql` union all `)}`.execute(database);
  return rows;
}
