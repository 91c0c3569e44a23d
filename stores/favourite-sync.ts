import isEqual from "lodash/isEqual";
import noop from "lodash/noop";

import type { Favourite } from "../contract/favourites";
import { MAX_FAVOURITE_CHANGES_PER_REQUEST } from "../contract/limits";
import { ResponseError } from "../services/api-errors";
import { getRecordKey, type FavouriteRecord } from "./favourite-records";
import {
  findRecord,
  listRecords,
  listUnsentRecords,
  loadFavourites,
  saveRecords,
  useFavouritesStore,
  type RecordUpdates,
} from "./favourites-store";
import type { RequestApi } from "./request-api";
import { getCurrentUserId } from "./session-store";

/** Runs sync tasks one at a time, so that a toggle is sent once and a list never predates it. */
function enqueueTask(task: () => Promise<void>): Promise<void> {
  const result = useFavouritesStore.getState().syncQueue.then(task);
  useFavouritesStore.setState({ syncQueue: result.catch(noop) });
  return result;
}

/** Moves the signed-out favourites to `userId`. Of other members, only unsent records are kept. */
function mergeDeviceFavourites(userId: string): Promise<void> {
  const updates: RecordUpdates = new Map();
  for (const [key, record] of useFavouritesStore.getState().records) {
    if (record.userId === null) {
      const memberRecord = findRecord(userId, record.word.id);
      if (!memberRecord || memberRecord.changedAt < record.changedAt) {
        updates.set(getRecordKey(userId, record.word.id), { ...record, userId });
      }
      updates.set(key, undefined);
    } else if (record.userId !== userId && record.syncState === "synced") {
      updates.set(key, undefined);
    }
  }
  return saveRecords(updates);
}

function isInvalidBatchError(error: unknown): boolean {
  return (
    error instanceof ResponseError &&
    ["invalid_input", "payload_too_large"].includes(error.body.code)
  );
}

/** Returns the ids of the words that the server rejected. */
async function sendBatch(requestApi: RequestApi, batch: FavouriteRecord[]): Promise<string[]> {
  const changes = batch.map(({ word, isFavourite, changedAt }) => ({
    wordId: word.id,
    isFavourite,
    changedAt,
  }));
  try {
    const { rejectedWordIds } = await requestApi("applyFavouriteChanges", { body: { changes } });
    return rejectedWordIds;
  } catch (error) {
    if (batch.length === 1 && isInvalidBatchError(error)) {
      return changes.map((change) => change.wordId);
    }
    throw error;
  }
}

function markBatchAsSent(batch: FavouriteRecord[], rejectedWordIds: string[]): Promise<void> {
  const updates: RecordUpdates = new Map();
  for (const { userId, word, changedAt } of batch) {
    const record = findRecord(userId, word.id);
    // A word toggled again while the request was in flight stays in the queue.
    if (record?.changedAt === changedAt) {
      const syncState = rejectedWordIds.includes(word.id) ? "rejected" : "synced";
      updates.set(
        getRecordKey(userId, word.id),
        record.isFavourite ? { ...record, syncState } : undefined,
      );
    }
  }
  return saveRecords(updates);
}

async function pushChanges(requestApi: RequestApi, userId: string): Promise<void> {
  let batchSize = MAX_FAVOURITE_CHANGES_PER_REQUEST;
  // requestApi sends the current token, so the user is checked before every request.
  while (getCurrentUserId() === userId && listUnsentRecords(userId).length > 0) {
    const batch = listUnsentRecords(userId).slice(0, batchSize);
    try {
      await markBatchAsSent(batch, await sendBatch(requestApi, batch));
      batchSize = MAX_FAVOURITE_CHANGES_PER_REQUEST;
    } catch (error) {
      if (!isInvalidBatchError(error)) {
        throw error;
      }
      // Halving isolates the change that makes the server refuse the whole batch.
      batchSize = Math.ceil(batch.length / 2);
    }
  }
}

function createSyncedRecord(userId: string, { addedAt, ...word }: Favourite): FavouriteRecord {
  // The server dates an undone removal from the undo; this device keeps the original date.
  const localAddedAt = findRecord(userId, word.id)?.addedAt ?? addedAt;
  return {
    userId,
    word,
    isFavourite: true,
    addedAt: localAddedAt < addedAt ? localAddedAt : addedAt,
    changedAt: addedAt,
    syncState: "synced",
  };
}

/** Replaces the synced records of `userId` with `favourites`. Unsent toggles are left as they are. */
function saveServerList(userId: string, favourites: Favourite[]): Promise<void> {
  const updates: RecordUpdates = new Map();
  const serverWordIds = new Set(favourites.map((favourite) => favourite.id));
  for (const { word, syncState } of listRecords(userId)) {
    if (syncState === "synced" && !serverWordIds.has(word.id)) {
      updates.set(getRecordKey(userId, word.id), undefined);
    }
  }
  for (const favourite of favourites) {
    const localRecord = findRecord(userId, favourite.id);
    const serverRecord = createSyncedRecord(userId, favourite);
    if (localRecord?.syncState !== "local" && !isEqual(localRecord, serverRecord)) {
      updates.set(getRecordKey(userId, favourite.id), serverRecord);
    }
  }
  return saveRecords(updates);
}

async function pullFavourites(requestApi: RequestApi, userId: string): Promise<void> {
  if (getCurrentUserId() !== userId) {
    return;
  }
  const { words } = await requestApi("getFavourites", {});
  if (getCurrentUserId() === userId) {
    await saveServerList(userId, words);
  }
}

export function sendUnsentFavourites(requestApi: RequestApi, userId: string): Promise<void> {
  return enqueueTask(() => pushChanges(requestApi, userId));
}

/** Merges the signed-out favourites, sends the queue and downloads the account's list. */
export async function syncFavourites(requestApi: RequestApi, userId: string | null): Promise<void> {
  if (useFavouritesStore.getState().hasReadError) {
    await loadFavourites();
  }
  if (useFavouritesStore.getState().hasReadError) {
    // The server's list would overwrite unsent toggles that are stored but not loaded.
    throw new Error("The stored favourites could not be read");
  }
  if (userId !== null && userId === getCurrentUserId()) {
    await mergeDeviceFavourites(userId);
    await sendUnsentFavourites(requestApi, userId);
    await enqueueTask(() => pullFavourites(requestApi, userId));
  }
}
