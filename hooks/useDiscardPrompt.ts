import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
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
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);

  if (!blockedAction) {
    return null;
  }
  return {
    confirm: () => navigation.dispatch(blockedAction),
    cancel: () => setBlockedAction(null),
  };
}
