import fc from "fast-check";

import { measureSpellingDistance } from "../spelling-distance";

describe("measureSpellingDistance", () => {
  it.each([
    ["meza", "mesa", "same sound"],
    ["xuva", "chuva", "digraph"],
    ["caroca", "carroca", "doubled letter"],
    ["largato", "lagarto", "metathesis"],
    ["indiota", "idiota", "stray nasal"],
    ["livrp", "livro", "neighboring key"],
    ["lviro", "livro", "transposition"],
  ])("is below 1 for %s and %s (%s)", (typed, candidate) => {
    expect(measureSpellingDistance(typed, candidate)).toBeLessThan(1);
  });

  it.each([
    ["casa", "casa", 0],
    ["casa", "capa", 1],
    ["ato", "gato", 1],
    ["", "ave", 3],
  ])("for %j and %j is %d", (typed, candidate, expected) => {
    expect(measureSpellingDistance(typed, candidate)).toBe(expected);
  });

  it("is symmetric", () => {
    const word = fc.stringMatching(/^[a-z]{0,10}$/);
    const property = fc.property(word, word, (first, second) => {
      expect(measureSpellingDistance(first, second)).toBe(measureSpellingDistance(second, first));
    });
    fc.assert(property, { seed: 1 });
  });
});
