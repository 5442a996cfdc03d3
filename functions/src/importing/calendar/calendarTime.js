import { Temporal } from "temporal-polyfill";
import { findIana } from "windows-iana";
import { town } from "../../../../domain/town.js";

// ical.js pads a date that lacks VALUE=DATE to "2027-03-01T::".
const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(?:\d\d)?(Z)?)?$/;

// Bounded, so that adding a duration to a date cannot overflow.
const ICAL_DURATION = /^[+-]?P(\d{1,4}[YMWD])*(T(\d{1,8}[HMS])+)?$/;

/** A fault that skips one event and leaves the rest of the file usable. */
export class InvalidEventError extends Error {
  constructor(reason) {
    super(`Invalid VEVENT: ${reason}`);
    this.reason = reason;
  }
}

/** Parses `text` as a Temporal type, such as `Temporal.Duration`. */
function parseTemporal(temporalType, text) {
  try {
    return temporalType.from(text);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new InvalidEventError("invalidDate");
  }
}

function isIanaZone(timeZone) {
  try {
    return Boolean(timeZone && new Temporal.ZonedDateTime(0n, timeZone));
  } catch {
    return false;
  }
}

/** Resolves an IANA name, a Windows name or a path such as "/mozilla.org/1/Europe/Paris". */
function findZoneId(zoneName) {
  const name = zoneName.trim();
  if (isIanaZone(name)) return name;
  const pathSuffix = name.split("/").slice(-2).join("/");
  return [findIana(name, "001")[0], pathSuffix].find(isIanaZone);
}

/**
 * Returns a parser from a jCal date or date-time to `{time, isDate, unknownZone?}`.
 * `time` is a ZonedDateTime, to the minute; a date is the town's midnight.
 */
export function createTimeParser() {
  const zoneIds = new Map();

  return function parseTime(value, zoneName = town.timeZone) {
    const [, day, clock, utcSuffix] = JCAL_TIME.exec(value) ?? [];
    if (!day) throw new InvalidEventError("invalidDate");
    const buildTime = (zoneId) =>
      parseTemporal(
        Temporal.ZonedDateTime,
        `${day}T${clock ?? "00:00"}[${zoneId}]`,
      );
    if (!clock) return { time: buildTime(town.timeZone), isDate: true };
    if (utcSuffix) return { time: buildTime("UTC"), isDate: false };

    if (!zoneIds.has(zoneName)) zoneIds.set(zoneName, findZoneId(zoneName));
    const zoneId = zoneIds.get(zoneName);
    return zoneId
      ? { time: buildTime(zoneId), isDate: false }
      : {
          time: buildTime(town.timeZone),
          isDate: false,
          unknownZone: zoneName,
        };
  };
}

export function parseDuration(value) {
  if (!ICAL_DURATION.test(value)) throw new InvalidEventError("invalidDate");
  return parseTemporal(Temporal.Duration, value);
}
