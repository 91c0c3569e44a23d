import type { Insertable } from "kysely";

import { getSearchKey, normalizeText } from "../../contract/text";
import type { Database, Tables } from "../../server/database/connection";
import { refreshWords } from "../../server/words/refresh-words";

export const IMPORT_TIME = new Date("2027-01-01T12:00:00Z");

export type WordColumns = Partial<Insertable<Tables["words"]>>;

/** Inserts `wordIds`, each with a published definition per item of `texts`. Returns the definition ids. */
export async function insertWordRows(
  database: Database,
  wordIds: string[],
  texts: string[],
  columns: WordColumns,
): Promise<string[]> {
  const wordClass = columns.class ?? "substantivo";
  const wordRows = wordIds.map((id) => ({
    id,
    normalized: normalizeText(id),
    search_key: getSearchKey(id),
    class: wordClass,
    ...columns,
  }));
  const definitionRows = wordIds.flatMap((wordId) =>
    texts.map((text, position) => ({
      word_id: wordId,
      source: "verbete" as const,
      text,
      position,
      class: wordClass,
      is_slang: false,
      status: "published" as const,
      created_at: IMPORT_TIME,
      updated_at: IMPORT_TIME,
    })),
  );
  await database.insertInto("words").values(wordRows).execute();
  const definitions = await database
    .insertInto("definitions")
    .values(definitionRows)
    .returning("id")
    .execute();
  return definitions.map(({ id }) => id);
}

/** Inserts a noun with one published definition per item of `texts`. Returns the definition ids. */
export async function insertWord(
  database: Database,
  lemma: string,
  texts: string[],
  columns: WordColumns = {},
): Promise<string[]> {
  const definitionIds = await insertWordRows(database, [lemma], texts, columns);
  await database
    .transaction()
    .execute((transaction) =>
      refreshWords(transaction, { wordIds: [lemma], kind: "visibility", now: IMPORT_TIME }),
    );
  return definitionIds;
}
