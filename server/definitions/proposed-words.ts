import { sql } from "kysely";

import type { WordClass } from "../../contract/grammar";
import { isValidNewLemma } from "../../contract/new-lemma";
import { getSearchKey, normalizeText } from "../../contract/text";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";

/** Inserts `lemma` as an unpublished word unless it exists. In both cases its row ends up locked. */
export async function proposeWord(
  transaction: Database,
  lemma: string,
  wordClass: WordClass,
): Promise<void> {
  if (!isValidNewLemma(lemma)) {
    throw new ApiError("invalid_lemma");
  }
  // Unlike `doNothing`, the no-op update locks the row, so a concurrent request cannot delete it.
  await transaction
    .insertInto("words")
    .values({
      id: lemma,
      normalized: normalizeText(lemma),
      search_key: getSearchKey(lemma),
      class: wordClass,
      is_member_word: true,
    })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ class: sql`words.class` }))
    .execute();
}

/** Deletes those of the locked `wordIds` that were never published and have no definition left. */
export async function deleteEmptyProposedWords(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  await sql`
    delete from words
    where id = any(${wordIds}) and is_member_word and created_at is null
      and not exists (select from definitions where word_id = words.id)
  `.execute(transaction);
}
