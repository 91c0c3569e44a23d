import type { FlagReason } from "../../contract/definitions";
import { FLAG_COUNT_THRESHOLD } from "../../contract/limits";
import { runUserTransaction } from "../accounts/users";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { refreshWords } from "../words/refresh-words";
import { assertCanVoteOrFlag } from "./definition-rules";
import { lockDefinition, type LockedDefinition } from "./lock-definition";
import { getDefinition } from "./select-definitions";

type FlagResult = { isHidden: boolean };

async function incrementFlagCount(
  transaction: Database,
  definition: LockedDefinition,
  now: Date,
): Promise<FlagResult> {
  const flagCount = definition.flag_count + 1;
  const isHidden = flagCount >= FLAG_COUNT_THRESHOLD;
  await transaction
    .updateTable("definitions")
    .set({
      flag_count: flagCount,
      flagged_at: definition.flagged_at ?? now,
      status: isHidden ? "hidden" : "published",
    })
    .where("id", "=", definition.id)
    .execute();
  if (isHidden) {
    await refreshWords(transaction, { wordIds: [definition.word_id], kind: "visibility", now });
  }
  return { isHidden };
}

/** A user's second flag on a definition changes nothing, even after the first was settled. */
export function flagDefinition(
  { database, clock }: ServerContext,
  userId: string,
  { definitionId, reason }: { definitionId: string; reason: FlagReason },
): Promise<FlagResult> {
  const now = clock.now();
  return runUserTransaction(database, userId, async (transaction) => {
    const definition = await lockDefinition(transaction, definitionId);
    const { isFlaggedByMe } = await getDefinition(transaction, definitionId, userId);
    if (isFlaggedByMe) {
      return { isHidden: !definition.is_visible };
    }
    assertCanVoteOrFlag(definition, userId);
    await transaction
      .insertInto("flags")
      .values({ user_id: userId, definition_id: definitionId, reason, created_at: now })
      .execute();
    return incrementFlagCount(transaction, definition, now);
  });
}
