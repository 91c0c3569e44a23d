import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";

export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const contentStyle = useScrollContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }, contentContainerStyle]}
    />
  );
}
