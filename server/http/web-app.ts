import path from "node:path";

import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { ApiError } from "./api-error";

// `expo export` puts a content hash in the name of every file in these directories.
const HASHED_FILE_PATH = /^(_expo|assets)[\\/]/;
const NON_PAGE_URL = /^\/(api|_expo|assets)\//;

/** Serves the output of `expo export`, with index.html for every client-side route. */
export async function registerWebApp(
  app: FastifyInstance,
  { webDirectory }: { webDirectory: string },
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // react-native-web writes inline styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Every resource is same-origin, so an upgrade would only break a server reached over HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(staticFiles, {
    root: webDirectory,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, filePath) => {
      const isHashed = HASHED_FILE_PATH.test(path.relative(webDirectory, filePath));
      response.setHeader("Vary", "Accept-Encoding");
      response.setHeader(
        "Cache-Control",
        isHashed ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  app.get("/*", (request, reply) => {
    if (NON_PAGE_URL.test(request.url)) {
      throw new ApiError("not_found");
    }
    return reply.sendFile("index.html");
  });
}
