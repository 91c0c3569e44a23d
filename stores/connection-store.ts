import { create } from "zustand";

/** `isOffline` is true from a request that got no answer until one that gets an answer. */
export const useConnectionStore = create(() => ({ isOffline: false }));

/** Calls `listener` each time the app goes from offline to online. Returns the unsubscribe function. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectionStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) {
      listener();
    }
  });
}
