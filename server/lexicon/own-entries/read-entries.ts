import { isUtf8 } from "node:buffer";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { isMap, isScalar, parseDocument, type Document, type ParsedNode } from "yaml";
import type { z } from "zod";

import { cleanLemma } from "../../../contract/text";
import { COLLECTIONS, entryFileSchema, type Collection, type OwnEntry } from "./entry-schema";

export const OWN_ENTRIES_DIRECTORY = "server/lexicon/entries";

type EntryFile = { collection: Collection; filePath: string };
type ParsedFile = { entries: OwnEntry[]; errors: string[] };

function getKeyText(key: ParsedNode): string {
  return isScalar(key) ? cleanLemma(key.source) : "";
}

/** Returns the lemma of the entry that contains the character at `offset`, if there is one. */
function findLemmaAtOffset({ contents }: Document.Parsed, offset: number): string | undefined {
  const keys = isMap(contents) ? contents.items.map((item) => item.key) : [];
  const precedingKey = keys.findLast((key) => key.range[0] <= offset);
  return precedingKey && getKeyText(precedingKey);
}

function formatError(location: string | undefined, message: string): string {
  return location ? `${location}: ${message}` : message;
}

function formatSchemaIssue(issue: z.core.$ZodIssue): string {
  // Zod nests the cause of an invalid key under a generic message.
  const causes = issue.code === "invalid_key" ? issue.issues : [issue];
  return formatError(issue.path.join("."), causes.map((cause) => cause.message).join("; "));
}

function parseYaml(content: string): Document.Parsed {
  // Pasted text has no-break spaces, which YAML does not accept as separators.
  return parseDocument(content.replaceAll("\u00a0", " "), {
    // The failsafe schema keeps headwords such as "no" and "null" as strings.
    schema: "failsafe",
    // The entry schema cleans keys, so keys that are equal once cleaned would overwrite each other.
    uniqueKeys: (first, second) => getKeyText(first) === getKeyText(second),
  });
}

function parseEntryFile(content: Buffer, collection: Collection): ParsedFile {
  if (!isUtf8(content)) {
    return { entries: [], errors: ["Expected a file encoded in UTF-8"] };
  }
  const document = parseYaml(content.toString("utf8"));
  if (document.errors.length > 0) {
    const errors = document.errors.map((error) =>
      formatError(findLemmaAtOffset(document, error.pos[0]), error.message),
    );
    return { entries: [], errors };
  }
  const result = entryFileSchema.safeParse(document.toJS());
  if (!result.success) {
    return { entries: [], errors: result.error.issues.map(formatSchemaIssue) };
  }
  const entries = Object.entries(result.data).map(([lemma, entry]) => ({
    ...entry,
    lemma,
    collection,
  }));
  return { entries, errors: [] };
}

/** Lists the files of every collection, except hidden ones. Paths are relative to `entriesDirectory`. */
export async function listEntryFiles(entriesDirectory: string): Promise<EntryFile[]> {
  const files: EntryFile[] = [];
  for (const collection of COLLECTIONS) {
    const fileNames = await readdir(path.join(entriesDirectory, collection));
    for (const fileName of fileNames.filter((name) => !name.startsWith(".")).toSorted()) {
      files.push({ collection, filePath: path.join(collection, fileName) });
    }
  }
  return files;
}

/** Reads every collection under `entriesDirectory`. Throws one error that lists each invalid entry. */
export async function readOwnEntries(entriesDirectory: string): Promise<OwnEntry[]> {
  const entries: OwnEntry[] = [];
  const errors: string[] = [];
  const filePathByLemma = new Map<string, string>();

  for (const { collection, filePath } of await listEntryFiles(entriesDirectory)) {
    const content = await readFile(path.join(entriesDirectory, filePath));
    const parsed = parseEntryFile(content, collection);
    errors.push(...parsed.errors.map((message) => `${filePath}: ${message}`));
    for (const entry of parsed.entries) {
      const previousFilePath = filePathByLemma.get(entry.lemma);
      if (previousFilePath) {
        errors.push(`${filePath}: ${entry.lemma}: Duplicate of the entry in ${previousFilePath}`);
      }
      filePathByLemma.set(entry.lemma, filePath);
      entries.push(entry);
    }
  }

  if (errors.length > 0) {
    throw new Error(`Invalid entries in ${entriesDirectory}:\n${errors.join("\n")}`);
  }
  return entries;
}
