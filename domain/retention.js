import { town } from "./town.js";
import { getTownClock, getTownDay, shiftMonth, toInstant } from "./townTime.js";

// The privacy notice states these periods and enforceRetention applies them.
export const CLOSED_REPORT_MONTHS = town.retention?.closedReportMonths ?? 12;
export const REGISTRATION_MONTHS = 12;

/** Returns the instant `monthCount` calendar months before `now`. */
export function getRetentionCutoff(now, monthCount) {
  return toInstant(shiftMonth(getTownDay(now), -monthCount), getTownClock(now));
}
