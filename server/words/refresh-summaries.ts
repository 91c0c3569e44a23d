import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/connection";
import { DEFINITION_ORDER } from "./definition-order";
import { buildTruncatedGloss } from "./gloss";
import { selectAffectedWordIds } from "./word-locks";

async function updateSummaries(
  transaction: Database,
  wordIdQuery: RawBuilder<unknown>,
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with summaries as materialized (
      select
        words.id,
        best.id is not null as is_published,
        ${buildTruncatedGloss(sql`gloss.text`)} as gloss,
        coalesce(best.class, words.class) as class,
        best.gender,
        coalesce(best.is_slang, false) as is_slang,
        array(
          select class from definitions where word_id = words.id and is_visible
          group by class order by class <> best.class, min(created_at), min(position)
        ) as classes
      from words
      left join lateral (
        select * from definitions where word_id = words.id and is_visible
        order by ${DEFINITION_ORDER} limit 1
      ) as best on true
      left join lateral (
        select text from definitions
        where word_id = best.reference_word_id and is_visible and reference_word_id is null
        order by class <> best.class, ${DEFINITION_ORDER} limit 1
      ) as referenced on true
      -- "O mesmo que bolor." is followed by the meaning of bolor.
      cross join lateral (select concat_ws(' ', best.text, referenced.text) as text) as gloss
      where words.id in (${wordIdQuery})
    )
    update words set
      is_published = summaries.is_published,
      gloss = summaries.gloss,
      class = summaries.class,
      gender = summaries.gender,
      is_slang = summaries.is_slang,
      classes = summaries.classes,
      created_at = coalesce(words.created_at, case when summaries.is_published then ${now}::timestamptz end)
    from summaries
    where words.id = summaries.id
      and (words.id, words.is_published, words.gloss, words.class, words.gender, words.is_slang, words.classes)
        is distinct from row(summaries.*)
    returning words.id
  `.execute(transaction);
  return rows.map((row) => row.id);
}

/** Recomputes the columns of `words` that summarize visible definitions. Returns the changed ids. */
export function refreshWordSummaries(
  transaction: Database,
  wordIds: string[],
  now: Date,
): Promise<string[]> {
  return updateSummaries(transaction, selectAffectedWordIds(wordIds), now);
}

/** Summarizes words that `transaction` inserted, without locking the words that refer to them. */
export async function summarizeNewWords(
  transaction: Database,
  wordIds: string[],
  now: Date,
): Promise<void> {
  await updateSummaries(transaction, sql`select unnest(${wordIds}::text[])`, now);
}
