import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_GAP } from "../../constants/layout";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";

const DIM_DELAY_MS = 600;

/** Dims the results of a previous query when the current one takes longer than DIM_DELAY_MS. */
export function StaleContent({ isStale, children }: { isStale: boolean; children: ReactNode }) {
  const isDimmed = useDebouncedValue(isStale, DIM_DELAY_MS) && isStale;
  return (
    <View aria-busy={isDimmed} style={[styles.content, isDimmed && styles.dimmed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  dimmed: { opacity: 0.5 },
});
