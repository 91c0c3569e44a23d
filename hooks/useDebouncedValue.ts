import debounce from "lodash/debounce";
import { useEffect, useState } from "react";

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedValue, delayMs));
  useEffect(() => {
    scheduleUpdate(value);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, value]);
  return debouncedValue;
}
