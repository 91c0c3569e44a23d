import { z } from "zod";

import { wordEntrySchema, type WordEntry } from "../contract/words";
import { readCacheEntry, writeCacheEntry, type CacheEntry } from "./cache-store";
import { getCurrentUserId } from "./session-store";

/** `userId` is the member whose votes, flags and pending definitions `entry` contains. */
const cachedWordSchema = z.object({ userId: z.string().nullable(), entry: wordEntrySchema });

function removePersonalData(entry: WordEntry): WordEntry {
  const definitions = entry.definitions
    .filter((definition) => definition.status === "published")
    .map((definition) => ({ ...definition, myVote: null, isFlaggedByMe: false }));
  return { ...entry, definitions };
}

/** Returns the cached entry of `wordId`, with personal data only if it is the current user's. */
export function readCachedWord(wordId: string): CacheEntry<WordEntry> | undefined {
  const cacheEntry = readCacheEntry(["word", wordId], cachedWordSchema);
  if (!cacheEntry) {
    return undefined;
  }
  const { userId, entry } = cacheEntry.payload;
  const payload = userId === getCurrentUserId() ? entry : removePersonalData(entry);
  return { ...cacheEntry, payload };
}

/** `entry` must have been requested by the current user. */
export function writeCachedWord(entry: WordEntry, fetchedAt: Date): void {
  // An entry is cached under its lemma, so notes about the requested form do not apply.
  const lemmaEntry = entry.requestedForm ? { ...entry, requestedForm: null, formOf: [] } : entry;
  writeCacheEntry(["word", entry.id], { userId: getCurrentUserId(), entry: lemmaEntry }, fetchedAt);
}

/** Rewrites the cached entry of `wordId` without the personal data of any previous user. */
export function anonymizeCachedWord(wordId: string): void {
  const cacheEntry = readCachedWord(wordId);
  if (cacheEntry) {
    writeCachedWord(cacheEntry.payload, new Date(cacheEntry.fetchedAt));
  }
}
