import { useLayoutEffect, useRef, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from "react-native";

import { TYPOGRAPHY } from "../constants/typography";
import type { WordTab } from "../constants/word-tabs";

type ScrollEvent = { nativeEvent: { contentOffset: { y: number } } };

export type WordScroll = ReturnType<typeof useWordScroll>;

/** Tracks the word screen's scroll offset, so that the tab bar stays in place when `tab` changes. */
export function useWordScroll(tab: WordTab, onHeadwordHiddenChange: (isHidden: boolean) => void) {
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const headerHeightRef = useRef(0);
  // The offset at which the selected tab opens. Null until the first tab change.
  const [startOffset, setStartOffset] = useState<number | null>(null);

  useLayoutEffect(() => {
    if (startOffset) {
      scrollViewRef.current?.scrollTo({ y: startOffset, animated: false });
    }
  }, [tab, startOffset]);

  function trackScroll({ nativeEvent }: ScrollEvent) {
    offsetRef.current = Math.max(nativeEvent.contentOffset.y, 0);
    onHeadwordHiddenChange(offsetRef.current > TYPOGRAPHY.headword.lineHeight);
  }

  function measureHeader({ nativeEvent }: LayoutChangeEvent) {
    headerHeightRef.current = nativeEvent.layout.height;
  }

  function saveTabBarPosition() {
    setStartOffset(Math.min(offsetRef.current, headerHeightRef.current));
  }

  const scrollProps = {
    onScroll: trackScroll,
    scrollEventThrottle: 16,
    // A short tab could not otherwise scroll as far as `startOffset`.
    contentContainerStyle: { minHeight: startOffset ? startOffset + windowHeight : undefined },
  };
  const hasTabChanged = startOffset !== null;
  return { scrollViewRef, scrollProps, hasTabChanged, measureHeader, saveTabBarPosition };
}
