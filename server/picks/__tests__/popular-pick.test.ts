import times from "lodash/times";

import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";
import { updateLastDefinition } from "../../../test/server/word-fixtures";
import { getPicks } from "../get-picks";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  server.clock.set("2027-01-08T12:00:00-03:00");
  await server.pool.query("truncate words, word_views cascade");
  await insertWord(server.database, "brisa", ["Vento leve."]);
  await insertWord(server.database, "chuva", ["Água que cai das nuvens."]);
});
afterAll(() => server.close());

function postView(wordId: string, remoteAddress: string, user?: TestUser) {
  const headers = user && { authorization: `Bearer ${user.token}` };
  return server.app.inject({
    method: "POST",
    url: "/api/views",
    body: { wordId },
    remoteAddress,
    headers,
  });
}

function postViewsFromReaders(wordId: string, readerCount: number) {
  return Promise.all(times(readerCount, (index) => postView(wordId, `192.0.2.${index}`)));
}

async function getPopularWordId() {
  return (await getPicks(server.database, server.clock.now())).popular.id;
}

async function countReaderHashes() {
  return (await server.pool.query("select distinct reader_hash from word_views")).rowCount;
}

describe("POST /views", () => {
  test.each([
    ["one IPv4 address", "192.0.2.1", "192.0.2.1", 1],
    ["two IPv4 addresses", "192.0.2.1", "192.0.2.2", 2],
    ["one IPv6 prefix", "2001:db8::1", "2001:db8::2", 1],
  ])(
    "counts the readers at %s",
    async (_description, firstAddress, secondAddress, expectedCount) => {
      await postView("brisa", firstAddress);
      await postView("brisa", secondAddress);

      expect(await countReaderHashes()).toBe(expectedCount);
    },
  );

  test("counts a member once across addresses", async () => {
    const user = await server.createUser();
    await postView("brisa", "192.0.2.1", user);
    await postView("brisa", "192.0.2.2", user);

    expect(await countReaderHashes()).toBe(1);
  });

  test("counts two members at one address separately", async () => {
    await postView("brisa", "192.0.2.1", await server.createUser());
    await postView("brisa", "192.0.2.1", await server.createUser());

    expect(await countReaderHashes()).toBe(2);
  });

  test("gives one reader a different hash for each word and date", async () => {
    await postView("brisa", "192.0.2.1");
    await postView("chuva", "192.0.2.1");
    server.clock.set("2027-01-09T00:00:00-03:00");
    await postView("brisa", "192.0.2.1");

    expect(await countReaderHashes()).toBe(3);
  });

  test("refuses an unknown word", async () => {
    expect((await postView("inexistente", "192.0.2.1")).json().code).toBe("word_not_found");
  });

  test("refuses an unpublished word", async () => {
    await updateLastDefinition(server.database, "brisa", { status: "pending" });

    expect((await postView("brisa", "192.0.2.1")).json().code).toBe("word_not_found");
  });
});

describe("the popular word", () => {
  test.each([
    ["brisa", "chuva"],
    ["chuva", "brisa"],
  ])("is %s when it has more readers than %s", async (expectedWordId, otherWordId) => {
    await postViewsFromReaders(expectedWordId, 3);
    await postViewsFromReaders(otherWordId, 2);

    expect(await getPopularWordId()).toBe(expectedWordId);
  });

  test("is never an offensive word", async () => {
    await insertWord(server.database, "ofensa", ["Termo grosseiro."], { is_offensive: true });
    await postViewsFromReaders("ofensa", 5);
    await postViewsFromReaders("chuva", 1);

    expect(await getPopularWordId()).toBe("chuva");
  });

  test("is the most frequent slang noun on a new installation", async () => {
    await insertWord(server.database, "treta", ["Briga."], { collection: "slang", frequency: 9 });
    await insertWord(server.database, "auê", ["Confusão."], { collection: "slang", frequency: 1 });

    expect(await getPopularWordId()).toBe("treta");
  });
});

describe("after a computation at 12:00", () => {
  beforeEach(async () => {
    await postViewsFromReaders("brisa", 3);
    await postViewsFromReaders("chuva", 1);
    await getPopularWordId();
  });

  test.each([
    ["12:59:59", "brisa"],
    ["13:00:00", "chuva"],
  ])("at %s the popular word is %s", async (time, expectedWordId) => {
    await postViewsFromReaders("chuva", 5);
    server.clock.set(`2027-01-08T${time}-03:00`);

    expect(await getPopularWordId()).toBe(expectedWordId);
  });

  test("yesterday's word stays while today has no views", async () => {
    await insertWord(server.database, "treta", ["Briga."], { collection: "slang" });
    server.clock.set("2027-01-09T03:00:00-03:00");

    expect(await getPopularWordId()).toBe("brisa");
  });

  test("yesterday's views do not count today", async () => {
    server.clock.set("2027-01-09T00:00:00-03:00");
    await postViewsFromReaders("chuva", 1);

    expect(await getPopularWordId()).toBe("chuva");
  });

  test("an unpublished popular word is replaced within the same hour", async () => {
    await updateLastDefinition(server.database, "brisa", { status: "hidden" });

    expect(await getPopularWordId()).toBe("chuva");
  });
});
