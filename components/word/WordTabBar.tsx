import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import type { WordTab } from "../../constants/word-tabs";
import { useColors } from "../../hooks/useColors";
import { useContentWidth, useIsWideWindow } from "../../hooks/useContentWidth";
import { moveFocus } from "../../services/focus";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

const TAB_PADDING = 10;
const COMPACT_TAB_PADDING = 4;

export function getTabBarHeight(fontScale: number): number {
  return Math.ceil(TYPOGRAPHY.body.lineHeight * fontScale) + 2 * SPACING.medium;
}

type WordTabBarProps = {
  tabs: WordTab[];
  selectedTab: WordTab;
  /** Moves focus to the selected tab, which a tab change may have remounted. */
  shouldFocus: boolean;
  onSelect: (tab: WordTab) => void;
};

export function WordTabBar({ tabs, selectedTab, shouldFocus, onSelect }: WordTabBarProps) {
  const { t } = useTranslation("word");
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const barWidth = useContentWidth() + 2 * SPACING.margin;
  // A mouse cannot drag the bar, so on a desktop all the tabs must fit the column.
  const isCompact = useIsWideWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedTabRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);
  const isFirstTabSelected = selectedTab === tabs[0];

  useLayoutEffect(() => {
    const tabView = selectedTabRef.current;
    // Skips a forced layout in the common case, where the bar is already at offset 0.
    if (tabView && (hasScrolledRef.current || !isFirstTabSelected)) {
      const centredOffset = tabView.offsetLeft + (tabView.offsetWidth - barWidth) / 2;
      scrollViewRef.current?.scrollTo({
        x: Math.max(centredOffset, 0),
        animated: hasScrolledRef.current,
      });
    }
    hasScrolledRef.current = true;
  }, [selectedTab, isFirstTabSelected, barWidth]);

  useLayoutEffect(() => {
    if (shouldFocus && selectedTabRef.current) {
      moveFocus(selectedTabRef.current);
    }
  }, [selectedTab, shouldFocus]);

  const barStyle = {
    height: getTabBarHeight(fontScale),
    backgroundColor: colors.page,
    borderColor: colors.hairline,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        aria-label={t("tabsLabel")}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={isCompact ? styles.compactTabs : styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              ref={isSelected ? selectedTabRef : undefined}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={[styles.tab, isCompact && styles.compactTab]}
            >
              <AppText
                font={isSelected ? "semibold" : "regular"}
                color={isSelected ? "ink" : "muted"}
                style={isCompact && styles.compactLabel}
              >
                {t(`tabs.${tab}`)}
              </AppText>
              {isSelected && (
                <View
                  style={[
                    styles.indicator,
                    isCompact && styles.compactIndicator,
                    { backgroundColor: colors.accent },
                  ]}
                />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { paddingHorizontal: SPACING.margin - TAB_PADDING },
  // The scroll view would clip a focus outline drawn outside the tab.
  tab: { paddingHorizontal: TAB_PADDING, borderRadius: SPACING.small, outlineOffset: -2 },
  indicator: { position: "absolute", left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: 2 },
  compactTabs: {
    flexGrow: 1,
    justifyContent: "space-between",
    paddingHorizontal: SPACING.margin - COMPACT_TAB_PADDING,
  },
  compactTab: { paddingHorizontal: COMPACT_TAB_PADDING },
  compactLabel: { fontSize: 14 },
  compactIndicator: { left: COMPACT_TAB_PADDING, right: COMPACT_TAB_PADDING },
});
