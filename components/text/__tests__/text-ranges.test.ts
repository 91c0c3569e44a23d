import { findFormRanges, findWordRanges, splitByRanges, type TextRange } from "../text-ranges";

function sliceRanges(text: string, ranges: TextRange[]) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

test("findWordRanges keeps compounds whole and excludes punctuation", () => {
  const text = "Água (do guarda-chuva); pé-d'água.";

  expect(sliceRanges(text, findWordRanges(text))).toEqual([
    "Água",
    "do",
    "guarda-chuva",
    "pé-d'água",
  ]);
});

test.each([
  ["ignores case", "Água é água.", ["água"], ["Água", "água"]],
  ["matches whole words only", "O mar da maré não é amar.", ["mar"], ["mar"]],
  ["prefers the longest form", "Ele pagou mico.", ["pagou", "pagou mico"], ["pagou mico"]],
  ["treats forms as literal text", "Sei c++ e cc.", ["c++"], ["c++"]],
  ["finds nothing without forms", "Uma frase.", [], []],
])("findFormRanges %s", (_, text, forms, expected) => {
  expect(sliceRanges(text, findFormRanges(text, forms))).toEqual(expected);
});

test("splitByRanges covers the text with no empty segment", () => {
  const ranges = [
    { start: 0, end: 2 },
    { start: 3, end: 6 },
  ];

  expect(splitByRanges("um dia.", ranges)).toEqual([
    { text: "um", isInRange: true },
    { text: " ", isInRange: false },
    { text: "dia", isInRange: true },
    { text: ".", isInRange: false },
  ]);
});
