import type { Definition, DefinitionDraft } from "../../contract/definitions";
import { runUserTransaction } from "../accounts/users";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { refreshWords } from "../words/refresh-words";
import { lockWords } from "../words/word-locks";
import { countSubmission } from "./daily-limit";
import { assertIsAuthor, assertNotDuplicate } from "./definition-rules";
import { findWordBySpelling } from "./find-word-by-spelling";
import { lockDefinition } from "./lock-definition";
import { deleteEmptyProposedWords, proposeWord } from "./proposed-words";
import { getDefinition } from "./select-definitions";

type Submission = DefinitionDraft & { wordId: string };
type Edit = DefinitionDraft & { id: string };

function mapDraftToColumns(draft: DefinitionDraft) {
  return {
    text: draft.text,
    example: draft.example || null,
    class: draft.class,
    is_slang: draft.isSlang,
    labels: draft.isSlang ? ["slang" as const] : [],
  };
}

/** Locks the submission's word and returns its id. A missing word is proposed in lowercase. */
async function lockOrProposeWord(transaction: Database, submission: Submission): Promise<string> {
  const word = await findWordBySpelling(transaction, submission.wordId);
  const wordId = word?.id ?? submission.wordId.toLowerCase();
  await lockWords(transaction, [wordId]);
  if (!word?.created_at) {
    await proposeWord(transaction, wordId, submission.class);
  }
  return wordId;
}

export function submitDefinition(
  { database, clock }: ServerContext,
  userId: string,
  submission: Submission,
): Promise<Definition> {
  const now = clock.now();
  return runUserTransaction(database, userId, async (transaction) => {
    const wordId = await lockOrProposeWord(transaction, submission);
    await assertNotDuplicate(transaction, { wordId, text: submission.text });
    await countSubmission(transaction, userId, now);
    const { id } = await transaction
      .insertInto("definitions")
      .values({
        ...mapDraftToColumns(submission),
        word_id: wordId,
        source: "member",
        author_id: userId,
        status: "pending",
        created_at: now,
        updated_at: now,
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    return getDefinition(transaction, id, userId);
  });
}

export function editDefinition(
  { database, clock }: ServerContext,
  userId: string,
  { id, ...draft }: Edit,
): Promise<Definition> {
  return runUserTransaction(database, userId, async (transaction) => {
    const definition = await lockDefinition(transaction, id);
    assertIsAuthor(definition, userId);
    if (definition.status !== "pending") {
      throw new ApiError("not_editable");
    }
    await assertNotDuplicate(transaction, { id, wordId: definition.word_id, text: draft.text });
    await transaction
      .updateTable("definitions")
      .set({
        ...mapDraftToColumns(draft),
        revision: definition.revision + 1,
        updated_at: clock.now(),
      })
      .where("id", "=", id)
      .execute();
    return getDefinition(transaction, id, userId);
  });
}

export function deleteDefinition(
  { database, clock }: ServerContext,
  userId: string,
  definitionId: string,
): Promise<void> {
  return runUserTransaction(database, userId, async (transaction) => {
    const definition = await lockDefinition(transaction, definitionId);
    assertIsAuthor(definition, userId);
    await transaction.deleteFrom("definitions").where("id", "=", definitionId).execute();
    const wordIds = [definition.word_id];
    if (definition.is_visible) {
      await refreshWords(transaction, { wordIds, kind: "visibility", now: clock.now() });
    } else {
      await deleteEmptyProposedWords(transaction, wordIds);
    }
  });
}
