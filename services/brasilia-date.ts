import { focusManager } from "@tanstack/react-query";

import { addCalendarDays, getBrasiliaDate, getBrasiliaMidnight } from "../contract/brasilia-time";

export function getCurrentBrasiliaDate(): string {
  return getBrasiliaDate(new Date());
}

/** Calls `listener` each time the date changes in Brasília. Returns the unsubscribe function. */
export function subscribeToBrasiliaDate(listener: () => void): () => void {
  let previousDate = getCurrentBrasiliaDate();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate() {
    const date = getCurrentBrasiliaDate();
    const nextMidnight = getBrasiliaMidnight(addCalendarDays(date, 1));
    clearTimeout(timer);
    timer = setTimeout(checkDate, nextMidnight.getTime() - Date.now());
    if (date !== previousDate) {
      previousDate = date;
      listener();
    }
  }

  checkDate();
  // Timers do not run while the app is suspended.
  const unsubscribeFromFocus = focusManager.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}
