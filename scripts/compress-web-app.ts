import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

import { gzipContent } from "./web-bundle-size";

// The server sends these copies, so that no request makes it compress a file of several megabytes.
const WEB_DIRECTORY = "dist/web";
const LARGE_FILE_NAME = /\.(js|ttf)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

const fileNames = readdirSync(WEB_DIRECTORY, { recursive: true, encoding: "utf8" });
for (const fileName of fileNames.filter((name) => LARGE_FILE_NAME.test(name))) {
  const filePath = path.join(WEB_DIRECTORY, fileName);
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  writeFileSync(`${filePath}.gz`, gzipContent(content));
}
