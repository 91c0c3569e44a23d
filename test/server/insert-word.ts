import type { Insertable } from "kysely";

import { getSearchKey, normalizeText } from "../../contract/text";
import type { Database, Tables } from "../../server/database/connection";
import { refreshWords } from "../../server/words/refresh-words";

const IMPORT_TIME = new Date("2027-01-01T12:00:00Z");

/** Inserts a noun with one published definition per item of `texts`. Returns the definition ids. */
export async function insertWord(
  database: Database,
  lemma: string,
  texts: string[],
  columns: Partial<Insertable<Tables["words"]>> = {},
): Promise<string[]> {
  const wordClass = columns.class ?? "substantivo";
  await database
    .insertInto("words")
    .values({
      id: lemma,
      normalized: normalizeText(lemma),
      search_key: getSearchKey(lemma),
      class: wordClass,
      ...columns,
    })
    .execute();
  const rows = await database
    .insertInto("definitions")
    .values(
      texts.map((text, position) => ({
        word_id: lemma,
        source: "verbete" as const,
        text,
        position,
        class: wordClass,
        is_slang: false,
        status: "published" as const,
        created_at: IMPORT_TIME,
        updated_at: IMPORT_TIME,
      })),
    )
    .returning("id")
    .execute();
  await database
    .transaction()
    .execute((transaction) =>
      refreshWords(transaction, { wordIds: [lemma], kind: "visibility", now: IMPORT_TIME }),
    );
  return rows.map((row) => row.id);
}
