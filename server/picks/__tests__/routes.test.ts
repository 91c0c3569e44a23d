import { picksSchema } from "../../../contract/picks";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { waitUntil } from "../../../test/server/wait-until";
import { insertNumberedWords, updateLastDefinition } from "../../../test/server/word-fixtures";

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.close());

async function requestBody(path: string) {
  return (await server.request("GET", path)).body;
}

describe("an empty dictionary", () => {
  test.each(["/picks", "/random"])("answers %s with 503", async (path) => {
    expect(await server.request("GET", path)).toMatchObject({
      status: 503,
      body: { code: "service_unavailable" },
    });
  });

  test.each(["/latest", "/random/batch"])("answers %s with no words", async (path) => {
    expect((await requestBody(path)).words).toEqual([]);
  });
});

describe("a dictionary with discovery words", () => {
  beforeEach(() => insertNumberedWords(server.database, "achado", 30, { collection: "discovery" }));

  test("GET /picks matches the contract", async () => {
    const body = await requestBody("/picks");

    expect(body).toEqual(picksSchema.parse(body));
  });

  test("cached picks expire at midnight in Brasília", async () => {
    server.clock.set("2027-01-08T23:59:00-03:00");
    const { upcoming } = await requestBody("/picks");

    server.clock.set("2027-01-09T00:00:00-03:00");

    expect(await requestBody("/picks")).toMatchObject({ ...upcoming[0], date: "2027-01-09" });
  });

  test("cached picks expire when a picked word is unpublished", async () => {
    const { day } = await requestBody("/picks");

    await updateLastDefinition(server.database, day.id, { status: "hidden" });

    await waitUntil(async () => expect((await requestBody("/picks")).day.id).not.toBe(day.id));
  });

  test("the cached latest words expire when a member's word is published", async () => {
    await requestBody("/latest");

    await insertWord(server.database, "sextar", ["Festejar a sexta."], { is_member_word: true });

    await waitUntil(async () => expect((await requestBody("/latest")).words[0].id).toBe("sextar"));
  });

  test("GET /latest continues from `cursor`", async () => {
    const { nextCursor } = await requestBody("/latest");

    expect((await requestBody(`/latest?cursor=${nextCursor}`)).words).toHaveLength(10);
  });

  test("GET /latest refuses a malformed cursor", async () => {
    expect((await requestBody("/latest?cursor=abcd")).code).toBe("invalid_input");
  });
});
