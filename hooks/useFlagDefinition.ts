import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { FlagReason } from "../contract/definitions";
import { updateCachedDefinition } from "../services/word-queries";
import { handleWriteError } from "../stores/member-actions";
import { showToast } from "../stores/toast-store";
import { useServices } from "./useServices";

export function useFlagDefinition(definitionId: string): (reason: FlagReason) => void {
  const { t } = useTranslation("word");
  const { requestApi } = useServices();
  const queryClient = useQueryClient();

  async function applyFlagResult({ isHidden }: { isHidden: boolean }) {
    showToast(t(isHidden ? "flag.sentAndHidden" : "flag.sent"));
    const status = isHidden ? "hidden" : "published";
    await updateCachedDefinition(queryClient, definitionId, { isFlaggedByMe: true, status });
    if (isHidden) {
      // Any list of words may hold the hidden text as a gloss.
      await queryClient.invalidateQueries();
    }
  }

  const { mutate } = useMutation({
    mutationFn: (reason: FlagReason) =>
      requestApi("createFlag", { body: { definitionId, reason } }),
    onSuccess: applyFlagResult,
    onError: (error, reason) => {
      handleWriteError(error, () => mutate(reason));
    },
  });
  return mutate;
}
