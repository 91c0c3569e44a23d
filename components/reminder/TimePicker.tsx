import DateTimePicker from "@react-native-community/datetimepicker";

import { useColors } from "../../hooks/useColors";
import { formatReminderTime, parseReminderTime } from "../../services/push/reminder-schedule";
import type { TimePickerProps } from "./TimePicker.types";

/** The iOS variant: the system's inline picker. */
export function TimePicker({ label, time, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.accent}
      value={parseReminderTime(time)}
      onValueChange={(_event, date) => onChange(formatReminderTime(date))}
    />
  );
}
