import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { Api, ServerContext } from "../context";
import type { Database } from "../database/connection";
import { registerPeriodicTask } from "../periodic-task";

/** Frees storage only: every query already ignores expired rows. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of ["sessions", "sign_in_codes", "quota_usages"] as const) {
    await database.deleteFrom(table).where("expires_at", "<=", now).execute();
  }
  await database.deleteFrom("submission_counts").where("date", "<", getBrasiliaDate(now)).execute();
}

export function registerExpiredRowCleanup(api: Api, { database, clock }: ServerContext): void {
  registerPeriodicTask(api, clock, {
    name: "Deleting expired rows",
    intervalMinutes: 10,
    run: (now) => deleteExpiredRows(database, now),
  });
}
