import { readFile } from "node:fs/promises";
import path from "node:path";

import { loadModule, type Hunspell } from "hunspell-asm";
import difference from "lodash/difference";

import { RELATED_KINDS } from "../../../../contract/words";
import { parseWordList } from "../../../portuguese/word-list";
import type { OwnEntry } from "../entry-schema";
import { readOwnEntries } from "../read-entries";
import { ENTRIES_DIRECTORY, splitWords } from "./entry-content";

/** Real words that the Hunspell dictionary lacks, in lowercase, one per line. */
const ALLOWLIST_PATH = path.join(__dirname, "spelling-allowlist.txt");

let hunspell: Hunspell;
let allowlist: string[];
let unknownWords: { lemma: string; word: string }[];

async function loadHunspell(): Promise<Hunspell> {
  // Jest cannot import dictionary-pt, whose entry point uses top-level await.
  const dictionaryDirectory = path.dirname(require.resolve("dictionary-pt"));
  const affixes = await readFile(path.join(dictionaryDirectory, "index.aff"));
  const stems = await readFile(path.join(dictionaryDirectory, "index.dic"));
  const factory = await loadModule();
  return factory.create(factory.mountBuffer(affixes), factory.mountBuffer(stems));
}

function listTexts(entry: OwnEntry): string[] {
  return [
    entry.lemma,
    entry.senses.map((sense) => [sense.text, sense.example, ...sense.synonyms, ...sense.antonyms]),
    RELATED_KINDS.map((kind) => entry[kind]),
  ].flat(2);
}

function findUnknownWords(text: string): string[] {
  return splitWords(text)
    .filter((word) => !hunspell.spell(word))
    .map((word) => word.toLowerCase());
}

beforeAll(async () => {
  hunspell = await loadHunspell();
  allowlist = parseWordList(await readFile(ALLOWLIST_PATH, "utf8"));
  const entries = await readOwnEntries(ENTRIES_DIRECTORY);
  unknownWords = entries.flatMap((entry) =>
    listTexts(entry)
      .flatMap(findUnknownWords)
      .map((word) => ({ lemma: entry.lemma, word })),
  );
});

afterAll(() => hunspell.dispose());

describe("the spell check of Verbete's own entries", () => {
  it("detects typos, missing accents and obsolete spellings", () => {
    expect(findUnknownWords("Voce teve uma idéia sem excessão.")).toEqual([
      "voce",
      "idéia",
      "excessão",
    ]);
  });

  it("finds every word in the Hunspell dictionary or in the allowlist", () => {
    expect(unknownWords.filter(({ word }) => !allowlist.includes(word))).toEqual([]);
  });

  it("has no unused word in the allowlist", () => {
    const usedWords = unknownWords.map(({ word }) => word);

    expect(difference(allowlist, usedWords)).toEqual([]);
  });
});
