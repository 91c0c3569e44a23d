import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { i18n } from "./i18n";

const HOURS_PER_DAY = 24;

/** Returns the time from `timestamp` until now in its largest whole unit, such as "há 2 h". */
export function formatAge(timestamp: string): string {
  const t = i18n.getFixedT(null, "contributions");
  const minutes = differenceInMinutes(Date.now(), timestamp);
  const hours = differenceInHours(Date.now(), timestamp);
  if (hours >= HOURS_PER_DAY) {
    return t("age.days", { count: Math.floor(hours / HOURS_PER_DAY) });
  }
  if (hours >= 1) {
    return t("age.hours", { count: hours });
  }
  return minutes >= 1 ? t("age.minutes", { count: minutes }) : t("age.now");
}
