import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import { loadNextPage, PagingFooter } from "../feedback/PagingFooter";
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

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ListFooterComponent={
        <PagingFooter
          query={query}
          isEmpty={items?.length === 0}
          skeleton={<SubmissionSkeleton cardCount={items ? 1 : 3} />}
          emptyState={emptyState}
        />
      }
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      // A card's sheet is a descendant of this list, which would otherwise take its first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
    />
  );
}
