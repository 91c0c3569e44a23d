import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { useCalendars } from "expo-localization";

import { formatReminderTime, parseReminderTime } from "../../services/push/reminder-schedule";
import { TextButton } from "../button/TextButton";
import type { TimePickerProps } from "./TimePicker.types";

export function TimePicker({ label, time, onChange }: TimePickerProps) {
  const [calendar] = useCalendars();
  const is24Hour = calendar.uses24hourClock !== false;
  const value = parseReminderTime(time);
  const displayedTime = is24Hour ? time : lightFormat(value, "h:mm a");

  function openDialog() {
    DateTimePickerAndroid.open({
      mode: "time",
      is24Hour,
      value,
      onValueChange: (_event, date) => onChange(formatReminderTime(date)),
    });
  }

  return (
    <TextButton
      label={displayedTime}
      aria-label={`${label}, ${displayedTime}`}
      onPress={openDialog}
    />
  );
}
