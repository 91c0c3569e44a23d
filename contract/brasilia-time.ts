// Brasília is UTC-3 all year. A zone name would need Intl polyfills on Hermes.
const BRASILIA_OFFSET_MS = -3 * 60 * 60 * 1000;

/** Returns the calendar date (YYYY-MM-DD) in Brasília at `instant`. */
export function getBrasiliaDate(instant: Date): string {
  return formatUtcDate(new Date(instant.getTime() + BRASILIA_OFFSET_MS));
}

/** Returns the instant at which `date` (YYYY-MM-DD) starts in Brasília. */
export function getBrasiliaMidnight(date: string): Date {
  return new Date(Date.parse(date) - BRASILIA_OFFSET_MS);
}

/** Adds `dayCount` days to `date` (YYYY-MM-DD), independently of the system time zone. */
export function addCalendarDays(date: string, dayCount: number): string {
  const utcDate = new Date(date);
  utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
  return formatUtcDate(utcDate);
}

function formatUtcDate(utcDate: Date): string {
  return utcDate.toISOString().slice(0, "YYYY-MM-DD".length);
}
