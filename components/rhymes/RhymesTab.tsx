import { LegendList } from "@legendapp/list/react-native";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CARD_GAP, SPACING } from "../../constants/layout";
import type { RhymeResult } from "../../contract/words";
import { useRhymes } from "../../hooks/useRhymes";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import type { WordScroll } from "../../hooks/useWordScroll";
import { GroupedWordRow } from "../word-list/GroupedWordRow";
import { getWordRowHeight } from "../word-list/WordRow";
import { getTabBarHeight } from "../word/WordTabBar";
import { RhymeFilters, type RhymeFilter } from "./RhymeFilters";
import { RhymesStatus } from "./RhymesStatus";

const LEADING_ITEMS = ["tab-bar", "filters"] as const;
const STICKY_INDICES = [LEADING_ITEMS.indexOf("tab-bar")];

type Item = (typeof LEADING_ITEMS)[number] | RhymeResult["words"][number];

type RhymesTabProps = Pick<WordScroll, "scrollViewRef" | "scrollProps"> & {
  wordId: string;
  header: ReactElement;
  tabBar: ReactElement;
};

export function RhymesTab({ wordId, header, tabBar, scrollViewRef, scrollProps }: RhymesTabProps) {
  const { fontScale } = useWindowDimensions();
  const footerStyle = useScrollContentStyle();
  const [filter, setFilter] = useState<RhymeFilter>({});
  const query = useRhymes(wordId, filter);
  const unfilteredQuery = useRhymes(wordId, {});
  // When a filter fails to load, the filters stay visible so that it can be undone.
  const filterOptions = query.data ?? unfilteredQuery.data;
  const words = query.data?.words ?? [];
  const rowHeight = getWordRowHeight(fontScale);

  function getItemHeight(item: Item): number | undefined {
    if (item === "tab-bar") {
      return getTabBarHeight(fontScale);
    }
    return item === "filters" ? undefined : rowHeight;
  }

  function renderItem({ item }: { item: Item }) {
    if (item === "tab-bar") {
      return tabBar;
    }
    if (item === "filters") {
      return (
        <View style={styles.filters}>
          {filterOptions && (
            <RhymeFilters result={filterOptions} filter={filter} onChange={setFilter} />
          )}
        </View>
      );
    }
    return (
      <View style={styles.row}>
        <GroupedWordRow
          word={item}
          tintedEnding={item.ending}
          height={rowHeight}
          isFirst={item === words[0]}
          isLast={item === words.at(-1)}
        />
      </View>
    );
  }

  return (
    <LegendList<Item>
      {...scrollProps}
      showImmediately
      recycleItems={false}
      maintainVisibleContentPosition={false}
      refScrollView={scrollViewRef}
      data={[...LEADING_ITEMS, ...words]}
      extraData={[tabBar, filter, query.data]}
      keyExtractor={(item) => (typeof item === "string" ? item : `word:${item.id}`)}
      // The list sizes its container pool from this before the rhymes load, so it is the minimum.
      estimatedItemSize={getTabBarHeight(fontScale)}
      getFixedItemSize={getItemHeight}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_INDICES}
      ListHeaderComponent={header}
      ListFooterComponent={<RhymesStatus query={query} />}
      ListFooterComponentStyle={footerStyle}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  filters: {
    gap: SPACING.tiny,
    paddingTop: CARD_GAP,
    paddingBottom: 6,
    paddingHorizontal: SPACING.margin,
  },
  row: { paddingHorizontal: SPACING.margin },
});
