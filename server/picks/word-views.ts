import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { computeKeyedHash } from "../keyed-hash";

/** Counts one view of `wordId` per `readerId` and Brasília date. */
export async function recordView(
  { database, clock, settings }: ServerContext,
  wordId: string,
  readerId: string,
): Promise<void> {
  await database
    .selectFrom("words")
    .select("id")
    .where("id", "=", wordId)
    .where("is_published", "=", true)
    .executeTakeFirstOrThrow(() => new ApiError("word_not_found"));

  const date = getBrasiliaDate(clock.now());
  // With the date and the word in the hash, no two rows can be linked to the same reader.
  const readerHash = computeKeyedHash(settings.secret, ["view", date, wordId, readerId]);
  await database
    .insertInto("word_views")
    .values({ date, word_id: wordId, reader_hash: readerHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteExpiredViews(database: Database, now: Date): Promise<void> {
  await database.deleteFrom("word_views").where("date", "<", getBrasiliaDate(now)).execute();
}
