import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { constants, gzipSync } from "node:zlib";

import sumBy from "lodash/sumBy";

export const MAX_WEB_KILOBYTES = 800;

/** Compresses `content` as the server sends it. */
export function gzipContent(content: Buffer): Buffer {
  return gzipSync(content, { level: constants.Z_BEST_COMPRESSION });
}

/** Returns the gzipped size, in units of 1,000 bytes, of all the web JavaScript of an export. */
export function measureWebKilobytes(exportDirectory: string): number {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js/web");
  const scripts = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName)));
  return Math.ceil(sumBy(scripts, (script) => gzipContent(script).length) / 1000);
}
