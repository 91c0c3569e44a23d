import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { AppText } from "../text/AppText";

export function FieldError({ message }: { message: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <AppText role="alert" aria-live="assertive" variant="gloss" color="negative">
      {message}
    </AppText>
  );
}
