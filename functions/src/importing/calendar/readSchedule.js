import { Temporal } from "temporal-polyfill";
import { InvalidEventError, parseDuration } from "./calendarTime.js";
import { compileRule } from "./recurrenceRule.js";

const ONE_DAY = Temporal.Duration.from({ days: 1 });
const NO_DURATION = Temporal.Duration.from({ minutes: 0 });

function measureDuration(start, end) {
  return start.isDate
    ? start.time.toPlainDateTime().until(end.time.toPlainDateTime())
    : start.time.toInstant().until(end.time.toInstant());
}

// Many exporters give a one-day event a DTEND equal to its DTSTART.
function normalizeDuration(duration, isAllDay) {
  if (duration.sign < 0) throw new InvalidEventError("endBeforeStart");
  if (!isAllDay) return duration;
  if (duration.blank) return ONE_DAY;
  const { years, months, weeks, days, hours, minutes, seconds } = duration;
  const partialDays = Math.ceil((hours + minutes / 60 + seconds / 3600) / 24);
  return new Temporal.Duration(years, months, weeks, days + partialDays);
}

/** Reads the dates and recurrence of a VEVENT. Throws InvalidEventError. */
export function readSchedule(properties, { parseTime, zoneName }) {
  const listProperties = (name) => properties.get(name) ?? [];
  const [startProperty] = listProperties("dtstart");
  if (!startProperty) throw new InvalidEventError("missingDate");

  const eventZoneName = startProperty.parameters.tzid ?? zoneName;
  const start = parseTime(startProperty.values[0], eventZoneName);
  const parseValues = (name, parse) =>
    listProperties(name).flatMap(({ parameters, values }) =>
      values.map((value) => parse(value, parameters.tzid ?? eventZoneName)),
    );

  const [end] = parseValues("dtend", parseTime);
  const statedDuration = end
    ? measureDuration(start, end)
    : parseValues("duration", parseDuration)[0];
  const duration = normalizeDuration(
    statedDuration ?? NO_DURATION,
    start.isDate,
  );

  function parsePeriod([startValue, endValue], periodZoneName) {
    const periodStart = parseTime(startValue, periodZoneName);
    const periodDuration = String(endValue).includes("P")
      ? parseDuration(endValue)
      : measureDuration(periodStart, parseTime(endValue, periodZoneName));
    return {
      time: periodStart.time,
      duration: normalizeDuration(periodDuration, start.isDate),
    };
  }

  function parseExtraDate(value, dateZoneName) {
    if (Array.isArray(value)) return parsePeriod(value, dateZoneName);
    const { time, isDate } = parseTime(value, dateZoneName);
    if (!isDate && !start.isDate) return { time, duration };
    const { year, month, day } = time;
    return { time: start.time.with({ year, month, day }), duration };
  }

  function parseRule({ until, ...parts }) {
    // Some exporters write an empty RRULE on single events.
    if (!Object.values(parts).some(Boolean)) return null;
    return {
      recurrence: compileRule(parts, start.time),
      until: until && parseTime(until, eventZoneName),
    };
  }

  // RFC 5545 leaves the result of several RRULEs undefined.
  const rules = parseValues("rrule", parseRule).filter(Boolean);
  if (rules.length > 1) throw new InvalidEventError("invalidRepeat");

  // An override is one occurrence, even if the exporter copied its parent's recurrence.
  const isOverride = properties.has("recurrence-id");
  return {
    start,
    duration,
    hasEnd: Boolean(statedDuration),
    rule: isOverride ? undefined : rules[0],
    extraDates: isOverride ? [] : parseValues("rdate", parseExtraDate),
    excludedDates: parseValues("exdate", parseTime),
  };
}
