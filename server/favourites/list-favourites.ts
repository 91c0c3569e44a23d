import type { Favourite } from "../../contract/favourites";
import type { Database } from "../database/connection";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";

/** Lists all favourites of `userId`, newest first. An unpublished word has an empty gloss. */
export async function listFavourites(database: Database, userId: string): Promise<Favourite[]> {
  const rows = await database
    .selectFrom("favourites")
    .innerJoin("words", "words.id", "favourites.word_id")
    .select([...WORD_SUMMARY_COLUMNS, "favourites.changed_at as addedAt"])
    .where("favourites.user_id", "=", userId)
    .where("favourites.is_favourite", "=", true)
    .orderBy("favourites.changed_at", "desc")
    .orderBy("favourites.sequence_number", "desc")
    .execute();
  return rows.map((row) => ({ ...row, addedAt: row.addedAt.toISOString() }));
}
