import { sql } from "kysely";
import countBy from "lodash/countBy";
import sumBy from "lodash/sumBy";
import times from "lodash/times";
import uniq from "lodash/uniq";

import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { insertNumberedWords, updateLastDefinition } from "../../../test/server/word-fixtures";
import { getRandomWord } from "../random-word";

// The 99.9th percentile of the chi-squared distribution with 4 degrees of freedom.
const CHI_SQUARED_LIMIT = 18.47;

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  await server.pool.query("truncate words restart identity cascade");
  await insertWord(server.database, "ação", ["Aquilo que se faz."]);
});
afterAll(() => server.close());

async function requestDistinctWordIds(query: Record<string, string> = {}) {
  const path = `/random?${new URLSearchParams(query)}`;
  const responses = await Promise.all(times(20, () => server.request("GET", path)));
  return uniq(responses.map((response) => response.body.id));
}

function drawSeededWords(drawCount: number) {
  return server.database.connection().execute(async (connection) => {
    await sql`select setseed(0.5)`.execute(connection);
    const words = [];
    while (words.length < drawCount) {
      words.push(await getRandomWord(connection));
    }
    return words;
  });
}

test.each([10, 200])("is uniform when sequence numbers jump from 1 to %d", async (nextNumber) => {
  await server.pool.query(`alter table words alter sequence_number restart with ${nextNumber}`);
  const wordIds = ["ação", ...(await insertNumberedWords(server.database, "palavra", 4))];
  const expectedCount = 100;

  const counts = countBy(await drawSeededWords(wordIds.length * expectedCount), "id");

  const chiSquared = sumBy(
    wordIds,
    (id) => ((counts[id] ?? 0) - expectedCount) ** 2 / expectedCount,
  );
  expect(chiSquared).toBeLessThan(CHI_SQUARED_LIMIT);
});

test.each(["NFC", "NFD"])("never returns the word given as `not` in %s", async (form) => {
  await insertWord(server.database, "brisa", ["Vento leve."]);

  expect(await requestDistinctWordIds({ not: "ação".normalize(form) })).toEqual(["brisa"]);
});

test("returns `not` when it is the only word", async () => {
  expect(await requestDistinctWordIds({ not: "ação" })).toEqual(["ação"]);
});

test("never returns a word without a published definition", async () => {
  await insertWord(server.database, "brisa", ["Vento leve."]);
  await updateLastDefinition(server.database, "brisa", { status: "hidden" });

  expect(await requestDistinctWordIds()).toEqual(["ação"]);
});
