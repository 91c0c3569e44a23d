import { create } from "zustand";

/** `isOffline` is true from a request that got no answer until one that gets an answer. */
export const useConnectionStore = create(() => ({ isOffline: false }));
