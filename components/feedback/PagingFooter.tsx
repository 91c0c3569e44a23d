import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../button/Button";
import { ErrorState } from "./ErrorState";

/** Does nothing after a failure, so that scrolling cannot retry in a loop. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
    void query.fetchNextPage();
  }
}

type PagingFooterProps = {
  query: UseInfiniteQueryResult;
  isEmpty: boolean;
  skeleton: ReactElement;
  emptyState: ReactElement;
};

/** The loading, error or empty state of a paged list, or a button that loads its next page. */
export function PagingFooter({ query, isEmpty, skeleton, emptyState }: PagingFooterProps) {
  const { t } = useTranslation();
  if (query.isPending || query.isPlaceholderData || query.isFetchingNextPage) {
    return skeleton;
  }
  if (query.isError) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <ErrorState error={query.error} onRetry={retry} />;
  }
  if (query.hasNextPage) {
    return <Button variant="onPage" label={t("seeMore")} onPress={() => loadNextPage(query)} />;
  }
  return isEmpty ? emptyState : null;
}
