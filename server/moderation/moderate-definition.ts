import compact from "lodash/compact";

import type { Definition, DefinitionStatus } from "../../contract/definitions";
import type { ModerationAction, ModerationDecision } from "../../contract/moderation";
import { runUserTransaction } from "../accounts/users";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { findWordBySpelling } from "../definitions/find-word-by-spelling";
import { lockDefinition, type LockedDefinition } from "../definitions/lock-definition";
import { getDefinition } from "../definitions/select-definitions";
import { ApiError } from "../http/api-error";
import { refreshWords } from "../words/refresh-words";
import { correctSpelling } from "./correct-spelling";
import { isStaleDecision } from "./is-stale-decision";

const STATUS_BY_ACTION: Record<ModerationAction, DefinitionStatus> = {
  publish: "published",
  reject: "rejected",
  hide: "hidden",
};

type DecisionRequest = ModerationDecision & { id: string; action: ModerationAction };

/** Sets the status, settles the flags and records the decision. */
async function applyDecision(
  transaction: Database,
  definition: LockedDefinition,
  { action, moderatorId, now }: { action: ModerationAction; moderatorId: string; now: Date },
): Promise<void> {
  await transaction
    .updateTable("definitions")
    .set({
      status: STATUS_BY_ACTION[action],
      flag_count: 0,
      flagged_at: null,
      revision: definition.revision + 1,
      updated_at: now,
    })
    .where("id", "=", definition.id)
    .execute();
  await transaction
    .updateTable("flags")
    .set({ is_settled: true })
    .where("definition_id", "=", definition.id)
    .execute();
  await transaction
    .insertInto("moderation_decisions")
    .values({
      definition_id: definition.id,
      author_id: definition.author_id,
      moderator_id: moderatorId,
      action,
      previous_status: definition.status,
      created_at: now,
    })
    .execute();
}

export function moderateDefinition(
  { database, clock }: ServerContext,
  moderatorId: string,
  { id, action, revision, lemma }: DecisionRequest,
): Promise<Definition> {
  const now = clock.now();
  return runUserTransaction(database, moderatorId, async (transaction) => {
    const existingWord = lemma ? await findWordBySpelling(transaction, lemma) : undefined;
    const definition = await lockDefinition(transaction, id, compact([existingWord?.id]));
    if (isStaleDecision(definition, { action, revision })) {
      throw new ApiError("stale_decision");
    }
    const wordId =
      action === "publish" && lemma
        ? await correctSpelling(transaction, definition, { lemma, existingWord })
        : definition.word_id;
    await applyDecision(transaction, definition, { action, moderatorId, now });
    await refreshWords(transaction, { wordIds: [wordId], kind: "visibility", now });
    return getDefinition(transaction, id, moderatorId);
  });
}
