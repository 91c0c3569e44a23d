import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { goBack } from "../services/navigation";

/** Closes the calling screen once `isDone` is true and no other screen covers it. */
export function useGoBackWhen(isDone: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) {
      goBack();
    }
  }, [isDone, isFocused]);
}
