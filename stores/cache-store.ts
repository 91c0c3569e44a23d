import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryKey } from "@tanstack/react-query";
import noop from "lodash/noop";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { z, type ZodType } from "zod";
import { create } from "zustand";

import { timestampSchema } from "../contract/input";
import { listStorageKeys, parseStoredJson, readStorageRows } from "../services/storage-rows";

const KEY_PREFIX = "verbete.cache.";
const FORMAT_VERSION = 1;
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v${FORMAT_VERSION}.`;
const KEY_SEPARATOR = "|";

// On Android, AsyncStorage holds 6 MB in total and cannot read a row larger than 2 MB.
export const CACHE_BYTE_BUDGET = 3_000_000;
const MAX_ROW_BYTES = 1_000_000;

export type CacheEntry<Payload> = { key: string; payload: Payload; fetchedAt: string };
type CacheRow = { json: string; byteCount: number };

/** An in-memory copy of the device cache, so that reads are synchronous. Rows are parsed on use. */
export const useCacheStore = create(() => ({
  rows: new Map<string, CacheRow>(),
  /** Eviction order by the first two parts of a key: the highest rank is evicted first. */
  ranks: new Map<string, number>(),
  byteBudget: CACHE_BYTE_BUDGET,
}));

export function getCacheKey(queryKey: QueryKey): string {
  return VERSIONED_KEY_PREFIX + queryKey.join(KEY_SEPARATOR);
}

function getRank(key: string): number | undefined {
  return useCacheStore.getState().ranks.get(key.split(KEY_SEPARATOR, 2).join(KEY_SEPARATOR));
}

function createRow(json: string): CacheRow {
  return { json, byteCount: new TextEncoder().encode(json).length };
}

async function removeRows(keys: string[]): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  const rows = new Map(useCacheStore.getState().rows);
  keys.forEach((key) => rows.delete(key));
  useCacheStore.setState({ rows });
  // A row that cannot be removed now is evicted after the next launch.
  await AsyncStorage.multiRemove(keys).catch(noop);
}

/** Removes the rows that have no rank and those that exceed the byte budget. */
function evictRows(): Promise<void> {
  const { rows, byteBudget } = useCacheStore.getState();
  const evictedKeys: string[] = [];
  let totalBytes = 0;
  for (const [key, row] of sortBy([...rows], ([rowKey]) => getRank(rowKey) ?? Infinity)) {
    totalBytes += row.byteCount;
    if (getRank(key) === undefined || totalBytes >= byteBudget) {
      evictedKeys.push(key);
    }
  }
  return removeRows(evictedKeys);
}

function halveCache(): Promise<void> {
  const totalBytes = sumBy([...useCacheStore.getState().rows.values()], "byteCount");
  useCacheStore.setState({ byteBudget: totalBytes / 2 });
  return evictRows();
}

/** Calls `write` until it succeeds, halving the cache after each failure. Rejects once it is empty. */
export async function writeWithEviction(write: () => Promise<void>): Promise<void> {
  const { byteBudget } = useCacheStore.getState();
  try {
    await write();
  } catch (error) {
    // If the budget has changed, a concurrent failure has already freed space.
    if (useCacheStore.getState().byteBudget === byteBudget) {
      if (useCacheStore.getState().rows.size === 0) {
        throw error;
      }
      await halveCache();
    }
    await writeWithEviction(write);
  }
}

/** Sets which queries the cache holds, most important first. Keys match by their first two parts. */
export function setRetainedQueries(queryKeys: QueryKey[]): void {
  const keys = [...new Set(queryKeys.map(getCacheKey))];
  useCacheStore.setState({ ranks: new Map(keys.map((key, index) => [key, index])) });
  void evictRows();
}

export function hasCacheEntry(queryKey: QueryKey): boolean {
  return useCacheStore.getState().rows.has(getCacheKey(queryKey));
}

/** Returns undefined when the entry is missing or corrupt. */
export function readCacheEntry<Payload>(
  queryKey: QueryKey,
  payloadSchema: ZodType<Payload>,
): CacheEntry<Payload> | undefined {
  const row = useCacheStore.getState().rows.get(getCacheKey(queryKey));
  if (!row) {
    return undefined;
  }
  const schema = z.object({ key: z.string(), payload: payloadSchema, fetchedAt: timestampSchema });
  return parseStoredJson(row.json, schema);
}

async function persistRow(key: string): Promise<void> {
  const row = useCacheStore.getState().rows.get(key);
  if (row) {
    await AsyncStorage.setItem(key, row.json);
  }
}

/** Stores `payload` if `queryKey` is retained and fits in the byte budget. */
export function writeCacheEntry(queryKey: QueryKey, payload: unknown, fetchedAt: Date): void {
  const key = getCacheKey(queryKey);
  if (getRank(key) === undefined) {
    return;
  }
  const row = createRow(JSON.stringify({ key, payload, fetchedAt }));
  if (row.byteCount > MAX_ROW_BYTES) {
    return;
  }
  useCacheStore.setState(({ rows }) => ({ rows: new Map(rows).set(key, row) }));
  void evictRows();
  writeWithEviction(() => persistRow(key)).catch(noop);
}

export function removeCacheEntry(queryKey: QueryKey): void {
  void removeRows([getCacheKey(queryKey)]);
}

/** Loads the cache, and deletes from the device what is unreadable or in another format version. */
export async function loadCache(): Promise<void> {
  const storedRows = await readStorageRows(VERSIONED_KEY_PREFIX).catch(() => []);
  const rows = new Map(storedRows.map(({ key, json }) => [key, createRow(json)]));
  useCacheStore.setState({ rows });
  const storedKeys = await listStorageKeys(KEY_PREFIX).catch(() => []);
  await removeRows(storedKeys.filter((key) => !rows.has(key)));
}
