import ICAL from "ical.js";
import { RRuleTemporal } from "rrule-temporal";
import { Temporal } from "temporal-polyfill";
import { MAX_IMPORT_ITEMS } from "../../../../domain/content/imports.js";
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

/** Compiles the jCal `parts` of an RRULE, without its UNTIL. Throws InvalidEventError. */
export function compileRule(parts, { epochMilliseconds, timeZoneId }) {
  const startWallClock = convertToWallClock(epochMilliseconds, timeZoneId);
  const start = new Date(startWallClock)
    .toISOString()
    .replace(/[-:]|\.\d+/g, "");
  try {
    const rule = ICAL.stringify.property(
      ["rrule", {}, "recur", parts],
      undefined,
      true,
    );
    return new RRuleTemporal({
      rruleString: `DTSTART:${start}\n${rule}`,
      maxIterations: MAX_RULE_ITERATIONS,
      maxCandidateEvaluations: MAX_RULE_ITERATIONS,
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

/** Returns the `{time, duration}` of the repeats that may overlap `interval`. Throws Refusal. */
export function expandRule(
  { recurrence, until },
  { start, duration },
  interval,
) {
  const { epochMilliseconds: startAt, timeZoneId } = start.time;
  // A clock change makes an occurrence up to one hour longer than the first.
  const durationMs = start.time.add(duration).epochMilliseconds - startAt;
  const from = Math.max(startAt, interval.from - durationMs - HOUR_MS);
  const to = Math.min(interval.to, getLastStartAt(until));
  if (from > to) return [];

  let dates;
  try {
    dates = recurrence.between(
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
