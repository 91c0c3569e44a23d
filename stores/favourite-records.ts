import { z } from "zod";

import { timestampSchema } from "../contract/input";
import { wordSummarySchema } from "../contract/word-summary";
import { parseStoredJson, readStorageRows } from "../services/storage-rows";

const KEY_PREFIX = "verbete.favourite.v1|";
const UNIX_EPOCH = new Date(0).toISOString();

const favouriteRecordSchema = z.object({
  /** Null for a favourite added while signed out. */
  userId: z.string().nullable(),
  word: wordSummarySchema,
  /** False for a removal that the server has not received yet. */
  isFavourite: z.boolean(),
  addedAt: timestampSchema,
  changedAt: timestampSchema,
  /** The "local" records form the offline queue. A "rejected" one stays on this device only. */
  syncState: z.enum(["local", "synced", "rejected"]),
});
export type FavouriteRecord = z.infer<typeof favouriteRecordSchema>;

export function getUserKeyPrefix(userId: string | null): string {
  return `${KEY_PREFIX}${userId ?? ""}|`;
}

/** Each record has its own AsyncStorage row, so no write or corrupt row affects another record. */
export function getRecordKey(userId: string | null, wordId: string): string {
  return getUserKeyPrefix(userId) + wordId;
}

/** Rebuilds a corrupt row from its key. The summary is corrected when the word is next fetched. */
function recoverRecord(key: string): FavouriteRecord {
  const [, userId, wordId = ""] = key.split("|");
  return {
    userId: userId || null,
    word: {
      id: wordId,
      lemma: wordId,
      gloss: "",
      class: "substantivo",
      gender: null,
      isSlang: false,
    },
    isFavourite: true,
    addedAt: UNIX_EPOCH,
    // Any change that the server knows wins over this one.
    changedAt: UNIX_EPOCH,
    syncState: "local",
  };
}

export async function readFavouriteRecords(): Promise<Map<string, FavouriteRecord>> {
  const rows = await readStorageRows(KEY_PREFIX);
  return new Map(
    rows.map(({ key, json }) => [
      key,
      parseStoredJson(json, favouriteRecordSchema) ?? recoverRecord(key),
    ]),
  );
}
