import { sql } from "kysely";
import uniq from "lodash/uniq";

import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";
import { listMainWords } from "./main-words";

const INNER_SEPARATOR = /.[ -]./;

/** Lists the rows of `expression_terms` for `wordId`, and none for a simple word. */
export function listTermRows(wordId: string, listLemmas: (word: string) => string[]) {
  const mainWords = INNER_SEPARATOR.test(wordId) ? listMainWords(wordId) : [];
  const terms = [...mainWords, ...mainWords.flatMap(listLemmas)].map(getSearchKey);
  return uniq(terms).map((term) => ({ term, word_id: wordId }));
}

/** Indexes those of `wordIds` that are expressions which only members define. */
export async function insertMemberExpressionTerms(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  const expressionIds = wordIds.filter((wordId) => INNER_SEPARATOR.test(wordId));
  for (const wordId of expressionIds) {
    const forms = await transaction
      .selectFrom("forms")
      .select(["form", "word_id"])
      .where(sql<boolean>`search_key = any(${listMainWords(wordId).map(getSearchKey)})`)
      .execute();
    const rows = listTermRows(wordId, (word) =>
      forms.filter(({ form }) => form === word).map((row) => row.word_id),
    );
    await sql`
      insert into expression_terms (term, word_id, is_from_member)
      select unnest(${rows.map(({ term }) => term)}::text[]), id, true
      from words
      where id = ${wordId} and is_published and not exists (
        select from definitions where word_id = words.id and source <> 'member' and not is_retired
      )
      on conflict do nothing
    `.execute(transaction);
  }
}
