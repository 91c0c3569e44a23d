import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useScrollToTop } from "expo-router";
import memoize from "lodash/memoize";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CARD_GAP, SPACING } from "../../constants/layout";
import { SEARCH_LENGTH } from "../../contract/limits";
import { getSearchKey } from "../../contract/text";
import { useFavouriteSyncQuery } from "../../hooks/useFavouriteSync";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import type { FavouriteRecord } from "../../stores/favourite-records";
import { EmptyState } from "../feedback/EmptyState";
import { SearchField } from "../field/SearchField";
import { PullToRefresh } from "../screen/PullToRefresh";
import { getWordRowHeight } from "../word-list/WordRow";
import { FavouriteRow } from "./FavouriteRow";

// Every keystroke compares all lemmas, and Unicode normalization is a native call on Hermes.
const getLemmaSearchKey = memoize(getSearchKey);

type FavouriteListProps = { favourites: FavouriteRecord[]; isEditing: boolean };

export function FavouriteList({ favourites, isEditing }: FavouriteListProps) {
  const { t } = useTranslation("favourites");
  const { paddingBottom } = useScrollContentStyle();
  const rowHeight = getWordRowHeight(useWindowDimensions().fontScale);
  const { refetch } = useFavouriteSyncQuery();
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  const [filter, setFilter] = useState("");
  const filterKey = getSearchKey(filter);
  const matches = favourites.filter(({ word }) =>
    getLemmaSearchKey(word.lemma).includes(filterKey),
  );

  function changeFilter(text: string) {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(text);
  }

  return (
    <>
      <View style={styles.filter}>
        <SearchField
          variant="definition"
          label={t("filter")}
          maxLength={SEARCH_LENGTH.max}
          value={filter}
          onChangeText={changeFilter}
        />
      </View>
      <LegendList
        ref={listRef}
        recycleItems
        data={matches}
        extraData={`${rowHeight} ${isEditing}`}
        keyExtractor={({ word }) => word.id}
        getFixedItemSize={() => rowHeight + CARD_GAP}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <FavouriteRow favourite={item} height={rowHeight} isEditing={isEditing} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState icon="search" message={t("noMatches", { filter: filter.trim() })} />
        }
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.margin, paddingBottom: CARD_GAP },
  list: { flex: 1 },
  item: { paddingBottom: CARD_GAP },
});
