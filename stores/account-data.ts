import AsyncStorage from "@react-native-async-storage/async-storage";

import { listStorageKeys } from "../services/storage-rows";
import { listRetainedWords } from "./cache-retention";
import { getRecordKey, getUserKeyPrefix } from "./favourite-records";
import { listRecords, setRecordsInMemory, useFavouritesStore } from "./favourites-store";
import { useSessionStore } from "./session-store";
import { anonymizeCachedWord } from "./word-cache";

/**
 * Ends the session on this device and removes its member's favourites, votes and pending
 * definitions from it. Call it after the last request that needs the token.
 */
export async function clearAccountData(): Promise<void> {
  // The session is already null if the server reported it as expired.
  const { lastMemberId } = useFavouritesStore.getState();
  useSessionStore.setState({ session: null });
  listRetainedWords().forEach((word) => anonymizeCachedWord(word.id));
  if (lastMemberId !== null) {
    const keys = listRecords(lastMemberId).map(({ word }) => getRecordKey(lastMemberId, word.id));
    setRecordsInMemory(new Map(keys.map((key) => [key, undefined])));
    await AsyncStorage.multiRemove(await listStorageKeys(getUserKeyPrefix(lastMemberId)));
  }
}
