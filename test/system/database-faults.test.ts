import { randomUUID } from "node:crypto";

import type { Pool } from "pg";

import { createRequestPool } from "../../server/database/request-pool";
import { createPublishedDefinition, moderateDefinition } from "../server/community-actions";
import { createSecondInstance } from "../server/second-instance";
import { createTestServer, type TestServer } from "../server/test-server";
import { waitUntil } from "../server/wait-until";
import { startDatabaseProxy, type DatabaseProxy } from "./support/database-proxy";
import { readSuggestedGloss } from "./support/suggestions";
import { castVotesUntilFault, expectVotesCounted, retryVotes } from "./support/vote-load";

const DATABASE_TIMEOUT_MS = 2000;

let directServer: TestServer;
beforeAll(async () => {
  directServer = await createTestServer();
});
afterAll(() => directServer.close());

let proxy: DatabaseProxy;
let pool: Pool;
let server: TestServer;
beforeEach(async () => {
  proxy = await startDatabaseProxy(directServer.databaseUrl);
  pool = createRequestPool(proxy.databaseUrl, DATABASE_TIMEOUT_MS);
  server = await createSecondInstance(directServer, { pool });
});
afterEach(async () => {
  await proxy.close();
  await server.close();
  await pool.end();
});

/** Changes the word's gloss without a notification, which only an uncached read can see. */
async function expectGlossCached(wordId: string) {
  const expectedGloss = await readSuggestedGloss(server, wordId);
  await directServer.database
    .updateTable("words")
    .set({ gloss: randomUUID() })
    .where("id", "=", wordId)
    .execute();
  expect(await readSuggestedGloss(server, wordId)).toBe(expectedGloss);
}

describe.each([
  ["are cut", () => proxy.cutConnections()],
  ["stop answering", () => proxy.stallConnections()],
])("when the connections to PostgreSQL %s", (_faultName, injectFault) => {
  test("votes in flight get 503", async () => {
    const { failedVotes } = await castVotesUntilFault(server, injectFault);

    expect(new Set(failedVotes.map(({ status }) => status))).toEqual(new Set([503]));
  });

  test("the server recovers, and counts each confirmed or retried vote once", async () => {
    const { confirmedVotes, failedVotes } = await castVotesUntilFault(server, injectFault);

    proxy.resumeForwarding();
    await waitUntil(() => retryVotes(server, failedVotes));

    await expectVotesCounted(directServer, [...confirmedVotes, ...failedVotes]);
  });

  test("the health check, on a new connection, gets 503", async () => {
    injectFault();

    expect(await server.request("GET", "/health")).toMatchObject({
      status: 503,
      body: { code: "service_unavailable" },
    });
  });

  test("a change made during the outage is not masked by the cache", async () => {
    const { id, wordId } = await createPublishedDefinition(directServer);
    await waitUntil(() => expectGlossCached(wordId));

    injectFault();
    await moderateDefinition(directServer, id, "hide");
    proxy.resumeForwarding();

    await waitUntil(async () => expect(await readSuggestedGloss(server, wordId)).toBeUndefined());
  });
});

test("caching resumes after an outage", async () => {
  const { wordId } = await createPublishedDefinition(directServer);
  proxy.cutConnections();
  await server.request("GET", "/health");

  proxy.resumeForwarding();

  await waitUntil(() => expectGlossCached(wordId));
});

test("a process serves its own change at once, even if its LISTEN connection lags", async () => {
  const { id, wordId } = await createPublishedDefinition(directServer);
  // Only the LISTEN connection is open at this point.
  proxy.stallConnections();
  proxy.resumeForwarding();
  await waitUntil(() => expectGlossCached(wordId));

  await moderateDefinition(server, id, "hide");

  expect(await readSuggestedGloss(server, wordId)).toBeUndefined();
});
