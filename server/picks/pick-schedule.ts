import { sql } from "kysely";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { addCalendarDays, getBrasiliaDate } from "../../contract/brasilia-time";
import { PICK_SCHEDULE_DAYS } from "../../contract/limits";
import type { Database } from "../database/connection";
import { saveDailyPick, type DailyPick } from "./daily-picks";
import { selectFeaturableWords } from "./featurable-words";

const DAYS_PER_WEEK = 7;

/** The period, from `date` to `lastDate` inclusive, in which one pick is shown. */
type PickSlot = { kind: "day" | "week"; date: string; lastDate: string };

export function listUpcomingDates(today: string): string[] {
  return range(1, PICK_SCHEDULE_DAYS + 1).map((dayCount) => addCalendarDays(today, dayCount));
}

function getMondayOfWeek(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addCalendarDays(date, -daysSinceMonday);
}

/** Lists the slots from today to the end of the schedule that have no item in `picks`. */
export function listEmptySlots(picks: DailyPick[], now: Date): PickSlot[] {
  const today = getBrasiliaDate(now);
  const dates = [today, ...listUpcomingDates(today)];
  const daySlots = dates.map((date): PickSlot => ({ kind: "day", date, lastDate: date }));
  const weekSlots = uniq(dates.map(getMondayOfWeek)).map((date): PickSlot => ({
    kind: "week",
    date,
    lastDate: addCalendarDays(date, DAYS_PER_WEEK - 1),
  }));
  return sortBy([...daySlots, ...weekSlots], "date").filter(
    (slot) => !picks.some((pick) => pick.kind === slot.kind && pick.date === slot.date),
  );
}

/**
 * Lists words that were never picked, in random order, then the least recently picked. A year has
 * about 418 slots, so the collection needs more words than that to avoid a repeat within it.
 */
function listNextDiscoveryWords(database: Database, wordCount: number) {
  return selectFeaturableWords(database)
    .leftJoin("pick_history", "pick_history.word_id", "words.id")
    .select("words.id")
    .where("words.collection", "=", "discovery")
    .orderBy("pick_history.last_date", (order) => order.asc().nullsFirst())
    .orderBy(sql`random()`)
    .limit(wordCount)
    .execute();
}

async function savePickHistory(
  database: Database,
  wordId: string,
  lastDate: string,
): Promise<void> {
  await database
    .insertInto("pick_history")
    .values({ word_id: wordId, last_date: lastDate })
    .onConflict((conflict) => conflict.column("word_id").doUpdateSet({ last_date: lastDate }))
    .execute();
}

/** Stores a pick for each of `slots`. They stay empty while no discovery word is featurable. */
export async function fillSlots(
  transaction: Database,
  slots: PickSlot[],
  now: Date,
): Promise<void> {
  const words = await listNextDiscoveryWords(transaction, slots.length);
  for (const [index, { kind, date, lastDate }] of slots.entries()) {
    const word = words[index % words.length];
    if (!word) {
      return;
    }
    await saveDailyPick(transaction, { kind, date, word_id: word.id, picked_at: now });
    await savePickHistory(transaction, word.id, lastDate);
  }
}
