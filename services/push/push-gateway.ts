/** The notification for the word of one `date` (YYYY-MM-DD) in Brasília. */
export type Reminder = { date: string; title: string; body: string; wordId: string };

export type PushGateway = {
  /** Requests permission. Resolves to null if it is denied or if there is no push vendor. */
  register(): Promise<string | null>;
  hasPermission(): Promise<boolean>;
  /** Replaces any earlier schedule. `time` is HH:mm in the device's time zone. */
  schedule(time: string, reminders: Reminder[]): Promise<void>;
  cancel(): Promise<void>;
  /** Reports taps on reminders, including one that launched the app. Returns an unsubscribe function. */
  addTapListener(listener: (wordId: string) => void): () => void;
};
