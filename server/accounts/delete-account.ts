import { sql } from "kysely";

import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { deleteEmptyProposedWords } from "../definitions/proposed-words";
import { refreshWords } from "../words/refresh-words";
import { lockWords } from "../words/word-locks";
import { runUserTransaction } from "./users";

type DeletionOptions = { publishedDefinitions: "keep" | "delete" };

/** Returns the words with a definition that the user wrote, voted on or flagged. */
async function listAffectedWordIds(transaction: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ word_id: string }>`
    select distinct word_id from definitions
    where id in (
      select id from definitions where author_id = ${userId}
      union all select definition_id from votes where user_id = ${userId}
      union all select definition_id from flags where user_id = ${userId}
    )
  `.execute(transaction);
  return rows.map((row) => row.word_id);
}

async function deleteUserVotes(transaction: Database, userId: string): Promise<void> {
  await sql`
    with deleted_votes as (delete from votes where user_id = ${userId} returning *)
    update definitions set score = score - deleted_votes.value
    from deleted_votes where definitions.id = deleted_votes.definition_id
  `.execute(transaction);
}

/** A published definition leaves the flagged queue with its last flag. A hidden one stays in it. */
async function deleteUserFlags(transaction: Database, userId: string): Promise<void> {
  await sql`
    with deleted_flags as (delete from flags where user_id = ${userId} returning *)
    update definitions set
      flag_count = flag_count - 1,
      flagged_at = case when flag_count = 1 and status = 'published' then null else flagged_at end
    from deleted_flags
    where definitions.id = deleted_flags.definition_id and not deleted_flags.is_settled
  `.execute(transaction);
}

/** Returns the ids of the words that lost a visible definition. */
async function deleteUserDefinitions(
  transaction: Database,
  userId: string,
  { publishedDefinitions }: DeletionOptions,
): Promise<string[]> {
  const deletedDefinitions = await transaction
    .deleteFrom("definitions")
    .where("author_id", "=", userId)
    .$if(publishedDefinitions === "keep", (query) => query.where("status", "<>", "published"))
    .returning(["word_id", "is_visible"])
    .execute();
  return deletedDefinitions.filter((row) => row.is_visible).map((row) => row.word_id);
}

/** Sessions, favourites and the user's other rows are deleted by their foreign keys. */
export function deleteAccount(
  { database, clock }: ServerContext,
  userId: string,
  options: DeletionOptions,
): Promise<void> {
  const now = clock.now();
  return runUserTransaction(database, userId, async (transaction) => {
    const wordIds = await listAffectedWordIds(transaction, userId);
    await lockWords(transaction, wordIds);
    await deleteUserVotes(transaction, userId);
    await deleteUserFlags(transaction, userId);
    const reindexedWordIds = await deleteUserDefinitions(transaction, userId, options);
    await deleteEmptyProposedWords(transaction, wordIds);
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
    await refreshWords(transaction, { wordIds: reindexedWordIds, kind: "visibility", now });
    await refreshWords(transaction, { wordIds, kind: "score", now });
  });
}
