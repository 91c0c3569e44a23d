import AsyncStorage from "@react-native-async-storage/async-storage";
import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";
import { create } from "zustand";

import { writeWithEviction } from "./cache-store";
import { getRecordKey, readFavouriteRecords, type FavouriteRecord } from "./favourite-records";
import { getCurrentUserId } from "./session-store";

/** New records by key. An undefined value deletes the record. */
export type RecordUpdates = Map<string, FavouriteRecord | undefined>;

export const useFavouritesStore = create(() => ({
  /** The records of all users by key, including members whose session has expired. */
  records: new Map<string, FavouriteRecord>(),
  hasReadError: false,
  /** The `changedAt` of the latest toggle since launch, in epoch milliseconds. */
  lastChangeTime: 0,
  /** The member who was signed in most recently since launch. */
  lastMemberId: null as string | null,
  /** Settles when the sync tasks enqueued so far have finished. */
  syncQueue: Promise.resolve(),
}));

/** Loads the stored records. On failure it sets `hasReadError` and can be called again. */
export async function loadFavourites(): Promise<void> {
  try {
    const storedRecords = await readFavouriteRecords();
    useFavouritesStore.setState(({ records }) => ({
      records: new Map([...storedRecords, ...records]),
      hasReadError: false,
    }));
  } catch {
    useFavouritesStore.setState({ hasReadError: true });
  }
}

export function findRecord(userId: string | null, wordId: string): FavouriteRecord | undefined {
  return useFavouritesStore.getState().records.get(getRecordKey(userId, wordId));
}

export function listRecords(userId: string | null): FavouriteRecord[] {
  const { records } = useFavouritesStore.getState();
  return [...records.values()].filter((record) => record.userId === userId);
}

/** Returns the favourites of `userId`, newest first. */
export function listFavourites(userId: string | null): FavouriteRecord[] {
  const favourites = listRecords(userId).filter((record) => record.isFavourite);
  return orderBy(favourites, "addedAt", "desc");
}

/** Returns the toggles of `userId` that the server has not received, oldest first. */
export function listUnsentRecords(userId: string): FavouriteRecord[] {
  const unsentRecords = listRecords(userId).filter((record) => record.syncState === "local");
  return sortBy(unsentRecords, "changedAt");
}

export function getUnsentFavouriteCount(): number {
  const userId = getCurrentUserId();
  return userId === null ? 0 : listUnsentRecords(userId).length;
}

export function setRecordsInMemory(updates: RecordUpdates): void {
  const records = new Map(useFavouritesStore.getState().records);
  for (const [key, record] of updates) {
    if (record) {
      records.set(key, record);
    } else {
      records.delete(key);
    }
  }
  useFavouritesStore.setState({ records });
}

/** Reads the store before each step, so that a retry cannot overwrite a later toggle. */
async function persistRecords(keys: string[]): Promise<void> {
  const getRecord = (key: string) => useFavouritesStore.getState().records.get(key);
  const savedKeys = keys.filter(getRecord);
  if (savedKeys.length > 0) {
    await AsyncStorage.multiSet(savedKeys.map((key) => [key, JSON.stringify(getRecord(key))]));
  }
  // Deleting last keeps a record that moves to another key on the device at all times.
  await AsyncStorage.multiRemove(keys.filter((key) => !getRecord(key)));
}

/** Applies `updates` in memory synchronously, then on the device. Rejects if that write fails. */
export async function saveRecords(updates: RecordUpdates): Promise<void> {
  if (updates.size > 0) {
    setRecordsInMemory(updates);
    await writeWithEviction(() => persistRecords([...updates.keys()]));
  }
}
