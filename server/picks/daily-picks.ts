import { sql } from "kysely";

import { addCalendarDays } from "../../contract/brasilia-time";
import { PICK_SCHEDULE_DAYS } from "../../contract/limits";
import type { PickedWord } from "../../contract/picks";
import type { Database, Tables } from "../database/connection";
import type { PickKind } from "../database/tables/picks";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";
import { selectFeaturableWords } from "./featurable-words";

// The schedule has 19 picks. The rest are earlier ones, which stay when none can replace them.
const MAX_PICK_COUNT = 40;

export type DailyPick = { kind: PickKind; date: string; pickedAt: Date; word: PickedWord };

/** Lists scheduled and recent picks by descending date, omitting words that aren't featurable. */
export async function listDailyPicks(database: Database, today: string): Promise<DailyPick[]> {
  const rows = await selectFeaturableWords(database)
    .innerJoin("daily_picks", "daily_picks.word_id", "words.id")
    .select([...WORD_SUMMARY_COLUMNS, "words.syllables"])
    .select(["kind", "picked_at as pickedAt", sql<string>`date::text`.as("date")])
    .where("date", "<=", addCalendarDays(today, PICK_SCHEDULE_DAYS))
    .orderBy("daily_picks.date", "desc")
    .limit(MAX_PICK_COUNT)
    .execute();
  return rows.map(({ kind, date, pickedAt, ...word }) => ({ kind, date, pickedAt, word }));
}

/** Returns the pick of `kind` in effect on `date`: the last one stays until a new one exists. */
export function findCurrentPick(
  picks: DailyPick[],
  kind: PickKind,
  date: string,
): DailyPick | undefined {
  return picks.find((pick) => pick.kind === kind && pick.date <= date);
}

export async function saveDailyPick(database: Database, row: Tables["daily_picks"]): Promise<void> {
  await database
    .insertInto("daily_picks")
    .values(row)
    .onConflict((conflict) => conflict.columns(["date", "kind"]).doUpdateSet(row))
    .execute();
}
