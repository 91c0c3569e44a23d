import AsyncStorage from "@react-native-async-storage/async-storage";
import chunk from "lodash/chunk";
import type { ZodType } from "zod";

// The native multiGet deduplicates its keys in quadratic time.
const MAX_KEYS_PER_READ = 250;

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the AsyncStorage rows whose key starts with `prefix`. */
export async function readStorageRows(prefix: string): Promise<{ key: string; json: string }[]> {
  const rows = [];
  for (const keys of chunk(await listStorageKeys(prefix), MAX_KEYS_PER_READ)) {
    const pairs = await AsyncStorage.multiGet(keys);
    rows.push(...pairs.map(([key, json]) => ({ key, json: json ?? "" })));
  }
  return rows;
}

/** Returns undefined when `json` is malformed or does not match `schema`. */
export function parseStoredJson<Value>(json: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
