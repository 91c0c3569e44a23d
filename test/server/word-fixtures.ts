import type { Updateable } from "kysely";
import times from "lodash/times";

import type { Database, Tables } from "../../server/database/connection";
import { refreshWordSummaries } from "../../server/words/refresh-summaries";
import { refreshWords } from "../../server/words/refresh-words";
import { IMPORT_TIME, insertWordRows, type WordColumns } from "./insert-word";

/** Inserts `wordCount` published nouns in bulk, named `prefix` plus an index. Returns their ids. */
export async function insertNumberedWords(
  database: Database,
  prefix: string,
  wordCount: number,
  columns: WordColumns = {},
): Promise<string[]> {
  const wordIds = times(wordCount, (index) => `${prefix}${index}`);
  await insertWordRows(database, wordIds, ["Definição escrita para os testes."], columns);
  await refreshWordSummaries(database, wordIds, IMPORT_TIME);
  return wordIds;
}

/** Sets `columns` on the last definition of `wordId` and refreshes the word. */
export async function updateLastDefinition(
  database: Database,
  wordId: string,
  columns: Updateable<Tables["definitions"]>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const lastDefinitionId = transaction
      .selectFrom("definitions")
      .select("id")
      .where("word_id", "=", wordId)
      .orderBy("id", "desc")
      .limit(1);
    await transaction
      .updateTable("definitions")
      .set(columns)
      .where("id", "=", lastDefinitionId)
      .execute();
    await refreshWords(transaction, { wordIds: [wordId], kind: "visibility", now: IMPORT_TIME });
  });
}
