import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { parseDocument } from "yaml";

import { COLLECTIONS, entryFileSchema, type Collection, type OwnEntry } from "./entry-schema";

type ParsedFile = { entries: OwnEntry[]; errors: string[] };

export function parseEntryFile(content: string, collection: Collection): ParsedFile {
  // The failsafe schema keeps headwords such as "no" and "null" as strings.
  const document = parseDocument(content, { schema: "failsafe" });
  if (document.errors.length > 0) {
    return { entries: [], errors: document.errors.map((error) => error.message) };
  }
  const result = entryFileSchema.safeParse(document.toJS());
  if (!result.success) {
    const errors = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
    return { entries: [], errors };
  }
  const entries = Object.entries(result.data).map(([lemma, entry]) => ({
    ...entry,
    lemma,
    collection,
  }));
  return { entries, errors: [] };
}

/** Reads every collection under `entriesDirectory`. Throws one error that lists each invalid entry. */
export async function readOwnEntries(entriesDirectory: string): Promise<OwnEntry[]> {
  const entries: OwnEntry[] = [];
  const errors: string[] = [];
  const filePathByLemma = new Map<string, string>();

  for (const collection of COLLECTIONS) {
    const fileNames = await readdir(path.join(entriesDirectory, collection));
    for (const fileName of fileNames.filter((name) => name.endsWith(".yaml")).toSorted()) {
      const filePath = path.join(collection, fileName);
      const parsed = parseEntryFile(
        await readFile(path.join(entriesDirectory, filePath), "utf8"),
        collection,
      );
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
  }

  if (errors.length > 0) {
    throw new Error(`Invalid entries in ${entriesDirectory}:\n${errors.join("\n")}`);
  }
  return entries;
}
