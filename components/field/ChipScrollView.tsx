import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";

type ChipScrollViewProps = { role: "group" | "radiogroup"; label: string; children: ReactNode };

/** One row of chips that scrolls horizontally, across the page margins. */
export function ChipScrollView({ role, label, children }: ChipScrollViewProps) {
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
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.margin },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.margin },
});
