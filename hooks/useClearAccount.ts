import { useQueryClient } from "@tanstack/react-query";

import { clearAccountData } from "../stores/account-data";
import { useCurrentUserId } from "./useCurrentUser";

/** Returns a function that removes the session and the member's data from memory and storage. */
export function useClearAccount() {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  return async () => {
    await clearAccountData();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(userId) });
    // Finished mutations keep their inputs, such as the e-mail address.
    queryClient.getMutationCache().clear();
  };
}
