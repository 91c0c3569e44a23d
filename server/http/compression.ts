import { constants } from "node:zlib";

import type { FastifyCompressOptions } from "@fastify/compress";

/** These apply to API responses. The web app's files are compressed by the build. */
export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  // A smaller body, such as a list of suggestions, fits in a few packets as it is.
  threshold: 4096,
  // Below this size, a stream through the thread pool costs more than the compression itself.
  syncThreshold: 128 * 1024,
  encodings: ["gzip"],
  zlibOptions: { level: constants.Z_BEST_SPEED },
  globalDecompression: false,
};
