import { createEntry, createSeedEntries } from "../../test/app/fixtures";
import { killApp } from "../../test/app/reset-app";
import {
  clearStorageFaults,
  corruptStorage,
  countBytes,
  failStorageReads,
  readStorage,
  setStorageQuota,
} from "../../test/app/storage-faults";
import { setRetainedQueries, writeCacheEntry } from "../cache-store";
import { setFavourite, updateFavouriteSummary } from "../favourite-actions";
import { listFavourites, loadFavourites } from "../favourites-store";
import { hydrateStores } from "../hydrate-stores";
import { useToastStore } from "../toast-store";

const [cafune, efemero] = createSeedEntries();

function addFavourite(word) {
  return setFavourite(word, { isFavourite: true });
}

function listFavouriteIds() {
  return listFavourites(null).map(({ word }) => word.id);
}

async function restartStores() {
  await killApp();
  await hydrateStores();
}

test("favourites survive a restart, newest first", async () => {
  await addFavourite(cafune);
  await addFavourite(efemero);

  await restartStores();

  expect(listFavouriteIds()).toEqual(["efêmero", "cafuné"]);
});

test("a signed-out removal leaves no row on the device", async () => {
  await addFavourite(cafune);

  await setFavourite(cafune, { isFavourite: false });

  expect(await readStorage("verbete.favourite")).toEqual({});
});

test("a corrupt row is recovered from its key", async () => {
  await addFavourite(cafune);
  await corruptStorage("verbete.favourite");

  await restartStores();

  expect(listFavouriteIds()).toEqual(["cafuné"]);
});

test("a favourite added after a failed read does not overwrite the stored ones", async () => {
  await addFavourite(cafune);
  await killApp();
  failStorageReads("verbete.favourite");
  await hydrateStores();

  await addFavourite(efemero);
  clearStorageFaults();
  await loadFavourites();

  expect(listFavouriteIds().sort()).toEqual(["cafuné", "efêmero"]);
});

test("on a full device, the cache is evicted to save a favourite", async () => {
  setRetainedQueries([["picks"]]);
  writeCacheEntry(["picks"], "x".repeat(1000), new Date());
  setStorageQuota(countBytes(await readStorage()));

  await addFavourite(cafune);
  await restartStores();

  expect(listFavouriteIds()).toEqual(["cafuné"]);
});

test("a failed save is rolled back", async () => {
  setStorageQuota(0);

  await addFavourite(cafune);

  expect(listFavouriteIds()).toEqual([]);
});

test("a failed save shows a toast", async () => {
  setStorageQuota(0);

  await addFavourite(cafune);

  expect(useToastStore.getState().toast?.message).toMatch("Não deu para salvar");
});

test("a favourite's gloss follows its fetched entry", async () => {
  await addFavourite(cafune);

  updateFavouriteSummary(createEntry("cafuné", "Afago na cabeça."));

  expect(listFavourites(null)[0].word.gloss).toBe("Afago na cabeça.");
});
