import { DAY_MS } from "../townTime.js";

export const DAILY_REPORT_LIMIT = 10;

/** Returns the instants of `sentTimes` that count against the quota at `now`, oldest first. */
export function listCountedTimes(sentTimes, now) {
  return sentTimes
    .filter((sentAt) => sentAt > now - DAY_MS)
    .sort((a, b) => a - b);
}

/** Returns the instant from which one more report is accepted, or null if it is accepted at `now`. */
export function getQuotaRetryTime(sentTimes, now) {
  const countedTimes = listCountedTimes(sentTimes, now);
  if (countedTimes.length < DAILY_REPORT_LIMIT) return null;
  return countedTimes[countedTimes.length - DAILY_REPORT_LIMIT] + DAY_MS;
}
