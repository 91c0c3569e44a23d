import { LegendList } from "@legendapp/list/react-native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useLatestWordPages } from "../../hooks/useLatestWords";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import { EmptyState } from "../feedback/EmptyState";
import { loadNextPage, PagingFooter } from "../feedback/PagingFooter";
import { GroupedWordRow } from "../word-list/GroupedWordRow";
import { WordListSkeleton } from "../word-list/WordListSkeleton";
import { getWordRowHeight } from "../word-list/WordRow";

export function LatestList() {
  const { t } = useTranslation("home");
  const contentStyle = useScrollContentStyle();
  const rowHeight = getWordRowHeight(useWindowDimensions().fontScale);
  const query = useLatestWordPages();
  const words = query.data?.pages.flatMap((page) => page.words) ?? [];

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
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={
        <PagingFooter
          query={query}
          isEmpty={words.length === 0}
          skeleton={<WordListSkeleton rowCount={3} />}
          emptyState={<EmptyState icon="home" message={t("noLatestWords")} />}
        />
      }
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
