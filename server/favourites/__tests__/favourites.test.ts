import fc from "fast-check";
import chunk from "lodash/chunk";
import range from "lodash/range";

import { MAX_FAVOURITE_CHANGES_PER_REQUEST } from "../../../contract/limits";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";
import { insertNumberedWords, updateLastDefinition } from "../../../test/server/word-fixtures";
import { proposeWord } from "../../definitions/proposed-words";

let server: TestServer;
let user: TestUser;
let numberedWordIds: string[];

beforeAll(async () => {
  server = await createTestServer();
  await insertWord(server.database, "ação", ["Aquilo que se faz."]);
  await insertWord(server.database, "brisa", ["Vento leve."]);
  await insertWord(server.database, "caixa-d'água", ["Reservatório de uma casa."]);
  numberedWordIds = await insertNumberedWords(server.database, "palavra", 2100);
});
beforeEach(async () => {
  server.clock.set(getTimestamp("15:00"));
  user = await server.createUser();
});
afterAll(() => server.close());

function getTimestamp(time: string) {
  return `2027-01-08T${time}:00.000Z`;
}

function addFavourite(wordId: string, changedAt?: string) {
  return server.request("PUT", "/favourites", { user, body: { wordId, changedAt } });
}

function removeFavourite(wordId: string, changedAt?: string) {
  const query = new URLSearchParams({ wordId, ...(changedAt && { changedAt }) });
  return server.request("DELETE", `/favourites?${query}`, { user });
}

function sendChanges(changes: object[]) {
  return server.request("PATCH", "/favourites", { user, body: { changes } });
}

function createAdditions(wordIds: string[]) {
  return wordIds.map((wordId) => ({ wordId, isFavourite: true }));
}

async function listFavourites() {
  return (await server.request("GET", "/favourites", { user })).body.words;
}

async function listFavouriteIds() {
  return (await listFavourites()).map((word) => word.id);
}

describe("the list", () => {
  test.each(["GET", "PUT", "DELETE", "PATCH"] as const)("%s requires sign-in", async (method) => {
    expect((await server.request(method, "/favourites")).status).toBe(401);
  });

  test("returns a favourite with its gloss and the time it was added", async () => {
    await addFavourite("brisa");

    expect(await listFavourites()).toMatchObject([
      { id: "brisa", lemma: "brisa", gloss: "Vento leve.", addedAt: getTimestamp("15:00") },
    ]);
  });

  test("sorts by the time of the change on the device, newest first", async () => {
    await addFavourite("brisa", getTimestamp("12:00"));
    await addFavourite("ação", getTimestamp("09:00"));

    expect(await listFavouriteIds()).toEqual(["brisa", "ação"]);
  });

  test("omits a removed word", async () => {
    await addFavourite("brisa");
    await removeFavourite("brisa");

    expect(await listFavouriteIds()).toEqual([]);
  });

  test("omits another member's favourites", async () => {
    const otherUser = await server.createUser();
    await server.request("PUT", "/favourites", { user: otherUser, body: { wordId: "brisa" } });

    expect(await listFavouriteIds()).toEqual([]);
  });

  test("keeps all of 2,100 favourites in reverse order of addition", async () => {
    for (const wordIds of chunk(numberedWordIds, MAX_FAVOURITE_CHANGES_PER_REQUEST)) {
      await sendChanges(createAdditions(wordIds));
    }

    expect(await listFavouriteIds()).toEqual(numberedWordIds.toReversed());
  });

  test("is deleted with the account", async () => {
    await addFavourite("brisa");

    await server.request("DELETE", "/account", { user });

    const { rows } = await server.pool.query("select from favourites where user_id = $1", [
      user.id,
    ]);
    expect(rows).toEqual([]);
  });
});

describe("word ids", () => {
  test("accepts decomposed Unicode, stray spaces and a curly apostrophe", async () => {
    await addFavourite(" caixa-d’água ".normalize("NFD"));

    expect(await listFavouriteIds()).toEqual(["caixa-d'água"]);
  });

  test("refuses to add an unknown word", async () => {
    expect(await addFavourite("inexistente")).toMatchObject({
      status: 404,
      body: { code: "word_not_found" },
    });
  });

  test("accepts the removal of an unknown word", async () => {
    expect((await removeFavourite("inexistente")).status).toBe(200);
  });

  test("reports an unknown word in a batch and applies the other changes", async () => {
    const response = await sendChanges(createAdditions(["ação", "inexistente", "brisa"]));

    expect(response.body).toEqual({ rejectedWordIds: ["inexistente"] });
    expect(await listFavouriteIds()).toEqual(["brisa", "ação"]);
  });

  test("answers for an unpublished proposal as for an unknown word", async () => {
    await proposeWord(server.database, "proposta", "substantivo");

    expect(await addFavourite("proposta")).toEqual(await addFavourite("inexistente"));
  });

  test("keeps a favourite whose word was unpublished, without its hidden text", async () => {
    await insertWord(server.database, "sigilo", ["Algo que não se conta."]);
    await addFavourite("sigilo");

    await updateLastDefinition(server.database, "sigilo", { status: "hidden" });

    expect(await listFavourites()).toMatchObject([{ id: "sigilo", gloss: "" }]);
  });

  test("accepts a queued addition of a word that was unpublished since", async () => {
    await insertWord(server.database, "sumiço", ["Ato de desaparecer."]);
    await updateLastDefinition(server.database, "sumiço", { status: "hidden" });

    await sendChanges(createAdditions(["sumiço"]));

    expect(await listFavouriteIds()).toEqual(["sumiço"]);
  });
});

describe("synchronization", () => {
  test("an older addition does not undo a removal", async () => {
    await removeFavourite("brisa", getTimestamp("12:00"));
    await addFavourite("brisa", getTimestamp("11:00"));

    expect(await listFavouriteIds()).toEqual([]);
  });

  test("an older removal does not undo an addition", async () => {
    await addFavourite("brisa", getTimestamp("12:00"));
    await removeFavourite("brisa", getTimestamp("11:00"));

    expect(await listFavouriteIds()).toEqual(["brisa"]);
  });

  test("changes with equal times apply in the order of the batch", async () => {
    await sendChanges([
      { wordId: "ação", isFavourite: true },
      { wordId: "brisa", isFavourite: false },
      { wordId: "ação", isFavourite: false },
      { wordId: "brisa", isFavourite: true },
    ]);

    expect(await listFavouriteIds()).toEqual(["brisa"]);
  });

  test("replaying a batch changes nothing", async () => {
    const changes = [
      { wordId: "ação", isFavourite: true, changedAt: getTimestamp("10:00") },
      { wordId: "brisa", isFavourite: true, changedAt: getTimestamp("11:00") },
    ];
    await sendChanges(changes);
    await removeFavourite("brisa");
    const expectedFavourites = await listFavourites();

    server.clock.set(getTimestamp("16:00"));
    await sendChanges(changes);

    expect(await listFavourites()).toEqual(expectedFavourites);
  });

  test("the latest change wins in any order of delivery", async () => {
    const changes = range(7).map((minute) => ({
      wordId: "brisa",
      isFavourite: minute % 2 === 0,
      changedAt: getTimestamp(`10:0${minute}`),
    }));
    const permutations = fc.shuffledSubarray(changes, { minLength: changes.length });

    await fc.assert(
      fc.asyncProperty(permutations, async (permutation) => {
        user = await server.createUser();
        await Promise.all(chunk(permutation, 2).map(sendChanges));

        expect(await listFavourites()).toMatchObject([
          { id: "brisa", addedAt: getTimestamp("10:06") },
        ]);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test("an addition dated in the future does not block a later removal", async () => {
    await addFavourite("brisa", "2099-01-01T00:00:00Z");

    server.clock.set(getTimestamp("15:01"));
    await removeFavourite("brisa", getTimestamp("15:01"));

    expect(await listFavouriteIds()).toEqual([]);
  });

  test("two devices can send the same words concurrently in opposite orders", async () => {
    const additions = createAdditions(numberedWordIds.slice(0, MAX_FAVOURITE_CHANGES_PER_REQUEST));

    const responses = await Promise.all([
      sendChanges(additions),
      sendChanges(additions.toReversed()),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });

  test("accepts an empty batch", async () => {
    expect(await sendChanges([])).toEqual({ status: 200, body: { rejectedWordIds: [] } });
  });
});
