import { createWriteStream, existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

const PROGRESS_INTERVAL_MS = 2000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Downloads `url` to `filePath`, unless that exists. An interrupted download leaves no `filePath`. */
export async function downloadIfMissing(
  url: string,
  filePath: string,
  log: (message: string) => void,
): Promise<void> {
  if (existsSync(filePath)) {
    return;
  }
  const response = await fetch(url).catch((cause: unknown) => {
    throw new Error(`Cannot connect to ${url}`, { cause });
  });
  if (!response.ok || !response.body) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  const partialPath = `${filePath}.partial`;
  const output = createWriteStream(partialPath);
  const logProgress = () =>
    log(
      `${path.basename(filePath)}: downloaded ${(output.bytesWritten / BYTES_PER_MEGABYTE).toFixed(1)} MB`,
    );
  const progressTimer = setInterval(logProgress, PROGRESS_INTERVAL_MS);
  try {
    await pipeline(response.body, output);
  } finally {
    clearInterval(progressTimer);
  }
  await rename(partialPath, filePath);
  logProgress();
}
