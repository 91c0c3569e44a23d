import { type RawBuilder, sql } from "kysely";

import type { FormAnalysis, WordClass } from "../../contract/grammar";
import type { WordSummary } from "../../contract/word-summary";
import type { Database } from "../database/connection";

/** A published word that a lookup found, by its lemma or by `form`. */
export type Candidate = WordSummary & {
  lookup: "whole" | "prefix" | "expression" | "correction";
  /** The search key of `form`, or else of the lemma. */
  key: string;
  classes: WordClass[];
  weight: number;
  form: { text: string; analyses: FormAnalysis[]; frequency: number } | null;
};

/** A query over `words` or `forms` whose select list is `listWordColumns` or `listFormColumns`. */
export type Lookup = RawBuilder<unknown>;

const LAST_CODE_POINT = "\u{10ffff}";

export function listWordColumns(lookup: Candidate["lookup"]): RawBuilder<unknown> {
  return sql`${sql.lit(lookup)}, id, null, null, null::jsonb, null::real`;
}

export function listFormColumns(lookup: Candidate["lookup"]): RawBuilder<unknown> {
  return sql`${sql.lit(lookup)}, word_id, form, search_key, analyses, frequency`;
}

/** Unlike LIKE, a range uses the index in the generic plan of a prepared statement. */
export function hasPrefix(column: string, prefix: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${prefix} and ${prefix + LAST_CODE_POINT}`;
}

/** Runs `lookups` in one statement. */
export async function selectCandidates(
  database: Database,
  lookups: Lookup[],
): Promise<Candidate[]> {
  const union = sql.join(
    lookups.map((lookup) => sql`(${lookup})`),
    sql` union all `,
  );
  const { rows } = await sql<Candidate>`
    select
      found.lookup, coalesce(found.search_key, words.search_key) as key,
      id, id as lemma, gloss, class, gender, is_slang as "isSlang", classes, search_weight as weight,
      case when found.form is not null then
        json_build_object('text', found.form, 'analyses', found.analyses, 'frequency', found.frequency)
      end as form
    from (${union}) as found (lookup, word_id, form, search_key, analyses, frequency)
    join words on words.id = found.word_id and words.is_published
  `.execute(database);
  return rows;
}
