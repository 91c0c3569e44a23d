import { AccessibilityInfo, Platform, type View } from "react-native";

/** Moves keyboard focus in a browser, and screen reader focus on a phone. */
export function moveFocus(view: View): void {
  if (Platform.OS === "web") {
    view.focus();
  } else {
    AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  }
}
