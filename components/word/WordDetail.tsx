import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { CARD_GAP, SPACING } from "../../constants/layout";
import { WORD_TABS, type WordTab } from "../../constants/word-tabs";
import type { FormNote } from "../../contract/word-summary";
import type { WordEntry } from "../../contract/words";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";
import { useWordScroll } from "../../hooks/useWordScroll";
import { describeGrammar } from "../../locales/describe-grammar";
import { RhymesTab } from "../rhymes/RhymesTab";
import { SyllableTiles } from "../tile/SyllableTiles";
import { WordHeading } from "./WordHeading";
import { WordTabBar } from "./WordTabBar";
import { WordTabContent } from "./WordTabContent";

const TAB_BAR_INDEX = 1;

type WordDetailProps = {
  entry: WordEntry;
  formNote: FormNote | null;
  requestedTab: WordTab;
  onHeadwordHiddenChange: (isHidden: boolean) => void;
};

export function WordDetail({
  entry,
  formNote,
  requestedTab,
  onHeadwordHiddenChange,
}: WordDetailProps) {
  const { t } = useTranslation(["morphology", "grammar"]);
  const contentStyle = useScrollContentStyle();
  const tabs = WORD_TABS.filter((name) => name !== "inflection" || entry.isVerb);
  const tab = tabs.includes(requestedTab) ? requestedTab : "definitions";
  const { scrollViewRef, scrollProps, hasTabChanged, measureHeader, saveTabBarPosition } =
    useWordScroll(tab, onHeadwordHiddenChange);

  function selectTab(selectedTab: WordTab) {
    saveTabBarPosition();
    router.setParams({ tab: selectedTab });
  }

  const header = (
    <View onLayout={measureHeader} style={styles.header}>
      <WordHeading lemma={entry.lemma} subtitle={describeGrammar(t, entry.grammar)} />
      <SyllableTiles syllables={entry.syllables} />
    </View>
  );
  const tabBar = (
    <WordTabBar tabs={tabs} selectedTab={tab} shouldFocus={hasTabChanged} onSelect={selectTab} />
  );

  // A virtualized list must be its own scroll view.
  if (tab === "rhymes") {
    return (
      <RhymesTab
        wordId={entry.id}
        header={header}
        tabBar={tabBar}
        scrollViewRef={scrollViewRef}
        scrollProps={scrollProps}
      />
    );
  }
  return (
    <ScrollView ref={scrollViewRef} stickyHeaderIndices={[TAB_BAR_INDEX]} {...scrollProps}>
      {header}
      {tabBar}
      <View role="tabpanel" style={[styles.panel, contentStyle]}>
        <WordTabContent entry={entry} formNote={formNote} tab={tab} onSelectTab={selectTab} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.small, paddingHorizontal: SPACING.margin, paddingBottom: CARD_GAP },
  panel: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
