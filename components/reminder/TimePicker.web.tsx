import { useState } from "react";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";
import type { TimePickerProps } from "./TimePicker.types";

export function TimePicker({ label, time, onChange }: TimePickerProps) {
  const colors = useColors();
  // The input's value is empty while its hour or minute is cleared.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function changeValue(value: string) {
    setIsIncomplete(value === "");
    if (value !== "") {
      onChange(value);
    }
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={isIncomplete ? "" : time}
      onChange={(event) => changeValue(event.target.value)}
      onBlur={() => setIsIncomplete(false)}
      style={{ ...INPUT_STYLE, color: colors.ink, backgroundColor: colors.page }}
    />
  );
}

const INPUT_STYLE = {
  height: MIN_TOUCH_SIZE,
  margin: `${SPACING.small}px 0`,
  padding: `0 ${SPACING.medium}px`,
  border: "none",
  borderRadius: RADIUS.tile,
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
};
