import { sql } from "kysely";

import type { Database } from "../database/connection";

/** "score" for a vote; "visibility" for any other change to a word's definitions. */
export type WordChangeKind = "score" | "visibility";

const DICTIONARY_LOCK_KEY = sql`hashtext('dictionary_write')`;

/** Taken by the import before it writes. Until it commits, only "score" changes run beside it. */
export async function lockDictionary(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${DICTIONARY_LOCK_KEY})`.execute(transaction);
}

/** The subquery of `wordIds` and of the words whose gloss may quote one of them. */
export function selectAffectedWordIds(wordIds: string[]) {
  return sql`
    select unnest(${wordIds}::text[]) collate "C"
    union select word_id from definitions where reference_word_id = any(${wordIds})
  `;
}

/**
 * Serializes changes to `wordIds`. Every transaction calls it once, before it writes to the words'
 * definitions; the fixed lock order prevents deadlocks.
 */
export async function lockWords(
  transaction: Database,
  wordIds: string[],
  kind: WordChangeKind = "visibility",
): Promise<void> {
  if (kind === "visibility") {
    await sql`select pg_advisory_xact_lock_shared(${DICTIONARY_LOCK_KEY})`.execute(transaction);
  }
  await sql`
    select from words where id in (${selectAffectedWordIds(wordIds)})
    order by id for no key update
  `.execute(transaction);
}
