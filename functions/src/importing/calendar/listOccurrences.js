import { overlapsInterval } from "../../../../domain/content/events.js";
import { town } from "../../../../domain/town.js";
import { expandRule } from "./recurrenceRule.js";

/** Identifies an occurrence within its series: a day if `isDate`, else an instant. */
export function getOccurrenceKey(time, isDate) {
  if (!isDate) return time.epochMilliseconds;
  // Exchange can write the local midnight of an all-day occurrence in UTC.
  const localTime =
    time.timeZoneId === "UTC" ? time.withTimeZone(town.timeZone) : time;
  return localTime.toPlainDate().toString();
}

/**
 * Returns the `{startAt, endAt, occurrenceKey}` of `schedule` that overlap `interval`,
 * without those in its EXDATE or in `overriddenDates`.
 */
export function listOccurrences(schedule, overriddenDates, interval) {
  const { start, duration, rule, extraDates, excludedDates } = schedule;
  const excludedKeys = new Set(
    [...excludedDates, ...overriddenDates].map(({ time, isDate }) =>
      getOccurrenceKey(time, isDate || start.isDate),
    ),
  );
  const candidates = [
    { time: start.time, duration },
    ...(rule ? expandRule(rule, schedule, interval) : []),
    ...extraDates,
  ];

  const occurrences = new Map();
  for (const { time, duration } of candidates) {
    const occurrenceKey = getOccurrenceKey(time, start.isDate);
    if (excludedKeys.has(occurrenceKey)) continue;
    if (excludedKeys.has(getOccurrenceKey(time, true))) continue;
    occurrences.set(occurrenceKey, {
      occurrenceKey,
      startAt: time.epochMilliseconds,
      endAt: time.add(duration).epochMilliseconds,
    });
  }
  return [...occurrences.values()]
    .filter((occurrence) => overlapsInterval(occurrence, interval))
    .sort((a, b) => a.startAt - b.startAt);
}
