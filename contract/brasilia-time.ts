import { TZDateMini } from "@date-fns/tz/date/mini";

const BRASILIA_TIME_ZONE = "America/Sao_Paulo";

/** Returns the calendar date (YYYY-MM-DD) in Brasília at `instant`. */
export function getBrasiliaDate(instant: Date): string {
  const zoned = new TZDateMini(instant, BRASILIA_TIME_ZONE);
  return formatUtcDate(new Date(Date.UTC(zoned.getFullYear(), zoned.getMonth(), zoned.getDate())));
}

/** Returns the instant at which `date` (YYYY-MM-DD) starts in Brasília. */
export function getBrasiliaMidnight(date: string): Date {
  const utcDate = new Date(date);
  const zoned = new TZDateMini(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    BRASILIA_TIME_ZONE,
  );
  return new Date(zoned.getTime());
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
