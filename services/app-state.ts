import { AppState } from "react-native";

/** Runs `task` now and whenever the app returns to the foreground. Returns an unsubscribe function. */
export function runNowAndOnForeground(task: () => void): () => void {
  task();
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      task();
    }
  });
  return () => subscription.remove();
}
