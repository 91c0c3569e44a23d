import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Reports the app state to TanStack Query, which refetches stale queries in the foreground. */
export function useForegroundRefresh(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => subscription.remove();
  }, []);
}
