import { useQueryClient } from "@tanstack/react-query";

const DEFINITION_QUERY_NAMES = [
  "word",
  "contributions",
  "moderation",
  "latestWords",
  "suggestions",
  "reverse",
];

/** Returns a function that refetches every query whose result depends on definitions. */
export function useInvalidateDefinitions() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      DEFINITION_QUERY_NAMES.map((name) => queryClient.invalidateQueries({ queryKey: [name] })),
    );
}
