import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useIsWideWindow } from "../../hooks/useContentWidth";

type ChipScrollViewProps = { role: "group" | "radiogroup"; label: string; children: ReactNode };

/** One row of chips that scrolls horizontally, across the page margins. */
export function ChipScrollView({ role, label, children }: ChipScrollViewProps) {
  const isWideWindow = useIsWideWindow();
  // A mouse cannot drag the row, so on a desktop the chips wrap.
  if (isWideWindow) {
    return (
      <View role={role} aria-label={label} style={styles.wrappedRow}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappedRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.small },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.margin },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.margin },
});
