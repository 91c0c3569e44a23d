import { sql } from "kysely";

import { getBrasiliaDate } from "../../contract/brasilia-time";
import { MAX_DEFINITIONS_PER_DAY } from "../../contract/limits";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";

/** Counts a submission on the Brasília date of `now`, or throws "daily_limit". */
export async function countSubmission(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const { count } = await transaction
    .insertInto("submission_counts")
    .values({ user_id: userId, date: getBrasiliaDate(now), count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["user_id", "date"])
        .doUpdateSet({ count: sql`submission_counts.count + 1` }),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  if (count > MAX_DEFINITIONS_PER_DAY) {
    throw new ApiError("daily_limit");
  }
}
