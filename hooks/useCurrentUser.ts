import type { User } from "../contract/accounts";
import { useSessionStore } from "../stores/session-store";

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}
