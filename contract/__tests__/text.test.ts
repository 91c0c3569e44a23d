import fc from "fast-check";

import { addCalendarDays, getBrasiliaDate, getBrasiliaMidnight } from "../brasilia-time";
import { createTextSchema } from "../input";
import { cleanText, getSearchKey, normalizeText } from "../text";

test.each([
  ["Ação", "acao"],
  ["ação".normalize("NFD"), "acao"],
  ["  pagar \u00a0 MICO\n", "pagar mico"],
  ["d’água", "d'agua"],
  ["guarda\u2011chu\u00adva", "guarda-chuva"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test("a run of combining marks is truncated to 30, even across invisible characters", () => {
  expect(cleanText(`q${"\u0301\u200b".repeat(1000)}`)).toBe(`q${"\u0301".repeat(30)}`);
});

test("normalizing twice equals normalizing once", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    { seed: 1 },
  );
});

test.each(["guarda-chuva", "Guarda chuva", "guardachuva"])(
  "%s has the compound's search key",
  (text) => {
    expect(getSearchKey(text)).toBe("guardachuva");
  },
);

test.each([
  ["a\u0000b", false],
  ["a\ud800b", false],
  ["a😀b", true],
  ["a\nb", true],
  ["   a   ", false],
])("the text schema's verdict on %j is %s", (text, isValid) => {
  expect(createTextSchema({ min: 2, max: 10 }).safeParse(text).success).toBe(isValid);
});

test.each([
  ["2027-01-08T02:59:59Z", "2027-01-07"],
  ["2027-01-08T03:00:00Z", "2027-01-08"],
])("at %s the date in Brasília is %s", (instant, expected) => {
  expect(getBrasiliaDate(new Date(instant))).toBe(expected);
});

test("a day in Brasília starts at 03:00 UTC", () => {
  expect(getBrasiliaMidnight(addCalendarDays("2026-12-31", 1))).toEqual(
    new Date("2027-01-01T03:00:00Z"),
  );
});
