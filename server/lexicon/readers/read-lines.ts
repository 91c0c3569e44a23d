import { createReadStream } from "node:fs";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

/** Streams the non-empty lines of a UTF-8 file, gzipped or plain. Throws if the file is truncated. */
export async function* readLines(filePath: string): AsyncGenerator<string> {
  const decoder = filePath.endsWith(".gz") ? createGunzip() : new PassThrough();
  // pipeline destroys `decoder` with any error, so the loop below throws it.
  pipeline(createReadStream(filePath), decoder, () => {});
  let partialLine = "";
  for await (const chunk of decoder.setEncoding("utf8")) {
    const lines = `${partialLine}${chunk}`.split(/\r?\n/);
    partialLine = lines.pop() ?? "";
    yield* lines.filter((line) => line !== "");
  }
  // A gzip stream has its own checksum, so its last line needs no newline.
  if (partialLine !== "" && decoder instanceof PassThrough) {
    throw new Error(`${filePath} is truncated: its last line has no newline`);
  }
  if (partialLine !== "") {
    yield partialLine;
  }
}

/** Returns the capture groups of `pattern` in `line`. Throws if it does not match. */
export function parseFields(line: string, pattern: RegExp): string[] {
  const match = pattern.exec(line);
  if (!match) {
    throw new Error(`Line ${JSON.stringify(line.slice(0, 80))} does not match ${pattern}`);
  }
  return match.slice(1);
}
