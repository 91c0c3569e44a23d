import range from "lodash/range";

import { addCalendarDays } from "../../contract/brasilia-time";
import { PICK_SCHEDULE_DAYS } from "../../contract/limits";
import type { Picks } from "../../contract/picks";
import { createEntry } from "./fixtures";

/** Returns picks from `firstDate` on, in which the word of a date has the lemma "word <date>". */
export function createPicks(firstDate: string): Picks {
  const [today, ...upcoming] = range(PICK_SCHEDULE_DAYS + 1).map((dayOffset) => {
    const date = addCalendarDays(firstDate, dayOffset);
    const word = createEntry(`word ${date}`, `Gloss of ${date}.`);
    return { date, day: word, week: word };
  });
  return { ...today!, popular: today!.day, upcoming };
}
