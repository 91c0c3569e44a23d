import { sql } from "kysely";

import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { Database } from "../database/connection";
import { listDailyPicks, type DailyPick } from "./daily-picks";
import { fillSlots, listEmptySlots } from "./pick-schedule";
import { isPopularPickStale, recomputePopularPick } from "./popular-pick";

async function updateStalePicks(transaction: Database, now: Date): Promise<void> {
  // This lock admits readers. A process that waited for it finds nothing left to update.
  await sql`lock table daily_picks in exclusive mode`.execute(transaction);
  const picks = await listDailyPicks(transaction, getBrasiliaDate(now));
  await fillSlots(transaction, listEmptySlots(picks, now), now);
  if (isPopularPickStale(picks, now)) {
    await recomputePopularPick(transaction, picks, now);
  }
}

/** Brings the stored picks up to date for `now` and returns them. Safe to call concurrently. */
export async function refreshPicks(database: Database, now: Date): Promise<DailyPick[]> {
  const today = getBrasiliaDate(now);
  const picks = await listDailyPicks(database, today);
  if (listEmptySlots(picks, now).length === 0 && !isPopularPickStale(picks, now)) {
    return picks;
  }
  await database.transaction().execute((transaction) => updateStalePicks(transaction, now));
  return listDailyPicks(database, today);
}
