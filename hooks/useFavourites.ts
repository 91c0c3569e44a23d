import { useShallow } from "zustand/react/shallow";

import type { FavouriteRecord } from "../stores/favourite-records";
import { findRecord, listFavourites, useFavouritesStore } from "../stores/favourites-store";
import { useCurrentUserId } from "./useCurrentUser";

/** Returns the current user's favourites, newest first. */
export function useFavourites(): FavouriteRecord[] {
  const userId = useCurrentUserId();
  return useFavouritesStore(useShallow(() => listFavourites(userId)));
}

export function useIsFavourite(wordId: string): boolean {
  const userId = useCurrentUserId();
  return useFavouritesStore(() => findRecord(userId, wordId)?.isFavourite ?? false);
}

/** Returns true while signed out if the device holds the favourites of an expired session. */
export function useHasHiddenFavourites(): boolean {
  const userId = useCurrentUserId();
  const records = useFavouritesStore((state) => state.records);
  return userId === null && [...records.values()].some((record) => record.syncState === "synced");
}
