import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";

import { createQueryClient } from "../../services/query-client";
import {
  createDefinition,
  createEntry,
  createNumberedEntries,
  createUser,
} from "../../test/app/fixtures";
import { createNotFoundError } from "../../test/app/in-memory-dictionary";
import { killApp } from "../../test/app/reset-app";
import {
  corruptStorage,
  countBytes,
  failStorageReads,
  readStorage,
  setStorageQuota,
} from "../../test/app/storage-faults";
import { CACHE_BYTE_BUDGET, getCacheKey, hasCacheEntry, loadCache } from "../cache-store";
import { setFavourite } from "../favourite-actions";
import { addRecentWord, clearRecentWords, MAX_RECENT_WORDS } from "../history-store";
import { hydrateStores } from "../hydrate-stores";
import { startQueryPersistence } from "../query-persistence";
import { getCurrentUserId, useSessionStore } from "../session-store";
import { readCachedWord } from "../word-cache";

const chuva = createEntry("chuva", "Água que cai das nuvens.");
let queryClient: QueryClient;
let stopPersistence: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  stopPersistence = startQueryPersistence(queryClient);
});

afterEach(() => stopPersistence());

function receiveWord(entry) {
  queryClient.setQueryData(["word", entry.id, getCurrentUserId()], entry);
}

function viewWord(entry) {
  receiveWord(entry);
  addRecentWord(entry);
}

/** Adds `count` favourites whose entries are about 400 kB each. */
async function addLargeFavourites(count: number) {
  for (const entry of createNumberedEntries(count)) {
    receiveWord({ ...entry, etymology: "é".repeat(200_000) });
    await setFavourite(entry, { isFavourite: true });
  }
}

function setSessionUser(id: string | null) {
  useSessionStore.setState({ session: id ? { token: "token", user: createUser({ id }) } : null });
}

async function restartStores() {
  stopPersistence();
  await killApp();
  await hydrateStores();
}

test("a viewed word and its loaded tabs survive a restart", async () => {
  viewWord(chuva);
  queryClient.setQueryData(["rhymes", "chuva", undefined, 2], { words: [] });

  await restartStores();

  expect(readCachedWord("chuva")?.payload).toEqual(chuva);
  expect(hasCacheEntry(["rhymes", "chuva", undefined, 2])).toBe(true);
});

test("the 51st viewed word evicts the oldest", () => {
  const laterEntries = createNumberedEntries(MAX_RECENT_WORDS);

  [chuva, ...laterEntries].forEach(viewWord);

  expect([chuva, ...laterEntries].filter(({ id }) => readCachedWord(id))).toEqual(laterEntries);
});

test("prefetched words are not stored and evict nothing", async () => {
  viewWord(chuva);

  createNumberedEntries(2 * MAX_RECENT_WORDS).forEach(receiveWord);

  expect(Object.keys(await readStorage("verbete.cache"))).toEqual([getCacheKey(["word", "chuva"])]);
});

test("a word opened through an inflected form is cached under its lemma", () => {
  const entry = { ...chuva, requestedForm: { form: "chuvas", analyses: [] } };

  queryClient.setQueryData(["word", "chuvas", null], entry);
  addRecentWord(entry);

  expect(readCachedWord("chuva")?.payload).toEqual(chuva);
});

test("clearing the recent words removes their entries", async () => {
  viewWord(chuva);

  clearRecentWords();

  expect(await readStorage("verbete.cache")).toEqual({});
});

test("a word that is no longer published is removed from memory and the device", async () => {
  viewWord(chuva);
  const queryKey = ["word", "chuva", null];

  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(createNotFoundError()),
    staleTime: 0,
  });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(readCachedWord("chuva")).toBeUndefined();
});

test("favourites' entries stay within the byte budget", async () => {
  await addLargeFavourites(9);

  expect(countBytes(await readStorage("verbete.cache"))).toBeLessThanOrEqual(CACHE_BYTE_BUDGET);
});

test("past the byte budget, the oldest favourite's entry is evicted before a viewed word", async () => {
  viewWord(chuva);

  await addLargeFavourites(9);

  expect(["chuva", "palavra 1", "palavra 9"].filter(readCachedWord)).toEqual([
    "chuva",
    "palavra 9",
  ]);
});

test("on a full device, favourites' entries are evicted to store a viewed word", async () => {
  await addLargeFavourites(2);
  setStorageQuota(countBytes(await readStorage()));

  viewWord(chuva);
  await jest.advanceTimersByTimeAsync(0);
  await restartStores();

  expect(readCachedWord("chuva")?.payload).toEqual(chuva);
});

test.each(['{"truncated', "null", '{"payload":{"entry":{}}}'])(
  "the corrupt row %s is a cache miss",
  async (json) => {
    viewWord(chuva);
    await corruptStorage("verbete.cache", json);

    await restartStores();

    expect(readCachedWord("chuva")).toBeUndefined();
  },
);

test("rows of another format version are deleted", async () => {
  await AsyncStorage.setItem("verbete.cache.v0.picks", "{}");

  await loadCache();

  expect(await readStorage("verbete.cache")).toEqual({});
});

test("an unreadable cache is deleted without touching the favourites", async () => {
  await addLargeFavourites(1);
  failStorageReads("verbete.cache");

  await loadCache();

  expect(await readStorage("verbete.cache")).toEqual({});
  expect(Object.keys(await readStorage("verbete.favourite"))).toHaveLength(1);
});

describe("an entry with a member's vote, flag and pending definition", () => {
  const personalEntry = {
    ...chuva,
    definitions: [
      { ...chuva.definitions[0], myVote: 1, isFlaggedByMe: true },
      createDefinition({ wordId: "chuva", text: "Texto pendente.", status: "pending" }),
    ],
  };

  test.each([
    ["member-1", "with", personalEntry],
    ["member-2", "without", chuva],
    [null, "without", chuva],
  ])("is read by user %s %s them", (userId, _description, expectedEntry) => {
    setSessionUser("member-1");
    viewWord(personalEntry);

    setSessionUser(userId);

    expect(readCachedWord("chuva")?.payload).toEqual(expectedEntry);
  });

  test("is not stored when it arrives after sign-out", () => {
    addRecentWord(chuva);

    queryClient.setQueryData(["word", "chuva", "member-1"], personalEntry);

    expect(readCachedWord("chuva")).toBeUndefined();
  });
});
