import isEqual from "lodash/isEqual";
import noop from "lodash/noop";

import { wordSummarySchema, type WordSummary } from "../contract/word-summary";
import { i18n } from "../locales/i18n";
import { getRecordKey, type FavouriteRecord } from "./favourite-records";
import {
  findRecord,
  saveRecords,
  setRecordsInMemory,
  useFavouritesStore,
} from "./favourites-store";
import { getCurrentUserId } from "./session-store";
import { showToast } from "./toast-store";

/** Returns a time later than every change it replaces, even when the device clock is behind. */
function getNextChangeTime(previousRecord: FavouriteRecord | undefined): number {
  const previousTime = previousRecord ? Date.parse(previousRecord.changedAt) : 0;
  return Math.max(Date.now(), previousTime + 1, useFavouritesStore.getState().lastChangeTime + 1);
}

/** Adds or removes `word` for the current user. A failed save is rolled back and reported. */
export async function setFavourite(
  word: WordSummary,
  { isFavourite, addedAt }: { isFavourite: boolean; addedAt?: string },
): Promise<void> {
  const userId = getCurrentUserId();
  const key = getRecordKey(userId, word.id);
  const previousRecord = findRecord(userId, word.id);
  const changeTime = getNextChangeTime(previousRecord);
  const changedAt = new Date(changeTime).toISOString();
  const record: FavouriteRecord = {
    userId,
    word: wordSummarySchema.parse(word),
    isFavourite,
    addedAt: addedAt ?? changedAt,
    changedAt,
    syncState: "local",
  };
  // A signed-out reader's removal is never sent, so it needs no record.
  const nextRecord = isFavourite || userId !== null ? record : undefined;
  useFavouritesStore.setState({ lastChangeTime: changeTime });
  try {
    await saveRecords(new Map([[key, nextRecord]]));
  } catch {
    if (findRecord(userId, word.id) === nextRecord) {
      setRecordsInMemory(new Map([[key, previousRecord]]));
    }
    showToast(i18n.t("favourites:saveFailed"));
  }
}

/** Removes a favourite and offers to restore it at the same position in the list. */
export function removeFavouriteWithUndo({ userId, word, addedAt }: FavouriteRecord): void {
  function undoRemoval() {
    // The toast can outlive the session.
    if (getCurrentUserId() === userId) {
      void setFavourite(word, { isFavourite: true, addedAt });
    }
  }
  void setFavourite(word, { isFavourite: false });
  showToast(i18n.t("favourites:removed", { lemma: word.lemma }), {
    label: i18n.t("favourites:undo"),
    onPress: undoRemoval,
  });
}

/** Updates the stored gloss and class of `fetchedWord` if it is a favourite. */
export function updateFavouriteSummary(fetchedWord: WordSummary): void {
  const record = findRecord(getCurrentUserId(), fetchedWord.id);
  const word = wordSummarySchema.parse(fetchedWord);
  if (record && !isEqual(record.word, word)) {
    // If the write fails, the device keeps the previous summary.
    saveRecords(new Map([[getRecordKey(record.userId, word.id), { ...record, word }]])).catch(noop);
  }
}
