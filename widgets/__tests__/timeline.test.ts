import range from "lodash/range";

import { createEntry } from "../../test/app/fixtures";
import { createPicks } from "../../test/app/picks-fixture";
import { buildWidgetTimelines, getCurrentContent, type Timeline } from "../timeline";

const picks = createPicks("2027-03-10");
const randomWords = range(60).map((index) => createEntry(`random ${index}`, "Gloss."));

function parseBrasiliaTime(localTime: string) {
  return new Date(`${localTime}-03:00`);
}

function buildTimelinesAt(localTime: string) {
  const now = parseBrasiliaTime(localTime);
  return buildWidgetTimelines({ picks, randomWords, language: "pt", now });
}

function getLemmaAt(timeline: Timeline, localTime: string) {
  return getCurrentContent(timeline, parseBrasiliaTime(localTime)).word?.lemma;
}

describe("the daily timeline", () => {
  test.each([
    ["2027-03-10T22:30:00", "word 2027-03-10"],
    ["2027-03-10T23:59:59", "word 2027-03-10"],
    ["2027-03-11T00:00:00", "word 2027-03-11"],
    ["2027-03-24T00:00:00", "word 2027-03-24"],
  ])("at %s in Brasília shows %s", (localTime, expectedLemma) => {
    expect(getLemmaAt(buildTimelinesAt("2027-03-10T22:30:00").day, localTime)).toBe(expectedLemma);
  });

  test("keeps its last word after the schedule ends", () => {
    const { day } = buildTimelinesAt("2027-05-01T12:00:00");

    expect(getLemmaAt(day, "2027-05-01T12:00:00")).toBe("word 2027-03-24");
  });

  test("starts with today's word when the cached picks are days old", () => {
    const [firstEntry] = buildTimelinesAt("2027-03-13T08:00:00").day;

    expect(firstEntry.content.word?.lemma).toBe("word 2027-03-13");
  });

  test("shows the server's word when the device's clock is behind", () => {
    const { day } = buildTimelinesAt("2027-03-09T23:58:00");

    expect(getLemmaAt(day, "2027-03-09T23:58:00")).toBe("word 2027-03-10");
  });

  test("shows its first word when the clock is set back after it was built", () => {
    const { day } = buildTimelinesAt("2027-03-10T12:00:00");

    expect(getLemmaAt(day, "2027-03-10T11:00:00")).toBe("word 2027-03-10");
  });
});

describe("the random timeline", () => {
  test("changes every 6 hours from midnight in Brasília", () => {
    const { random } = buildTimelinesAt("2027-03-10T13:20:00");

    expect(random.slice(0, 4).map(({ startTime }) => new Date(startTime))).toEqual(
      ["2027-03-10T13:20", "2027-03-10T18:00", "2027-03-11T00:00", "2027-03-11T06:00"].map(
        parseBrasiliaTime,
      ),
    );
  });

  test("keeps changing for two weeks", () => {
    const { random } = buildTimelinesAt("2027-03-10T23:59:00");

    expect(new Date(random.at(-1)!.startTime)).toEqual(parseBrasiliaTime("2027-03-24T18:00"));
  });

  test("repeats no word of a full batch", () => {
    const { random } = buildTimelinesAt("2027-03-10T00:00:00");

    expect(new Set(random.map(({ content }) => content.word?.lemma)).size).toBe(60);
  });

  test("keeps the current word when it is rebuilt days later", () => {
    const original = buildTimelinesAt("2027-03-10T13:20:00").random;
    const rebuilt = buildTimelinesAt("2027-03-12T07:00:00").random;

    expect(rebuilt[0].content.word?.lemma).toBe(getLemmaAt(original, "2027-03-12T07:00:00"));
  });
});

test.each([
  ["en", "Open the app to load words."],
  ["pt", "Abra o app para carregar as palavras."],
] as const)("with nothing cached, both widgets show the message in %s", (language, message) => {
  const { day, random } = buildWidgetTimelines({ randomWords: [], language, now: new Date() });

  expect([...day, ...random].map(({ content }) => content.body)).toEqual([message, message]);
});
