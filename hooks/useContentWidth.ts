import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "../constants/layout";

/** Returns the width between the page margins. Unlike onLayout, it is known on the first render. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.margin;
}

/** Returns true when the window is wider than the content column, as on a desktop. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width > MAX_CONTENT_WIDTH;
}
