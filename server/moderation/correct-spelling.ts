import type { Database } from "../database/connection";
import { assertNotDuplicate } from "../definitions/definition-rules";
import type { findWordBySpelling } from "../definitions/find-word-by-spelling";
import type { LockedDefinition } from "../definitions/lock-definition";
import { deleteEmptyProposedWords, proposeWord } from "../definitions/proposed-words";
import { ApiError } from "../http/api-error";

type Correction = {
  /** The spelling that the moderator typed. Its case is kept, as in "CPF". */
  lemma: string;
  existingWord: Awaited<ReturnType<typeof findWordBySpelling>>;
};

async function assertIsNewWord(transaction: Database, wordId: string): Promise<void> {
  await transaction
    .selectFrom("words")
    .select("id")
    .where("id", "=", wordId)
    .where("created_at", "is", null)
    .executeTakeFirstOrThrow(() => new ApiError("stale_decision"));
}

/**
 * Moves every definition of a proposed word to its corrected spelling and returns the new word id.
 * The caller holds the locks of both words.
 */
export async function correctSpelling(
  transaction: Database,
  definition: LockedDefinition,
  { lemma, existingWord }: Correction,
): Promise<string> {
  const mergeTarget = existingWord?.id === definition.word_id ? undefined : existingWord;
  const wordId = mergeTarget?.id ?? lemma;
  if (wordId === definition.word_id) {
    return wordId;
  }
  await assertIsNewWord(transaction, definition.word_id);
  if (!mergeTarget?.created_at) {
    await proposeWord(transaction, wordId, definition.class);
  }
  await assertNotDuplicate(transaction, { wordId, text: definition.text });
  await transaction
    .updateTable("definitions")
    .set({ word_id: wordId })
    .where("word_id", "=", definition.word_id)
    .execute();
  await deleteEmptyProposedWords(transaction, [definition.word_id]);
  return wordId;
}
