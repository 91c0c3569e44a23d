import type { ComponentPropsWithRef } from "react";
import { ScrollView } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useScrollContentStyle } from "../../hooks/useScrollContentStyle";

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }, contentContainerStyle]}
    />
  );
}
