import { router, useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

/**
 * The router stores the first browser history entry without route keys, so the browser's Back would
 * remount that screen and lose its text and scroll position. Any state change rewrites the entry.
 */
export function useInitialHistoryEntry(): void {
  const navigationRef = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS !== "web") {
      return undefined;
    }
    return navigationRef.addListener("ready", () => router.setParams({}));
  }, [navigationRef]);
}
