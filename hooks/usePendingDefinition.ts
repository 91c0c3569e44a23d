import { useQuery } from "@tanstack/react-query";

import type { Definition } from "../contract/definitions";
import { isWordNotFoundError } from "../services/api-errors";
import type { RequestApi } from "../stores/request-api";
import { useServices } from "./useServices";

/** Includes the member's pending definitions, also for a word that has no entry yet. */
async function fetchDefinitions(requestApi: RequestApi, wordId: string): Promise<Definition[]> {
  try {
    const entry = await requestApi("getWord", { params: { id: wordId } });
    return entry.definitions;
  } catch (error) {
    if (!isWordNotFoundError(error)) {
      throw error;
    }
    return error.body.pendingDefinitions;
  }
}

/**
 * Loads a definition for editing, or null if it is not pending. It loads once per mount and its key
 * has no user id, so that neither a refetch nor an expired session unmounts the form.
 */
export function usePendingDefinition(wordId: string, definitionId: string) {
  const { requestApi } = useServices();
  return useQuery({
    queryKey: ["pendingDefinition", definitionId],
    queryFn: async () => {
      const definitions = await fetchDefinitions(requestApi, wordId);
      return (
        definitions.find(({ id, status }) => id === definitionId && status === "pending") ?? null
      );
    },
    staleTime: "static",
    gcTime: 0,
  });
}
