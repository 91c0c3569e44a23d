import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { subscribeToBrasiliaDate } from "../services/brasilia-date";

/** Refetches stale queries when the app returns to the foreground, and the picks at midnight. */
export function useAutomaticRefresh(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    return subscribeToBrasiliaDate(() => {
      void queryClient.invalidateQueries({ queryKey: ["picks"] }, { cancelRefetch: false });
    });
  }, [queryClient]);
}
