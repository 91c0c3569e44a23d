import { ApiError } from "../../server/http/api-error";
import {
  createEntry,
  createNumberedEntries,
  createSeedEntries,
  createUser,
  summarizeEntry,
} from "../../test/app/fixtures";
import { createInMemoryApi, type InMemoryApi } from "../../test/app/in-memory-api";
import { SESSION_TOKEN } from "../../test/app/in-memory-member";
import { killApp } from "../../test/app/reset-app";
import { failStorageReads, readStorage } from "../../test/app/storage-faults";
import { setFavourite } from "../favourite-actions";
import { sendUnsentFavourites, syncFavourites } from "../favourite-sync";
import { getUnsentFavouriteCount, listFavourites } from "../favourites-store";
import { hydrateStores } from "../hydrate-stores";
import { createRequestApi } from "../request-api";
import { getCurrentUserId, useSessionStore } from "../session-store";

const [cafune, efemero, perrengue] = createSeedEntries();
const unknownWord = createEntry("inexistente", "Que não existe.");
let api: InMemoryApi;

beforeEach(async () => {
  api = createInMemoryApi({ validToken: SESSION_TOKEN });
  await hydrateStores();
});

function signIn(userId = "member-1") {
  useSessionStore.setState({ session: { token: SESSION_TOKEN, user: createUser({ id: userId }) } });
}

function expireSession() {
  useSessionStore.setState({ session: null });
}

function addServerFavourite(entry, addedAt = "2020-01-01T00:00:00.000Z") {
  api.state.favourites.push({ ...summarizeEntry(entry), addedAt });
}

/** Runs `action` once, after the server has handled a `routeName` request and before it responds. */
function runDuringRequest(routeName, action: () => unknown) {
  const handler = api.handlers[routeName];
  api.handlers[routeName] = async (input) => {
    api.handlers[routeName] = handler;
    const output = handler(input);
    await action();
    return output;
  };
}

const addFavourite = (word) => setFavourite(word, { isFavourite: true });
const removeFavourite = (word) => setFavourite(word, { isFavourite: false });
const runSync = () => syncFavourites(createRequestApi(api), getCurrentUserId());
const listDeviceIds = () => listFavourites(getCurrentUserId()).map(({ word }) => word.id);
const listServerIds = () => api.state.favourites.map(({ id }) => id);
const listSentChanges = () => api.requests.flatMap(({ input }) => input.body?.changes ?? []);

test("signing in merges the device's favourites with the account's", async () => {
  addServerFavourite(efemero);
  await addFavourite(cafune);

  signIn();
  await runSync();

  expect(listServerIds()).toEqual(["cafuné", "efêmero"]);
  expect(listDeviceIds()).toEqual(["cafuné", "efêmero"]);
});

test("a merge larger than one batch loses no favourite", async () => {
  api.state.entries = createNumberedEntries(450);
  await Promise.all(api.state.entries.map(addFavourite));

  signIn();
  await runSync();

  expect(api.requests.flatMap(({ input }) => input.body?.changes.length ?? [])).toEqual([
    200, 200, 50,
  ]);
  expect(listDeviceIds()).toHaveLength(450);
});

describe("for a member", () => {
  beforeEach(() => signIn());

  test("queued toggles survive a restart and are sent once, in order", async () => {
    await addFavourite(perrengue);
    await removeFavourite(cafune);
    await killApp();
    await hydrateStores();

    await Promise.all([runSync(), runSync()]);

    expect(listSentChanges()).toMatchObject([
      { wordId: "perrengue", isFavourite: true },
      { wordId: "cafuné", isFavourite: false },
    ]);
  });

  test("a removal on another device reaches this one", async () => {
    await addFavourite(cafune);
    await runSync();
    api.state.favourites = [];

    await runSync();

    expect(listDeviceIds()).toEqual([]);
  });

  test("a removal made while its addition is in flight is also sent", async () => {
    await addFavourite(cafune);
    runDuringRequest("applyFavouriteChanges", () => removeFavourite(cafune));

    await runSync();

    expect(listSentChanges().map((change) => change.isFavourite)).toEqual([true, false]);
  });

  test("toggles made while the list downloads are not overwritten by it", async () => {
    addServerFavourite(cafune);
    await runSync();
    runDuringRequest("getFavourites", () =>
      Promise.all([removeFavourite(cafune), addFavourite(efemero)]),
    );

    await runSync();

    expect(listDeviceIds()).toEqual(["efêmero"]);
  });

  test("a rejected word leaves the queue and stays on the device", async () => {
    await addFavourite(unknownWord);

    await runSync();

    expect(getUnsentFavouriteCount()).toBe(0);
    expect(listDeviceIds()).toEqual(["inexistente"]);
  });

  test("a toggle that invalidates its whole batch does not block the others", async () => {
    const applyChanges = api.handlers.applyFavouriteChanges;
    api.handlers.applyFavouriteChanges = (input) => {
      if (input.body.changes.some(({ wordId }) => wordId === "efêmero")) {
        throw new ApiError("invalid_input");
      }
      return applyChanges(input);
    };
    await Promise.all([cafune, efemero, perrengue].map(addFavourite));

    await runSync();

    expect(listServerIds()).toEqual(["perrengue", "cafuné"]);
  });

  test("a removal is dated after its addition when the device clock is behind", async () => {
    addServerFavourite(cafune, "2999-01-01T00:00:00.000Z");
    await runSync();

    await removeFavourite(cafune);
    await runSync();

    expect(listSentChanges()).toMatchObject([{ changedAt: "2999-01-01T00:00:00.001Z" }]);
  });

  test("after a failed read, the server's list does not overwrite an unsent removal", async () => {
    addServerFavourite(cafune);
    await removeFavourite(cafune);
    const expectedRows = await readStorage("verbete.favourite");
    await killApp();
    failStorageReads("verbete.favourite");
    await hydrateStores();

    await expect(runSync()).rejects.toThrow("could not be read");

    expect(await readStorage("verbete.favourite")).toEqual(expectedRows);
  });

  test("a list that arrives after the session ended is not stored", async () => {
    addServerFavourite(cafune);
    runDuringRequest("getFavourites", expireSession);

    await runSync();

    expect(await readStorage("verbete.favourite")).toEqual({});
  });
});

describe("after a session expires with an unsent toggle", () => {
  beforeEach(async () => {
    signIn("member-1");
    await addFavourite(cafune);
    expireSession();
  });

  test("a signed-out reader does not see it", () => {
    expect(listDeviceIds()).toEqual([]);
  });

  test("another member does not see it", async () => {
    signIn("member-2");

    await runSync();

    expect(listDeviceIds()).toEqual([]);
  });

  test("it is not sent with another member's token", async () => {
    signIn("member-2");

    await sendUnsentFavourites(createRequestApi(api), "member-1");

    expect(listSentChanges()).toEqual([]);
  });

  test("it is sent when its member returns, even after another member", async () => {
    signIn("member-2");
    await runSync();

    signIn("member-1");
    await runSync();

    expect(listServerIds()).toEqual(["cafuné"]);
  });
});
