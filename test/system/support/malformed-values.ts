import fc from "fast-check";

const CHARACTER_FRAGMENTS = [
  "\0",
  "\ud800",
  "\udfff",
  "\uffff",
  "\u0301",
  "\u200b",
  "\u202e",
  "\r\n",
  " ",
  "😀",
  "İ",
  "ß",
  "ﬁ",
  "中",
  "٣",
];
const SYNTAX_FRAGMENTS = [
  ..."%_'\"\\/-.,:;!?&|*#()[]{}^$".split(""),
  "' or 1=1 --",
  "<script>alert(1)</script>",
  "%00",
  "$1",
  "__proto__",
  "constructor",
  "null",
];
const WORD_FRAGMENTS = ["cantar", "ação", "pagar mico", "de", "não", "a", "-se", "mente", "inho"];

const TIMESTAMPS = [
  "0000-01-01T00:00:00Z",
  "0000-02-29T00:00:00Z",
  "9999-12-31T23:59:59.999999999999Z",
  "2027-02-30T00:00:00Z",
  "2027-01-08T23:59:60Z",
  "2027-01-08T12:00Z",
  "+275760-09-13T00:00:00Z",
  "infinity",
];
const NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308];
const NUMERIC_TEXTS = ["0", "007", "1e3", "0x10", "NaN", "9".repeat(18), "9".repeat(19), "24:00"];

export const malformedText = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.string({
      unit: fc.constantFrom(...CHARACTER_FRAGMENTS, ...SYNTAX_FRAGMENTS, ...WORD_FRAGMENTS),
      maxLength: 4,
    }),
  },
  fc.string({ unit: "binary" }),
  fc
    .tuple(
      fc.constantFrom("a", "ç", "a ", "a-", "😀", "\u0301"),
      fc.constantFrom(30, 60, 200, 1000, 100_000),
    )
    .map(([fragment, repeatCount]) => fragment.repeat(repeatCount)),
);

const malformedTimestamp = fc.constantFrom(...TIMESTAMPS);
const malformedNumber = fc.constantFrom(...NUMBERS);
const malformedNumericText = fc.constantFrom(...NUMERIC_TEXTS);

export const malformedValue = fc.oneof(
  { weight: 5, arbitrary: malformedText },
  malformedTimestamp,
  malformedNumber,
  malformedNumericText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined),
);

/** Correctly encoded cursors, most of them in the shape of a real sort key. */
export const malformedCursor = fc
  .oneof(
    malformedValue,
    malformedNumericText,
    fc.tuple(malformedTimestamp, malformedNumericText),
    fc.tuple(malformedNumber, malformedTimestamp, fc.uuid()),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey ?? null)).toString("base64url"));
