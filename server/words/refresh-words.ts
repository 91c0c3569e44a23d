import { sql } from "kysely";

import type { Database } from "../database/connection";

export const DICTIONARY_CHANNEL = "dictionary_changed";
const MAX_GLOSS_LENGTH = 160;

/** The spec's order for the definitions of a word. */
export const DEFINITION_ORDER = sql`definitions.score desc, definitions.created_at, definitions.position, definitions.id`;

/**
 * Serializes changes to `wordIds`. Every transaction calls it once, before it writes to the words'
 * definitions; the fixed lock order prevents deadlocks.
 */
export async function lockWords(transaction: Database, wordIds: string[]): Promise<void> {
  await sql`select from words where id = any(${wordIds}) order by id for no key update`.execute(
    transaction,
  );
}

/** Recomputes the columns of `words` that summarize visible definitions. Returns the changed ids. */
export async function refreshWordSummaries(
  transaction: Database,
  wordIds: string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with summaries as (
      select
        words.id,
        best.id is not null as is_published,
        case
          when length(best.text) > ${MAX_GLOSS_LENGTH}
            then regexp_replace(left(best.text, ${MAX_GLOSS_LENGTH}), '[,;:]? [^ ]*$', '') || '…'
          else coalesce(best.text, '')
        end as gloss,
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
      where words.id = any(${wordIds})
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

/** Makes every API process clear its response cache when `transaction` commits. */
export async function notifyDictionaryChanged(transaction: Database): Promise<void> {
  await sql`notify ${sql.id(DICTIONARY_CHANNEL)}`.execute(transaction);
}

type WordChange = {
  wordIds: string[];
  /** "score" after a vote; "visibility" after a definition was published, hidden or deleted. */
  kind: "score" | "visibility";
  now: Date;
};

/** The last step of every transaction that changes a word: updates its gloss and indexes. */
export async function refreshWords(
  transaction: Database,
  { wordIds, kind, now }: WordChange,
): Promise<void> {
  const changedWordIds = await refreshWordSummaries(transaction, wordIds, now);
  if (kind === "visibility" || changedWordIds.length > 0) {
    await notifyDictionaryChanged(transaction);
  }
}
