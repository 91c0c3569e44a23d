import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import { ErrorState } from "../feedback/ErrorState";
import { PullToRefresh } from "../screen/PullToRefresh";
import { SubmissionSkeleton } from "./SubmissionSkeleton";

type SubmissionListProps<Item> = {
  query: UseInfiniteQueryResult;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
};

/** A paged list of definition cards, with its loading, empty and error states. */
export function SubmissionList<Item>({
  query,
  items,
  getKey,
  renderCard,
  emptyState,
}: SubmissionListProps<Item>) {
  const contentStyle = useScrollContentStyle();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <SubmissionSkeleton cardCount={1} />;
    }
    if (query.isError) {
      const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
      return <ErrorState error={query.error} onRetry={retry} />;
    }
    if (!items) {
      return <SubmissionSkeleton cardCount={3} />;
    }
    return items.length === 0 ? emptyState : null;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      // A card's sheet is a descendant of this list, which would otherwise take its first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
    />
  );
}
