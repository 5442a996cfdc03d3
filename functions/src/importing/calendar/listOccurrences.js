import ICAL from "ical.js";
import { RRuleTemporal } from "rrule-temporal";
import { Temporal } from "temporal-polyfill";
import { overlapsInterval } from "../../../../domain/content/events.js";
import { MAX_IMPORT_ITEMS } from "../../../../domain/content/imports.js";
import { town } from "../../../../domain/town.js";
import { HOUR_MS } from "../../../../domain/townTime.js";
import { buildLimitRefusal } from "../rows.js";
import { InvalidEventError } from "./calendarTime.js";

const MAX_RULE_ITERATIONS = 50_000;
// Exclusions can still bring a rule's dates under MAX_IMPORT_ITEMS.
const MAX_RULE_DATES = 2 * MAX_IMPORT_ITEMS;

// Rules expand on wall-clock times expressed as UTC, so that a repeat keeps its
// local time and a time that a clock change skips still has an occurrence.
function convertToWallClock(instant, zoneId) {
  const time = Temporal.Instant.fromEpochMilliseconds(instant);
  return instant + time.toZonedDateTimeISO(zoneId).offsetNanoseconds / 1e6;
}

function convertFromWallClock(wallClock, zoneId) {
  const dateTime = new Date(wallClock).toISOString().slice(0, 19);
  return Temporal.ZonedDateTime.from(`${dateTime}[${zoneId}]`);
}

function compileRule(parts, startWallClock) {
  const rule = ICAL.stringify.property(
    ["rrule", {}, "recur", parts],
    undefined,
    true,
  );
  const start = new Date(startWallClock)
    .toISOString()
    .replace(/[-:]|\.\d+/g, "");
  try {
    return new RRuleTemporal({
      rruleString: `DTSTART:${start}\n${rule}`,
      maxIterations: MAX_RULE_ITERATIONS,
    });
  } catch {
    throw new InvalidEventError("invalidRepeat");
  }
}

function getLastStartAt(until) {
  if (!until) return Infinity;
  return until.isDate
    ? until.time.add({ days: 1 }).epochMilliseconds - 1
    : until.time.epochMilliseconds;
}

function expandRule({ parts, until }, { start, duration }, interval) {
  const { epochMilliseconds: startAt, timeZoneId } = start.time;
  const rule = compileRule(parts, convertToWallClock(startAt, timeZoneId));
  // A clock change makes an occurrence up to one hour longer than the first.
  const durationMs = start.time.add(duration).epochMilliseconds - startAt;
  const from = Math.max(startAt, interval.from - durationMs - HOUR_MS);
  const to = Math.min(interval.to, getLastStartAt(until));
  if (from > to) return [];

  let dates;
  try {
    dates = rule.between(
      new Date(convertToWallClock(from, timeZoneId)),
      new Date(convertToWallClock(to, timeZoneId)),
      true,
    );
  } catch {
    // rrule-temporal throws a plain Error past its iteration limits.
    throw buildLimitRefusal("tooManyOccurrences");
  }
  if (dates.length > MAX_RULE_DATES)
    throw buildLimitRefusal("tooManyOccurrences");
  return dates.map(({ epochMilliseconds }) => ({
    time: convertFromWallClock(epochMilliseconds, timeZoneId),
    duration,
  }));
}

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
