import type { VoteResult, VoteValue } from "../../contract/definitions";
import { runUserTransaction } from "../accounts/users";
import type { ServerContext } from "../context";
import { refreshWords } from "../words/refresh-words";
import { assertCanVoteOrFlag } from "./definition-rules";
import { lockDefinition } from "./lock-definition";

/** Replaces the user's vote with `value`; null removes it. Repeating a call keeps the score. */
export function setVote(
  { database, clock }: ServerContext,
  userId: string,
  { definitionId, value }: { definitionId: string; value: VoteValue | null },
): Promise<VoteResult> {
  const now = clock.now();
  return runUserTransaction(database, userId, async (transaction) => {
    const definition = await lockDefinition(transaction, definitionId);
    assertCanVoteOrFlag(definition, userId);
    const previousVote = await transaction
      .deleteFrom("votes")
      .where("user_id", "=", userId)
      .where("definition_id", "=", definitionId)
      .returning("value")
      .executeTakeFirst();
    if (value !== null) {
      await transaction
        .insertInto("votes")
        .values({ user_id: userId, definition_id: definitionId, value, created_at: now })
        .execute();
    }
    const score = definition.score - (previousVote?.value ?? 0) + (value ?? 0);
    await transaction
      .updateTable("definitions")
      .set({ score })
      .where("id", "=", definitionId)
      .execute();
    await refreshWords(transaction, { wordIds: [definition.word_id], kind: "score", now });
    return { score, myVote: value };
  });
}
