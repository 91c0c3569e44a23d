import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

const SPACE_ACTIVATED_ROLES = "[role=checkbox], [role=radio], [role=tab]";

// React Native Web leaves Enter on a link to the browser, which handles it only on an <a>, and it
// handles Space only on a button.
function activateControl(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const isLinkActivation = key === "Enter" && control.matches("div[role=link]");
  const isOptionActivation = key === " " && control.matches(SPACE_ACTIVATED_ROLES);
  if ((isLinkActivation || isOptionActivation) && event.target === control && !event.repeat) {
    event.preventDefault();
    control.click();
  }
}

export const KEYBOARD_ACTIVATION_PROPS =
  Platform.OS === "web" ? { onKeyDown: activateControl } : {};
