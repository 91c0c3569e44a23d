import type { User } from "../contract/accounts";
import { getCurrentUserId, useSessionStore } from "../stores/session-store";

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

export function useCurrentUserId(): string | null {
  return useSessionStore(getCurrentUserId);
}
