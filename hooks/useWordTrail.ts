import { useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import takeRightWhile from "lodash/takeRightWhile";
import takeWhile from "lodash/takeWhile";

import type { WordEntry } from "../contract/words";
import { useCurrentUserId } from "./useCurrentUser";

/** Returns the lemmas of the consecutive word screens under this one in the stack, oldest first. */
export function useWordTrail(): string[] {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const currentRoute = useRoute();
  const stackRoutes = useNavigation().getState()?.routes;
  const earlierRoutes = takeWhile(stackRoutes, ({ key }) => key !== currentRoute.key);
  return takeRightWhile(earlierRoutes, ({ name }) => name === currentRoute.name).map((route) => {
    // The route's id may be an inflected form of the lemma.
    const { id } = route.params as unknown as { id: string };
    return queryClient.getQueryData<WordEntry>(["word", id, userId])?.lemma ?? id;
  });
}
