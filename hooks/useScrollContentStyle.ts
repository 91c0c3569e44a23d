import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../constants/layout";

/** Height that a tab bar covers at the bottom of the screens below this context's provider. */
export const TabBarOverlapContext = createContext(0);

/** Returns the padding that keeps scrolled content inside the margins and clear of bottom bars. */
export function useScrollContentStyle() {
  const insets = useSafeAreaInsets();
  const tabBarOverlap = useContext(TabBarOverlapContext);
  return {
    // In a browser, LegendList applies this as CSS, which has no paddingHorizontal.
    paddingLeft: SPACING.margin,
    paddingRight: SPACING.margin,
    paddingBottom: insets.bottom + tabBarOverlap + SPACING.section,
  };
}
