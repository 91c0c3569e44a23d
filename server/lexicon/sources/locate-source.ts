import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import path from "node:path";

import { listEntryFiles, OWN_ENTRIES_DIRECTORY } from "../own-entries/read-entries";
import { downloadIfMissing } from "./download-file";
import { READERS, SOURCE_FILES, type SourceName } from "./manifest";

const DOWNLOAD_DIRECTORY = ".cache/lexicon";

export type SourceLocations = {
  /** Holds the open sources. Without it they are downloaded into DOWNLOAD_DIRECTORY. */
  lexiconDirectory: string | undefined;
  entriesDirectory?: string;
};

/** `fingerprint` changes with the content of the source's files and with its reader's version. */
export type SourceInput = { inputPaths: string[]; fingerprint: string };

async function computeFingerprint(name: SourceName, filePaths: string[]): Promise<string> {
  const hash = createHash("sha256").update(String(READERS[name].version));
  for (const filePath of filePaths) {
    // The parent directory of one of our own files is its collection.
    hash.update(path.basename(path.dirname(filePath)));
    for await (const chunk of createReadStream(filePath)) {
      hash.update(chunk);
    }
  }
  return hash.digest("hex");
}

async function locateOwnEntries(entriesDirectory: string): Promise<SourceInput> {
  const files = await listEntryFiles(entriesDirectory);
  const filePaths = files.map(({ filePath }) => path.join(entriesDirectory, filePath));
  return {
    inputPaths: [entriesDirectory],
    fingerprint: await computeFingerprint("verbete", filePaths),
  };
}

/** Finds the files of source `name`, downloading them if there is no `lexiconDirectory`. */
export async function locateSource(
  name: SourceName,
  { lexiconDirectory, entriesDirectory = OWN_ENTRIES_DIRECTORY }: SourceLocations,
  log: (message: string) => void,
): Promise<SourceInput> {
  if (name === "verbete") {
    return locateOwnEntries(entriesDirectory);
  }
  const inputPaths: string[] = [];
  for (const file of SOURCE_FILES[name]) {
    const filePath = path.join(lexiconDirectory ?? DOWNLOAD_DIRECTORY, file.path);
    if (lexiconDirectory === undefined) {
      await downloadIfMissing(file.url, filePath, log);
    }
    inputPaths.push(filePath);
  }
  return { inputPaths, fingerprint: await computeFingerprint(name, inputPaths) };
}
