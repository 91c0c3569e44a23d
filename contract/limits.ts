/** Character counts apply to the text after `cleanText`. */
export const SEARCH_LENGTH = { min: 1, max: 60 };
export const SUGGESTION_MIN_LENGTH = 2;
export const DESCRIPTION_LENGTH = { min: 3, max: 200 };
export const DEFINITION_LENGTH = { min: 10, max: 1000 };
export const EXAMPLE_LENGTH = { min: 0, max: 300 };
export const DISPLAY_NAME_LENGTH = { min: 3, max: 30 };
/** Imported proverbs are longer than a search query. */
export const WORD_ID_LENGTH = { min: 1, max: 200 };

export const MAX_SUGGESTIONS = 10;
export const MAX_REVERSE_RESULTS = 50;
export const MAX_RHYMES = 100;
/** The number of chips that a group of related words shows before it is expanded. */
export const COLLAPSED_CHIP_COUNT = 6;
export const PAGE_SIZE = 20;
export const MAX_FAVOURITE_CHANGES_PER_REQUEST = 200;

export const MAX_DEFINITIONS_PER_DAY = 20;
export const FLAG_COUNT_THRESHOLD = 5;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** How many days ahead picks are stored, so widgets and reminders work while the app is closed. */
export const PICK_SCHEDULE_DAYS = 14;
export const RANDOM_WIDGET_INTERVAL_HOURS = 6;
