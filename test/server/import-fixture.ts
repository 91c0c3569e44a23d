import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { strToU8, zipSync } from "fflate";
import type { Pool } from "pg";

import type { OpenSourceName } from "../../contract/sources";
import { importDictionary, type ImportOptions } from "../../server/lexicon/import-dictionary";
import { type Collection, COLLECTIONS } from "../../server/lexicon/own-entries/entry-schema";
import type { RawRecord, RawSense } from "../../server/lexicon/readers/wikcionario/types";
import { SOURCE_FILES, SOURCE_NAMES } from "../../server/lexicon/sources/manifest";
import { IMPORT_TIME } from "./insert-word";

/** Each open source is given as the lines of its file, in that source's own format. */
export type DictionaryFixture = Partial<Record<OpenSourceName, string[]>> & {
  /** The YAML of our own entries, by collection. */
  verbete?: Partial<Record<Collection, string>>;
};

/** Builds one line of the Wikcionário file. A string in `senses` is a gloss. */
export function createRecord(
  word: string,
  pos: string,
  senses: (string | RawSense)[],
  fields: Partial<RawRecord> = {},
): string {
  const rawSenses = senses.map((sense) =>
    typeof sense === "string" ? { glosses: [sense] } : sense,
  );
  return JSON.stringify({ word, lang_code: "pt", pos, senses: rawSenses, ...fields });
}

/** Builds the lines of the Tatoeba file from Portuguese sentences. */
export function createSentenceLines(texts: string[]): string[] {
  return texts.map(
    (text, index) =>
      `English.\t${text}\tCC-BY 2.0 (France) Attribution: tatoeba.org #1 (en) & #${index + 2} (author)`,
  );
}

function encodeSourceFile(name: OpenSourceName, lines: string[]): Uint8Array {
  const text = `${lines.join("\n")}\n`;
  switch (name) {
    case "wikcionario":
      return gzipSync(text);
    case "tatoeba":
      return zipSync({ "por-eng/por.txt": strToU8(text) });
    case "dicionarioAberto":
      return zipSync({ "xmls/A.xml": strToU8(`<dic>${text}</dic>`) });
    default:
      return strToU8(text);
  }
}

async function writeNestedFile(filePath: string, content: string | Uint8Array): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

/** Writes `fixture` to a temporary directory. Returns the options that import it. */
export async function writeFixture(fixture: DictionaryFixture) {
  const directory = await mkdtemp(path.join(tmpdir(), "verbete-lexicon-"));
  const sourceNames = SOURCE_NAMES.filter((name) => name in fixture);
  for (const collection of COLLECTIONS) {
    await writeNestedFile(
      path.join(directory, collection, "entries.yaml"),
      fixture.verbete?.[collection] ?? "{}",
    );
  }
  for (const name of sourceNames.filter((sourceName) => sourceName !== "verbete")) {
    for (const [index, file] of SOURCE_FILES[name].entries()) {
      const content = encodeSourceFile(name, index === 0 ? fixture[name]! : []);
      await writeNestedFile(path.join(directory, file.path), content);
    }
  }
  return {
    lexiconDirectory: directory,
    entriesDirectory: directory,
    sourceNames,
    now: IMPORT_TIME,
  };
}

/** Runs the real import on `fixture`. Throws if one of its sources cannot be read. */
export async function importFixture(
  { pool }: { pool: Pool },
  fixture: DictionaryFixture,
  overrides: Partial<ImportOptions> = {},
): Promise<void> {
  const options = await writeFixture(fixture);
  const messages: string[] = [];
  const log = (message: string) => void messages.push(message);
  const report = await importDictionary(pool, { ...options, log, ...overrides });
  await rm(options.lexiconDirectory, { recursive: true });
  if (report.failedSourceNames.length > 0) {
    throw new Error(`Invalid fixture:\n${messages.join("\n")}`);
  }
}
