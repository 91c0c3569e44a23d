import type { WordClass } from "../../../../contract/grammar";
import type { OwnEntry } from "../entry-schema";
import { readOwnEntries } from "../read-entries";
import { ENTRIES_DIRECTORY, splitWords } from "./entry-content";

const FUNCTION_WORD_CLASSES: WordClass[] = ["artigo", "conjunção", "preposição", "pronome"];

let entries: OwnEntry[];

beforeAll(async () => {
  entries = await readOwnEntries(ENTRIES_DIRECTORY);
});

describe("Verbete's own entries", () => {
  it.each([
    [1200, "everyday"],
    [600, "slang"],
    [420, "discovery"],
    [300, "modern"],
  ])("include at least %i in the %s collection", (minimumCount, collection) => {
    const collectionEntries = entries.filter((entry) => entry.collection === collection);

    expect(collectionEntries.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it("have no definition that contains its single-word headword", () => {
    const circularDefinitions = entries.flatMap(({ lemma, senses }) =>
      senses
        .filter((sense) => !FUNCTION_WORD_CLASSES.includes(sense.class))
        .filter((sense) => splitWords(sense.text.toLowerCase()).includes(lemma))
        .map((sense) => `${lemma}: ${sense.text}`),
    );

    expect(circularDefinitions).toEqual([]);
  });

  it("have explicit syllables that spell the headword", () => {
    const mismatches = entries
      .filter(({ syllables }) => syllables !== undefined && syllables !== "none")
      .filter(({ lemma, syllables }) => syllables!.replaceAll(".", "").toLowerCase() !== lemma)
      .map(({ lemma, syllables }) => `${lemma}: ${syllables}`);

    expect(mismatches).toEqual([]);
  });
});
