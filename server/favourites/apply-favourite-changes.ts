import { clamp } from "date-fns/clamp";

import type { FavouriteChange } from "../../contract/favourites";
import { runUserTransaction } from "../accounts/users";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";

const UNIX_EPOCH = new Date(0);

type FavouriteRow = { word_id: string; is_favourite: boolean; changed_at: Date };

/** Returns each word's latest change. Of changes with equal times, the last in `changes` wins. */
function collapseChanges(changes: FavouriteChange[], now: Date): FavouriteRow[] {
  const rowsByWordId = new Map<string, FavouriteRow>();
  for (const { wordId, isFavourite, changedAt } of changes) {
    // Unclamped, a time from a device clock in the future would win over every later change.
    const changeTime = clamp(changedAt ?? now, { start: UNIX_EPOCH, end: now });
    const previousRow = rowsByWordId.get(wordId);
    if (!previousRow || previousRow.changed_at <= changeTime) {
      rowsByWordId.set(wordId, {
        word_id: wordId,
        is_favourite: isFavourite,
        changed_at: changeTime,
      });
    }
  }
  return [...rowsByWordId.values()];
}

/** Returns the ids that are or once were published. A pending proposal counts as unknown. */
async function findKnownWordIds(database: Database, wordIds: string[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom("words")
    .select("id")
    .where("id", "=", (builder) => builder.fn.any(builder.val(wordIds)))
    .where("created_at", "is not", null)
    .execute();
  return new Set(rows.map((row) => row.id));
}

async function upsertFavourites(
  transaction: Database,
  userId: string,
  rows: FavouriteRow[],
): Promise<void> {
  await transaction
    .insertInto("favourites")
    .values(rows.map((row) => ({ ...row, user_id: userId })))
    .onConflict((conflict) =>
      conflict
        .columns(["user_id", "word_id"])
        .doUpdateSet((builder) => ({
          is_favourite: builder.ref("excluded.is_favourite"),
          changed_at: builder.ref("excluded.changed_at"),
        }))
        .whereRef("favourites.changed_at", "<=", "excluded.changed_at"),
    )
    .execute();
}

/** Applies `changes` with the last writer winning per word. Returns the unknown word ids. */
export async function applyFavouriteChanges(
  { database, clock }: ServerContext,
  userId: string,
  changes: FavouriteChange[],
): Promise<string[]> {
  const rows = collapseChanges(changes, clock.now());
  const wordIds = rows.map((row) => row.word_id);
  const knownWordIds = await findKnownWordIds(database, wordIds);
  const acceptedRows = rows.filter((row) => knownWordIds.has(row.word_id));
  if (acceptedRows.length > 0) {
    await runUserTransaction(database, userId, (transaction) =>
      upsertFavourites(transaction, userId, acceptedRows),
    );
  }
  return wordIds.filter((wordId) => !knownWordIds.has(wordId));
}
