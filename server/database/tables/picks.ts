import type { GeneratedAlways } from "kysely";

export type PickKind = "day" | "week" | "popular";

/** YYYY-MM-DD. Select it cast to text: pg parses a `date` in the system time zone. */
type CalendarDate = string;

export type PickTables = {
  words: { shuffle_key: GeneratedAlways<string>; latest_priority: GeneratedAlways<number> };
  daily_picks: { kind: PickKind; date: CalendarDate; word_id: string; picked_at: Date };
  pick_history: { word_id: string; last_date: CalendarDate };
  word_views: { date: CalendarDate; word_id: string; reader_hash: Buffer };
  favourites: {
    user_id: string;
    word_id: string;
    is_favourite: boolean;
    changed_at: Date;
    sequence_number: GeneratedAlways<string>;
  };
};
