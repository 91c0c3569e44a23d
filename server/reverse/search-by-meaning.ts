import { sql } from "kysely";

import type { WordClass } from "../../contract/grammar";
import { MAX_REVERSE_RESULTS } from "../../contract/limits";
import type { ReverseMatch, ReverseResult } from "../../contract/search";
import type { Database } from "../database/connection";
import { listMainWords } from "../search/main-words";

export type ReverseFilters = { class?: WordClass; initial?: string };

/** Returns one alternation per key, of every form of the lemmas that the key may belong to. */
async function listFormPatterns(database: Database, keys: string[]): Promise<string[]> {
  const { rows } = await sql<{ pattern: string }>`
    select string_agg(distinct form, '|') as pattern
    from unnest(${keys}::text[]) as key
    cross join lateral (
      select key as id
      union select id from words where search_key = key
      union select word_id from forms where search_key = key
    ) as lemmas
    cross join lateral (select id as form union select form from forms where word_id = id) as spellings
    where form !~ '[[:punct:]]'
    group by key
  `.execute(database);
  return rows.map(({ pattern }) => pattern);
}

export async function searchByMeaning(
  database: Database,
  description: string,
  filters: ReverseFilters,
): Promise<ReverseResult> {
  const keys = listMainWords(description.replace(/[^a-z0-9]+/g, " "));
  const patterns = await listFormPatterns(database, keys);
  const { rows } = await sql<Omit<ReverseMatch, "highlights">>`
    select id, id as lemma, gloss, class, gender, is_slang as "isSlang", definition
    from words join (
      select distinct on (word_id) word_id, text as definition, count(*) as match_count
      from unnest(${patterns}::text[]) as pattern
      join definitions on is_visible and text ~* ('\\m(' || pattern || ')\\M')
      where class = coalesce(${filters.class}, class)
      group by id order by word_id, match_count desc, position
    ) as matches on word_id = id
    where starts_with(normalized, ${filters.initial ?? ""}) and not is_offensive
    order by match_count desc, frequency desc, id limit ${MAX_REVERSE_RESULTS}
  `.execute(database);
  const formPattern = new RegExp(`(?<!\\p{L})(${patterns.join("|")})(?!\\p{L})`, "giu");
  const words = rows.map((row) => ({
    ...row,
    highlights: Array.from(row.definition.matchAll(formPattern), ({ 0: form, index }) => ({
      start: index,
      end: index + form.length,
    })),
  }));
  return { words, hasOnlyStopwords: keys.length === 0 };
}
