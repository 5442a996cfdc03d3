// Calendar arithmetic in the town's time zone, whatever the zone of the device.
// An instant is epoch milliseconds, a day is "YYYY-MM-DD", a clock is "HH:mm".
import { town } from "./town.js";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Numeric parts only: Hermes implements those, but not timeZoneName "longOffset".
const partsFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: town.timeZone,
  hour12: false,
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
});

function computeWallClock(instant) {
  const { year, month, day, hour, minute } = Object.fromEntries(
    partsFormat
      .formatToParts(new Date(instant))
      .map(({ type, value }) => [type, Number(value)]),
  );
  // With hour12: false, some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

// Intl is slow, and a screen converts the same few instants many times.
const wallClockCache = new Map();
const MAX_CACHED_INSTANTS = 2000;

/** Returns a date whose UTC fields are the town's wall clock at `instant`, to the minute. */
function toWallClock(instant) {
  if (!wallClockCache.has(instant)) {
    if (wallClockCache.size === MAX_CACHED_INSTANTS) wallClockCache.clear();
    wallClockCache.set(instant, computeWallClock(instant));
  }
  return new Date(wallClockCache.get(instant));
}

export function parseDay(day) {
  return new Date(`${day}T00:00:00Z`);
}

function serializeDay(date) {
  return new Date(date).toISOString().slice(0, 10);
}

export function isValidDay(text) {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(parseDay(text).getTime()) &&
    serializeDay(parseDay(text)) === text
  );
}

export function getTownDay(instant) {
  return serializeDay(toWallClock(instant));
}

export function getTownClock(instant) {
  return toWallClock(instant).toISOString().slice(11, 16);
}

export function getTownYear(instant) {
  return toWallClock(instant).getUTCFullYear();
}

/**
 * Returns the instant at which the town's clocks show `clock` on `day`.
 * As in RFC 5545, a repeated time is its first occurrence and a skipped time
 * uses the offset in force before the change.
 */
export function toInstant(day, clock = "00:00") {
  const wallClock = Date.parse(`${day}T${clock}:00Z`);
  const candidates = [wallClock - DAY_MS, wallClock + DAY_MS].map(
    (sample) => wallClock - (toWallClock(sample).getTime() - sample),
  );
  return (
    candidates.find(
      (instant) => toWallClock(instant).getTime() === wallClock,
    ) ?? candidates[0]
  );
}

export function shiftDay(day, dayCount) {
  return serializeDay(parseDay(day).getTime() + dayCount * DAY_MS);
}

/** Shifts by calendar months; 31 January plus one month is the last day of February. */
export function shiftMonth(day, monthCount) {
  const [year, month, dayOfMonth] = day.split("-").map(Number);
  const sameDay = Date.UTC(year, month - 1 + monthCount, dayOfMonth);
  const lastDay = Date.UTC(year, month + monthCount, 0);
  return serializeDay(Math.min(sameDay, lastDay));
}

export function countDaysBetween(firstDay, lastDay) {
  return (parseDay(lastDay) - parseDay(firstDay)) / DAY_MS;
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStart(day) {
  return shiftDay(day, -((parseDay(day).getUTCDay() + 6) % 7));
}

export function getMonthStart(day) {
  return `${day.slice(0, 7)}-01`;
}

export function listDays(firstDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    shiftDay(firstDay, index),
  );
}
