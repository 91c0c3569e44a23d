import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { reportExpiredSession } from "../stores/member-actions";
import { showToast } from "../stores/toast-store";
import { useCurrentUserId } from "./useCurrentUser";
import { useInvalidateDefinitions } from "./useInvalidateDefinitions";
import { useServices } from "./useServices";

export function useContributions() {
  const { requestApi } = useServices();
  const userId = useCurrentUserId();
  return useInfiniteQuery({
    queryKey: ["contributions", userId],
    queryFn: ({ pageParam }) =>
      requestApi("getContributions", { querystring: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

export function useDeleteDefinition(definitionId: string) {
  const { t } = useTranslation("contributions");
  const { requestApi } = useServices();
  const invalidateDefinitions = useInvalidateDefinitions();
  return useMutation({
    mutationFn: () => requestApi("deleteDefinition", { params: { id: definitionId } }),
    onSuccess: async () => {
      await invalidateDefinitions();
      showToast(t("deletion.done"));
    },
    onError: reportExpiredSession,
  });
}
