import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { lockWords } from "../words/word-locks";

export type LockedDefinition = Awaited<ReturnType<typeof readDefinition>>;

export function readDefinition(transaction: Database, definitionId: string) {
  return transaction
    .selectFrom("definitions")
    .select([
      "id",
      "word_id",
      "author_id",
      "text",
      "class",
      "status",
      "is_visible",
      "flag_count",
      "flagged_at",
      "revision",
    ])
    .where("id", "=", definitionId)
    .executeTakeFirstOrThrow(() => new ApiError("definition_not_found"));
}

/**
 * Locks the definition's word, together with `otherWordIds`, and returns the definition's state
 * under that lock.
 */
export async function lockDefinition(
  transaction: Database,
  definitionId: string,
  otherWordIds: string[] = [],
): Promise<LockedDefinition> {
  const { word_id: wordId } = await readDefinition(transaction, definitionId);
  await lockWords(transaction, [wordId, ...otherWordIds]);
  const definition = await readDefinition(transaction, definitionId);
  // A spelling correction can move the definition to another word before the lock is granted.
  return definition.word_id === wordId
    ? definition
    : lockDefinition(transaction, definitionId, otherWordIds);
}
