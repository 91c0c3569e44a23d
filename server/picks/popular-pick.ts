import { millisecondsInHour } from "date-fns/constants";
import { sql } from "kysely";

import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { Database } from "../database/connection";
import { findCurrentPick, saveDailyPick, type DailyPick } from "./daily-picks";
import { selectFeaturableWords } from "./featurable-words";
import { selectLatestWords } from "./latest-words";

/** Returns whole hours since the Unix epoch. Brasília's hours start at the same instants. */
export function getEpochHour(instant: Date): number {
  return Math.floor(instant.getTime() / millisecondsInHour);
}

export function isPopularPickStale(picks: DailyPick[], now: Date): boolean {
  const pick = findCurrentPick(picks, "popular", getBrasiliaDate(now));
  return !pick || getEpochHour(pick.pickedAt) < getEpochHour(now);
}

function findMostViewedWord(database: Database, date: string) {
  // Sorting in the subquery lets PostgreSQL stop at the first featurable word.
  const viewCounts = database
    .selectFrom("word_views")
    .select((builder) => ["word_id", builder.fn.countAll().as("view_count")])
    .where("date", "=", date)
    .groupBy("word_id")
    .orderBy("view_count", "desc")
    .orderBy("word_id");
  return selectFeaturableWords(database)
    .innerJoin(viewCounts.as("view_counts"), "view_counts.word_id", "words.id")
    .select("words.id")
    .orderBy("view_count", "desc")
    .orderBy("view_counts.word_id")
    .limit(1)
    .executeTakeFirst();
}

/** Returns the word shown before the first view: a common slang noun, or else the latest word. */
async function findInitialWord(database: Database) {
  const slangWord = await selectFeaturableWords(database)
    .select("words.id")
    .where("words.collection", "=", "slang")
    .where("words.is_slang", "=", true)
    .where("words.class", "=", "substantivo")
    .orderBy("words.frequency", "desc")
    // Every frequency is 0 until the open sources are imported. Loanwords then go last.
    .orderBy(sql`words.syllables = '[]'`)
    .orderBy("words.shuffle_key")
    .limit(1)
    .executeTakeFirst();
  return slangWord ?? selectLatestWords(database).select("words.id").limit(1).executeTakeFirst();
}

/** Stores today's most viewed word. Without views, the previous popular word stays. */
export async function recomputePopularPick(
  transaction: Database,
  picks: DailyPick[],
  now: Date,
): Promise<void> {
  const date = getBrasiliaDate(now);
  const word =
    (await findMostViewedWord(transaction, date)) ??
    findCurrentPick(picks, "popular", date)?.word ??
    (await findInitialWord(transaction));
  if (word) {
    await saveDailyPick(transaction, { kind: "popular", date, word_id: word.id, picked_at: now });
  }
}
