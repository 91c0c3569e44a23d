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
    ["gato", "ato", 1],
    ["ave", "", 3],
  ])("for %j and %j is %d", (typed, candidate, expected) => {
    expect(measureSpellingDistance(typed, candidate)).toBe(expected);
  });

  it("is lower for an omitted letter than for an added one", () => {
    expect(measureSpellingDistance("ato", "gato")).toBeLessThan(
      measureSpellingDistance("gato", "ato"),
    );
  });

  it("is 0 only for equal texts", () => {
    const word = fc.stringMatching(/^[ahs]{0,3}$/);
    const property = fc.property(word, word, (typed, candidate) => {
      expect(measureSpellingDistance(typed, candidate) === 0).toBe(typed === candidate);
    });
    fc.assert(property, { seed: 1 });
  });
});
