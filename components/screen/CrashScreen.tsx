import type { ErrorBoundaryProps } from "expo-router";

import { ErrorState } from "../feedback/ErrorState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ScreenScrollView } from "./ScreenScrollView";

/** Replaces a screen that threw while rendering. The other screens keep their state. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ScreenHeader hasBackButton title="Verbete" />
      <ScreenScrollView>
        <ErrorState error={error} onRetry={retry} />
      </ScreenScrollView>
    </Screen>
  );
}
