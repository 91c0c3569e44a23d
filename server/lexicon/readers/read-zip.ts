import { readFile } from "node:fs/promises";

import { strFromU8, unzipSync } from "fflate";

/** Yields the text of each file of the archive at `filePath` whose name matches `namePattern`. */
export async function* readZipTexts(filePath: string, namePattern: RegExp): AsyncGenerator<string> {
  const files = unzipSync(await readFile(filePath), {
    filter: ({ name }) => namePattern.test(name),
  });
  for (const content of Object.values(files)) {
    yield strFromU8(content);
  }
}
