import groupBy from "lodash/groupBy";
import times from "lodash/times";
import uniq from "lodash/uniq";

import { addCalendarDays, getBrasiliaMidnight } from "../../../contract/brasilia-time";
import type { Picks } from "../../../contract/picks";
import { insertWord } from "../../../test/server/insert-word";
import { createTestDatabase, type TestDatabase } from "../../../test/server/test-database";
import { insertNumberedWords, updateLastDefinition } from "../../../test/server/word-fixtures";
import { splitSyllables } from "../../portuguese/syllables";
import { getPicks } from "../get-picks";

const FRIDAY_NOON = "2027-01-08T12:00:00-03:00";

let testDatabase: TestDatabase;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(() => testDatabase.pool.query("truncate words cascade"));
afterAll(() => testDatabase.drop());

function insertDiscoveryWords(wordCount: number, prefix = "achado") {
  return insertNumberedWords(testDatabase.database, prefix, wordCount, { collection: "discovery" });
}

function getPicksAt(time: string | Date) {
  return getPicks(testDatabase.database, new Date(time));
}

function listScheduledWordIds(picks: Picks) {
  return uniq([picks, ...picks.upcoming].flatMap(({ day, week }) => [day.id, week.id]));
}

describe("with discovery words", () => {
  beforeEach(() => insertDiscoveryWords(40));

  test("keeps the word of the day until midnight in Brasília", async () => {
    const morningPicks = await getPicksAt("2027-01-08T00:00:00-03:00");

    expect((await getPicksAt("2027-01-08T23:59:59-03:00")).day).toEqual(morningPicks.day);
  });

  test("keeps the word of the week until Sunday ends", async () => {
    const mondayPicks = await getPicksAt("2027-01-04T00:00:00-03:00");

    expect((await getPicksAt("2027-01-10T23:59:59-03:00")).week).toEqual(mondayPicks.week);
  });

  test.each(["day", "week"])("changes the word of the %s when Monday starts", async (kind) => {
    const sundayPicks = await getPicksAt("2027-01-10T23:59:59-03:00");

    expect((await getPicksAt("2027-01-11T00:00:00-03:00"))[kind]).not.toEqual(sundayPicks[kind]);
  });

  test("serves each of the next 14 days the picks announced for it", async () => {
    const { upcoming } = await getPicksAt(FRIDAY_NOON);

    expect(upcoming).toHaveLength(14);
    for (const announcedPicks of upcoming) {
      expect(await getPicksAt(getBrasiliaMidnight(announcedPicks.date))).toMatchObject(
        announcedPicks,
      );
    }
  });

  test("schedules only discovery words", async () => {
    await insertNumberedWords(testDatabase.database, "comum", 100, { collection: "everyday" });

    const wordIds = listScheduledWordIds(await getPicksAt(FRIDAY_NOON));

    expect(wordIds.filter((id) => id.startsWith("comum"))).toEqual([]);
  });

  test("keeps the schedule when an import adds words", async () => {
    const expectedPicks = await getPicksAt(FRIDAY_NOON);

    await insertDiscoveryWords(40, "novidade");

    expect(await getPicksAt(FRIDAY_NOON)).toEqual(expectedPicks);
  });

  test("gives the same picks to concurrent database connections", async () => {
    const results = await Promise.all(times(8, () => getPicksAt(FRIDAY_NOON)));

    expect(results).toEqual(times(8, () => results[0]));
  });

  test.each(["day", "week"])("replaces a word of the %s that was unpublished", async (kind) => {
    const wordId = (await getPicksAt(FRIDAY_NOON))[kind].id;

    await updateLastDefinition(testDatabase.database, wordId, { status: "hidden" });

    expect(listScheduledWordIds(await getPicksAt(FRIDAY_NOON))).not.toContain(wordId);
  });

  test("keeps the upcoming picks when it replaces today's", async () => {
    const { day, upcoming } = await getPicksAt(FRIDAY_NOON);

    await updateLastDefinition(testDatabase.database, day.id, { status: "hidden" });

    expect((await getPicksAt(FRIDAY_NOON)).upcoming).toEqual(upcoming);
  });

  test("does not repeat a replaced word that is published again", async () => {
    const { day } = await getPicksAt(FRIDAY_NOON);
    await updateLastDefinition(testDatabase.database, day.id, { status: "hidden" });
    await getPicksAt(FRIDAY_NOON);

    await updateLastDefinition(testDatabase.database, day.id, { status: "published" });

    expect(listScheduledWordIds(await getPicksAt("2027-03-01T12:00:00Z"))).not.toContain(day.id);
  });

  test("keeps the last pick while no new one can be chosen", async () => {
    const { day, week } = (await getPicksAt(FRIDAY_NOON)).upcoming.at(-1)!;

    await testDatabase.pool.query("update words set collection = null");

    expect(await getPicksAt("2027-03-01T12:00:00Z")).toMatchObject({ day, week });
  });
});

test("430 words fill 14 months with no repeat within a year across both kinds", async () => {
  await insertDiscoveryWords(430);
  const appearances = [];
  for (let date = "2027-01-08"; date < "2028-03-08"; date = addCalendarDays(date, 15)) {
    const picks = await getPicksAt(getBrasiliaMidnight(date));
    for (const entry of [picks, ...picks.upcoming]) {
      appearances.push({ wordId: entry.day.id, kind: "day", date: entry.date });
      appearances.push({ wordId: entry.week.id, kind: "week", date: entry.date });
    }
  }

  const earlyRepeats = Object.values(groupBy(appearances, "wordId")).flatMap(
    ([first, ...others]) => {
      const lastDate = addCalendarDays(first.date, first.kind === "week" ? 6 : 0);
      return others.filter(
        ({ kind, date }) =>
          (kind !== first.kind || date > lastDate) && date <= addCalendarDays(first.date, 366),
      );
    },
  );

  expect(earlyRepeats).toEqual([]);
});

test("includes the syllables of a picked word", async () => {
  const syllables = splitSyllables("cafuné");
  await insertWord(testDatabase.database, "cafuné", ["Carinho na cabeça."], {
    collection: "discovery",
    syllables: JSON.stringify(syllables),
  });

  expect((await getPicksAt(FRIDAY_NOON)).day.syllables).toEqual(syllables);
});

describe("without discovery words", () => {
  beforeEach(() => insertWord(testDatabase.database, "casa", ["Lugar onde se mora."]));

  test("shows another published word", async () => {
    expect(listScheduledWordIds(await getPicksAt(FRIDAY_NOON))).toEqual(["casa"]);
  });

  test("switches to discovery words as soon as they are imported", async () => {
    await getPicksAt(FRIDAY_NOON);

    await insertDiscoveryWords(20);

    expect(listScheduledWordIds(await getPicksAt(FRIDAY_NOON))).not.toContain("casa");
  });
});
