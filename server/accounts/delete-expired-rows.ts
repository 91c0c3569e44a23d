import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { Database } from "../database/connection";

/** Frees storage only: every query already ignores expired rows. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of ["sessions", "sign_in_codes", "quota_usages"] as const) {
    await database.deleteFrom(table).where("expires_at", "<=", now).execute();
  }
  await database.deleteFrom("submission_counts").where("date", "<", getBrasiliaDate(now)).execute();
}
