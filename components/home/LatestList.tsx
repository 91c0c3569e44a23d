import { LegendList } from "@legendapp/list/react-native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useLatestWordPages } from "../../hooks/useLatestWords";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import { Button } from "../button/Button";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { GroupedWordRow } from "../word-list/GroupedWordRow";
import { WordListSkeleton } from "../word-list/WordListSkeleton";
import { getWordRowHeight } from "../word-list/WordRow";

export function LatestList() {
  const { t } = useTranslation("home");
  const contentStyle = useScrollContentStyle();
  const rowHeight = getWordRowHeight(useWindowDimensions().fontScale);
  const query = useLatestWordPages();
  const words = query.data?.pages.flatMap((page) => page.words) ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetching) {
      return <WordListSkeleton rowCount={3} />;
    }
    if (query.isError) {
      const retry = query.hasNextPage ? query.fetchNextPage : query.refetch;
      return <ErrorState error={query.error} onRetry={retry} />;
    }
    if (query.hasNextPage) {
      return <Button variant="onPage" label={t("seeMore")} onPress={loadNextPage} />;
    }
    return words.length === 0 ? <EmptyState icon="home" message={t("noLatestWords")} /> : null;
  }

  return (
    <LegendList
      recycleItems
      data={words}
      extraData={`${rowHeight} ${words.length}`}
      keyExtractor={(word) => word.id}
      getFixedItemSize={() => rowHeight}
      renderItem={({ item, index }) => (
        <GroupedWordRow
          word={item}
          height={rowHeight}
          isFirst={index === 0}
          isLast={index === words.length - 1}
        />
      )}
      onEndReached={loadNextPage}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      style={styles.list}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { paddingTop: CARD_GAP },
});
