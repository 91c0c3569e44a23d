import { millisecondsInHour } from "date-fns/constants";
import findLast from "lodash/findLast";
import range from "lodash/range";

import type { Language } from "../contract/accounts";
import { addCalendarDays, getBrasiliaDate, getBrasiliaMidnight } from "../contract/brasilia-time";
import { PICK_SCHEDULE_DAYS, RANDOM_WIDGET_INTERVAL_HOURS } from "../contract/limits";
import type { Picks } from "../contract/picks";
import type { WordSummary } from "../contract/word-summary";
import { createWidgetContent, type WidgetContent } from "./content";
import type { WidgetKind } from "./kinds";

const RANDOM_INTERVAL_MS = RANDOM_WIDGET_INTERVAL_HOURS * millisecondsInHour;

/** `startTime` is in epoch milliseconds. */
type TimelineEntry = { startTime: number; content: WidgetContent };
/** Sorted by `startTime`. An entry shows until the next one starts, and the last one stays. */
export type Timeline = [TimelineEntry, ...TimelineEntry[]];
export type WidgetTimelines = Record<WidgetKind, Timeline>;

type ScheduledWord = { startTime: number; word: WordSummary };
type TimelineInput = { picks?: Picks; randomWords?: WordSummary[]; language: Language; now: Date };

function scheduleDayWords(picks: Picks): ScheduledWord[] {
  return [picks, ...picks.upcoming].map(({ date, day }) => ({
    startTime: getBrasiliaMidnight(date).getTime(),
    word: day,
  }));
}

function scheduleRandomWords(words: WordSummary[], now: Date): ScheduledWord[] {
  const today = getBrasiliaDate(now);
  const firstTime = getBrasiliaMidnight(today).getTime();
  const endTime = getBrasiliaMidnight(addCalendarDays(today, 1 + PICK_SCHEDULE_DAYS)).getTime();
  return range(firstTime, endTime, RANDOM_INTERVAL_MS).flatMap((startTime) => {
    // The index depends on the clock alone, so rebuilding the timeline keeps the current word.
    const word = words[Math.floor(startTime / RANDOM_INTERVAL_MS) % words.length];
    return word ? [{ startTime, word }] : [];
  });
}

function findLastStarted<Item extends { startTime: number }>(items: Item[], now: Date) {
  return findLast(items, ({ startTime }) => startTime <= now.getTime());
}

/** Returns what each widget shows from `now` on. Both platforms and the previews use it. */
export function buildWidgetTimelines(input: TimelineInput): WidgetTimelines {
  const { picks, randomWords = [], language, now } = input;

  function buildTimeline(kind: WidgetKind, scheduledWords: ScheduledWord[]): Timeline {
    // No word has started if the device's clock is behind the server's.
    const current = findLastStarted(scheduledWords, now) ?? scheduledWords[0];
    const upcoming = scheduledWords.filter(({ startTime }) => startTime > now.getTime());
    return [
      { startTime: now.getTime(), content: createWidgetContent(kind, current?.word, language) },
      ...upcoming.map(({ startTime, word }) => ({
        startTime,
        content: createWidgetContent(kind, word, language),
      })),
    ];
  }

  return {
    day: buildTimeline("day", picks ? scheduleDayWords(picks) : []),
    random: buildTimeline("random", scheduleRandomWords(randomWords, now)),
  };
}

export function getCurrentContent(timeline: Timeline, now: Date): WidgetContent {
  return (findLastStarted(timeline, now) ?? timeline[0]).content;
}
