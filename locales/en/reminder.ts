export const reminder = {
  title: "Reminder",
  dailyWord: "Word of the day",
  time: "Time",
  description: "One notification a day, with the word and what it means.",
  phoneOnly: "Reminders are in the phone app.",
  permissionHint:
    "Notifications from Verbete are blocked. Allow them in your device’s settings, then turn the reminder on again.",
  openSystemSettings: "Open device settings",
  updateFailed: "The reminder couldn’t be updated. Try again.",
  notificationTitle: "Word of the day: {{lemma}}",
};
