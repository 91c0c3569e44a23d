import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
const MAX_CACHED_RESPONSES = 50_000;

export type ResponseCache = ReturnType<typeof createResponseCache>;

/** Avoids `Buffer.from(string)`, whose result would retain a whole slab of Node's buffer pool. */
function serializeResponse(response: object): Buffer {
  return Buffer.from(new TextEncoder().encode(JSON.stringify(response)).buffer);
}

/** Caches serialized responses that are the same for every user. */
export function createResponseCache() {
  const bodies = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body, key) => body.length + key.length,
    max: MAX_CACHED_RESPONSES,
  });
  let generation = 0;
  let isEnabled = false;

  function clear(): void {
    generation += 1;
    bodies.clear();
  }

  /** The cache is disabled while change notifications cannot be received. */
  function setEnabled(value: boolean): void {
    isEnabled = value;
    clear();
  }

  /** Replies with the body cached under `key`, or with the result of `loadResponse`. */
  async function send(
    reply: FastifyReply,
    key: string,
    loadResponse: () => Promise<object>,
  ): Promise<void> {
    let body = bodies.get(key);
    if (!body) {
      const startGeneration = generation;
      body = serializeResponse(await loadResponse());
      // A response loaded across a clear() may predate the change that caused it.
      if (isEnabled && generation === startGeneration) {
        bodies.set(key, body);
      }
    }
    await reply.type("application/json; charset=utf-8").send(body);
  }

  return { clear, setEnabled, send };
}
