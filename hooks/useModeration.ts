import { keepPreviousData, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { ModerationAction, ModerationItem, ModerationQueueName } from "../contract/moderation";
import { playSelectionHaptic } from "../services/haptics";
import { handleWriteError, runAsMember } from "../stores/member-actions";
import { showToast } from "../stores/toast-store";
import { useCurrentUserId } from "./useCurrentUser";
import { useInvalidateDefinitions } from "./useInvalidateDefinitions";
import { useServices } from "./useServices";

export function useModerationQueue(queue: ModerationQueueName) {
  const { requestApi } = useServices();
  const userId = useCurrentUserId();
  return useInfiniteQuery({
    queryKey: ["moderation", userId, queue],
    queryFn: ({ pageParam }) =>
      requestApi("getModerationQueue", { querystring: { queue, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Keeps both queues' counts on screen while the other queue loads.
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** `correctedLemma` replaces the spelling of a new word if the decision is to publish. */
export function useModerationDecision(
  { definition, revision }: ModerationItem,
  correctedLemma: string | undefined,
) {
  const { t } = useTranslation("moderation");
  const { requestApi } = useServices();
  const invalidateDefinitions = useInvalidateDefinitions();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: ModerationAction) =>
      requestApi("moderateDefinition", {
        params: { id: definition.id, action },
        body: { revision, lemma: correctedLemma },
      }),
    onSuccess: ({ wordId }, action) => showToast(t(`done.${action}`, { lemma: wordId })),
    onError: (error, action) => handleWriteError(error, () => sendDecision(action)),
    // After a stale decision, the refetch shows the edited text or removes the decided item.
    onSettled: invalidateDefinitions,
  });

  function sendDecision(action: ModerationAction): void {
    playSelectionHaptic();
    runAsMember(() => mutate(action));
  }

  return { sendDecision, actionInFlight: isPending ? variables : null };
}
