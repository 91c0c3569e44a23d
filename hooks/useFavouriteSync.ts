import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import noop from "lodash/noop";
import { useEffect } from "react";

import { subscribeToReconnect, useConnectionStore } from "../stores/connection-store";
import { sendUnsentFavourites, syncFavourites } from "../stores/favourite-sync";
import { getUnsentFavouriteCount, useFavouritesStore } from "../stores/favourites-store";
import { useCurrentUserId } from "./useCurrentUser";
import { useServices } from "./useServices";

export const SYNC_RETRY_INTERVAL_MS = 30_000;

/** The status of the full sync. The favourites themselves are in the favourites store. */
export function useFavouriteSyncQuery(): UseQueryResult<null> {
  const { requestApi } = useServices();
  const userId = useCurrentUserId();
  const hasUnsentToggles = useFavouritesStore(() => getUnsentFavouriteCount() > 0);
  return useQuery({
    queryKey: ["favouriteSync", userId],
    queryFn: () => syncFavourites(requestApi, userId).then(() => null),
    // Discarding the result at sign-out makes every sign-in start a sync.
    gcTime: 0,
    refetchInterval: hasUnsentToggles && SYNC_RETRY_INTERVAL_MS,
  });
}

/** Syncs at launch, sign-in, foregrounding and reconnection, and sends each toggle as it is made. */
export function useFavouriteSync(): void {
  const { requestApi } = useServices();
  const userId = useCurrentUserId();
  const lastChangeTime = useFavouritesStore((state) => state.lastChangeTime);
  const { refetch } = useFavouriteSyncQuery();

  useEffect(() => subscribeToReconnect(() => void refetch({ cancelRefetch: false })), [refetch]);

  useEffect(() => {
    if (userId !== null) {
      useFavouritesStore.setState({ lastMemberId: userId });
    }
  }, [userId]);

  useEffect(() => {
    if (userId !== null && !useConnectionStore.getState().isOffline) {
      // A toggle that fails to send stays queued for the next full sync.
      sendUnsentFavourites(requestApi, userId).catch(noop);
    }
  }, [lastChangeTime, requestApi, userId]);
}
