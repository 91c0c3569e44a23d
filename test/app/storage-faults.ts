import AsyncStorage from "@react-native-async-storage/async-storage";

const multiGet = jest.mocked(AsyncStorage.multiGet);
const multiSet = jest.mocked(AsyncStorage.multiSet);
const readPairs = multiGet.getMockImplementation()!;
const writePairs = multiSet.getMockImplementation()!;

/** Returns the rows whose key starts with `prefix`. */
export async function readStorage(prefix = ""): Promise<Record<string, string>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return Object.fromEntries((await readPairs(keys)) as [string, string][]);
}

export function countBytes(rows: Record<string, string>): number {
  return Buffer.byteLength(Object.values(rows).join(""));
}

/** Rejects every write that would grow the storage past `maxBytes`, as Android does. */
export function setStorageQuota(maxBytes: number) {
  multiSet.mockImplementation(async (pairs) => {
    const storedRows = (AsyncStorage as any).__INTERNAL_MOCK_STORAGE__;
    if (countBytes({ ...storedRows, ...Object.fromEntries(pairs) }) > maxBytes) {
      throw new Error("database or disk is full");
    }
    return writePairs(pairs);
  });
}

/** Rejects every read of a key that starts with `prefix`. */
export function failStorageReads(prefix: string) {
  multiGet.mockImplementation(async (keys) => {
    if (keys.some((key) => key.startsWith(prefix))) {
      throw new Error("disk I/O error");
    }
    return readPairs(keys);
  });
}

/** Overwrites every row whose key starts with `prefix`. */
export async function corruptStorage(prefix: string, value = '{"truncated') {
  await writePairs(Object.keys(await readStorage(prefix)).map((key) => [key, value]));
}

export function clearStorageFaults() {
  multiGet.mockImplementation(readPairs);
  multiSet.mockImplementation(writePairs);
}

afterEach(clearStorageFaults);
