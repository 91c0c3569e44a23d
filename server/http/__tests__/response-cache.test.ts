import Fastify from "fastify";

import { createResponseCache } from "../response-cache";

/** Serves `{ loadCount }` through an enabled cache, keyed by the URL. */
function createCachedRoute() {
  const cache = createResponseCache();
  cache.setEnabled(true);
  const loadResponse = jest.fn(async () => ({ loadCount: loadResponse.mock.calls.length }));
  const app = Fastify().get("/*", (request, reply) => cache.send(reply, request.url, loadResponse));
  const readLoadCount = async (url = "/") => (await app.inject(url)).json().loadCount;
  return { cache, loadResponse, readLoadCount };
}

test("a repeated request is served from the cache", async () => {
  const { readLoadCount } = createCachedRoute();
  await readLoadCount();

  expect(await readLoadCount()).toBe(1);
});

test("each key has its own response", async () => {
  const { readLoadCount } = createCachedRoute();
  await readLoadCount("/first");

  expect(await readLoadCount("/second")).toBe(2);
});

test("clear discards the cached responses", async () => {
  const { cache, readLoadCount } = createCachedRoute();
  await readLoadCount();

  cache.clear();

  expect(await readLoadCount()).toBe(2);
});

test("a response that was loading during a clear is not cached", async () => {
  const { cache, loadResponse, readLoadCount } = createCachedRoute();
  loadResponse.mockImplementationOnce(async () => {
    cache.clear();
    return { loadCount: 1 };
  });
  await readLoadCount();

  expect(await readLoadCount()).toBe(2);
});

test("a disabled cache loads every response", async () => {
  const { cache, readLoadCount } = createCachedRoute();
  await readLoadCount();

  cache.setEnabled(false);

  expect([await readLoadCount(), await readLoadCount()]).toEqual([2, 3]);
});

test("a failed load is not cached", async () => {
  const { loadResponse, readLoadCount } = createCachedRoute();
  loadResponse.mockRejectedValueOnce(new Error("Query failed"));
  await readLoadCount();

  expect(await readLoadCount()).toBe(2);
});
