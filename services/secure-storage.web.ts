import type { StateStorage } from "zustand/middleware";

// Browsers have no keychain; localStorage is private to the origin.
export const secureStorage: StateStorage = localStorage;
