import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

type TabNavigation = { addListener(eventName: "tabPress", listener: () => void): () => void };

/** Calls `onPress` when the calling screen's tab is pressed, even if it is already selected. */
export function useTabPress(onPress: () => void): void {
  const navigation = useNavigation<TabNavigation>();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    // The event precedes the render that makes the tab's content interactive.
    return navigation.addListener("tabPress", () => requestAnimationFrame(() => handlePress()));
  }, [navigation]);
}
