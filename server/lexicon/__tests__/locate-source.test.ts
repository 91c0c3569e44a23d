import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import noop from "lodash/noop";

import { COLLECTIONS } from "../own-entries/entry-schema";
import { locateSource } from "../sources/locate-source";

let entriesDirectory: string;
beforeAll(async () => {
  entriesDirectory = await mkdtemp(path.join(tmpdir(), "entries-"));
  await Promise.all(COLLECTIONS.map((name) => mkdir(path.join(entriesDirectory, name))));
});
afterAll(() => rm(entriesDirectory, { recursive: true }));

async function readFingerprint() {
  const locations = { lexiconDirectory: entriesDirectory, entriesDirectory };
  return (await locateSource("verbete", locations, noop)).fingerprint;
}

test("an entry file changes the fingerprint whatever its extension", async () => {
  const previousFingerprint = await readFingerprint();
  await writeFile(path.join(entriesDirectory, "slang", "greetings.yml"), "salve:");

  expect(await readFingerprint()).not.toBe(previousFingerprint);
});
