import type { Insertable, Updateable } from "kysely";
import times from "lodash/times";

import type { Database, Tables } from "../../server/database/connection";
import { refreshWordSummaries } from "../../server/words/refresh-summaries";
import { refreshWords } from "../../server/words/refresh-words";

const CREATION_TIME = new Date("2027-01-01T12:00:00Z");

/** Inserts `wordCount` published nouns in bulk, named `prefix` plus an index. Returns their ids. */
export async function insertNumberedWords(
  database: Database,
  prefix: string,
  wordCount: number,
  columns: Partial<Insertable<Tables["words"]>> = {},
): Promise<string[]> {
  const wordIds = times(wordCount, (index) => `${prefix}${index}`);
  await database
    .insertInto("words")
    .values(
      wordIds.map((id) => ({
        id,
        normalized: id,
        search_key: id,
        class: "substantivo",
        ...columns,
      })),
    )
    .execute();
  await database
    .insertInto("definitions")
    .values(
      wordIds.map((id) => ({
        word_id: id,
        source: "verbete",
        text: "Definição escrita para os testes.",
        class: "substantivo",
        is_slang: false,
        status: "published",
        created_at: CREATION_TIME,
        updated_at: CREATION_TIME,
      })),
    )
    .execute();
  await refreshWordSummaries(database, wordIds, CREATION_TIME);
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
    await refreshWords(transaction, { wordIds: [wordId], kind: "visibility", now: CREATION_TIME });
  });
}
