import { notifyManager, type QueryClient, type QueryFilters } from "@tanstack/react-query";

import type { Definition } from "../contract/definitions";
import type { WordEntry } from "../contract/words";

const WORD_QUERIES = { queryKey: ["word"] } satisfies QueryFilters;

function applyChanges(entry: WordEntry, definitionId: string, changes: Partial<Definition>) {
  const definitions = entry.definitions
    .map((definition) =>
      definition.id === definitionId ? { ...definition, ...changes } : definition,
    )
    .filter(({ status }) => status !== "hidden");
  return { ...entry, definitions };
}

/** Writes `changes` to every cached entry with the definition. Resolves after observers are notified. */
export async function updateCachedDefinition(
  queryClient: QueryClient,
  definitionId: string,
  changes: Partial<Definition>,
): Promise<void> {
  // Awaits the fetches in flight, whose responses may predate `changes` and would overwrite them.
  await queryClient.refetchQueries(
    { ...WORD_QUERIES, fetchStatus: "fetching" },
    { cancelRefetch: false },
  );
  queryClient.setQueriesData<WordEntry>(WORD_QUERIES, (entry) =>
    entry?.definitions.some(({ id }) => id === definitionId)
      ? applyChanges(entry, definitionId, changes)
      : undefined,
  );
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}
