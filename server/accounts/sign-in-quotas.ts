import { addHours } from "date-fns/addHours";
import { sql } from "kysely";

import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";

/** Permits `maxPerHour` actions under `keyHash` in any 60 minutes. */
export type Quota = { keyHash: Buffer; maxPerHour: number };

/**
 * Counts one action against `quota` and returns the usage id, or throws "too_many_attempts". The
 * key stays locked, for every process, until `transaction` ends.
 */
export async function consumeQuota(
  transaction: Database,
  quota: Quota,
  now: Date,
): Promise<string> {
  await sql`select pg_advisory_xact_lock(${quota.keyHash.readBigInt64BE()})`.execute(transaction);
  const { usageCount } = await transaction
    .selectFrom("quota_usages")
    .select(sql<number>`count(*)::integer`.as("usageCount"))
    .where("key_hash", "=", quota.keyHash)
    .where("expires_at", ">", now)
    .executeTakeFirstOrThrow();
  if (usageCount >= quota.maxPerHour) {
    throw new ApiError("too_many_attempts");
  }
  const usage = await transaction
    .insertInto("quota_usages")
    .values({ key_hash: quota.keyHash, expires_at: addHours(now, 1) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return usage.id;
}

export async function refundQuotas(database: Database, usageIds: string[]): Promise<void> {
  await database.deleteFrom("quota_usages").where("id", "in", usageIds).execute();
}
