import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { Api, ServerContext } from "../context";
import type { Database } from "../database/connection";

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

/** Frees storage only: every query already ignores expired rows. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of ["sessions", "sign_in_codes", "quota_usages"] as const) {
    await database.deleteFrom(table).where("expires_at", "<=", now).execute();
  }
  await database.deleteFrom("submission_counts").where("date", "<", getBrasiliaDate(now)).execute();
}

export function registerExpiredRowCleanup(api: Api, { database, clock }: ServerContext): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) =>
      api.log.error(error, "Deleting expired rows failed"),
    );
  }, CLEANUP_INTERVAL_MS);
  api.addHook("onClose", async () => clearInterval(timer));
}
