import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

import { goBack } from "../services/navigation";

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** The browser's Back resets the router's root state, which bypasses `usePreventRemove`. */
function replaceTraversalWithGoBack(event: NavigateEvent): void {
  if (event.navigationType === "traverse" && event.cancelable) {
    event.preventDefault();
    goBack();
  }
}

/** Blocks leaving the screen while `hasUnsavedChanges`. Returns a prompt after a blocked attempt. */
export function useDiscardPrompt(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) {
      return undefined;
    }
    window.addEventListener("beforeunload", preventUnload);
    // Older browsers lack the Navigation API.
    window.navigation?.addEventListener("navigate", replaceTraversalWithGoBack);
    return () => {
      window.removeEventListener("beforeunload", preventUnload);
      window.navigation?.removeEventListener("navigate", replaceTraversalWithGoBack);
    };
  }, [hasUnsavedChanges]);

  if (!blockedAction) {
    return null;
  }
  return {
    confirm: () => navigation.dispatch(blockedAction),
    cancel: () => setBlockedAction(null),
  };
}
