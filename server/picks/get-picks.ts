import { getBrasiliaDate } from "../../contract/brasilia-time";
import type { PickedWord, Picks } from "../../contract/picks";
import type { Database } from "../database/connection";
import type { PickKind } from "../database/tables/picks";
import { ApiError } from "../http/api-error";
import { findCurrentPick } from "./daily-picks";
import { listUpcomingDates } from "./pick-schedule";
import { refreshPicks } from "./refresh-picks";

export async function getPicks(database: Database, now: Date): Promise<Picks> {
  const today = getBrasiliaDate(now);
  const picks = await refreshPicks(database, now);

  function getPickedWord(kind: PickKind, date: string): PickedWord {
    // A dictionary without discovery words has only a popular pick; an empty one has no pick.
    const pick = findCurrentPick(picks, kind, date) ?? findCurrentPick(picks, "popular", date);
    if (!pick) {
      throw new ApiError("service_unavailable");
    }
    return pick.word;
  }

  function getScheduledWords(date: string) {
    return { date, day: getPickedWord("day", date), week: getPickedWord("week", date) };
  }

  return {
    ...getScheduledWords(today),
    popular: getPickedWord("popular", today),
    upcoming: listUpcomingDates(today).map(getScheduledWords),
  };
}
