import {
  countDaysBetween,
  getMonthStart,
  getTownClock,
  getTownDay,
  shiftDay,
  shiftMonth,
  toInstant,
} from "../townTime.js";

export const MAX_REPEAT_MONTHS = 24;

/** Returns the inclusive town days of `event`. `endAt` is exclusive, so midnight adds no day. */
export function getEventDays({ startAt, endAt }) {
  return {
    firstDay: getTownDay(startAt),
    lastDay: getTownDay(Math.max(startAt, endAt - 1)),
  };
}

/** Returns the half-open interval of instants that `dayCount` days from `firstDay` cover. */
export function getDayInterval(firstDay, dayCount = 1) {
  return {
    from: toInstant(firstDay),
    to: toInstant(shiftDay(firstDay, dayCount)),
  };
}

export function overlapsInterval({ startAt, endAt }, { from, to }) {
  return startAt < to && (endAt > from || startAt >= from);
}

export function matchesEventFilter(event, { category, associationsOnly }) {
  return (
    (!category || event.category === category) &&
    (!associationsOnly || event.isAssociation)
  );
}

/** Orders by start, then by id as Firestore does. */
export function compareEvents(a, b) {
  return a.startAt - b.startAt || (a.id < b.id ? -1 : 1);
}

export function isEventOngoing({ startAt, endAt }, now) {
  return startAt < now && now <= endAt;
}

/** Lists the ongoing events, earliest end first, and then the future ones. */
export function listUpcomingEvents(events, now) {
  return [
    ...events
      .filter((event) => isEventOngoing(event, now))
      .sort((a, b) => a.endAt - b.endAt || compareEvents(a, b)),
    ...events.filter((event) => event.startAt >= now).sort(compareEvents),
  ];
}

/** Returns 1 for the first Monday (or Tuesday…) of a month, up to 5. */
export function getWeekdayOrdinal(day) {
  return Math.ceil(Number(day.slice(8)) / 7);
}

function listWeeklyDays(firstDay, untilDay) {
  const length = Math.floor(countDaysBetween(firstDay, untilDay) / 7) + 1;
  return Array.from({ length }, (_, index) => shiftDay(firstDay, index * 7));
}

function listMonthlyDays(firstDay, untilDay) {
  return Array.from({ length: MAX_REPEAT_MONTHS + 1 }, (_, index) =>
    shiftMonth(firstDay, index),
  ).filter((day) => day <= untilDay);
}

// Most months have no fifth Monday, so ordinal 5 repeats on the last one.
function listMonthlyWeekdays(firstDay, untilDay) {
  const ordinal = getWeekdayOrdinal(firstDay);
  return listWeeklyDays(firstDay, untilDay).filter((day) =>
    ordinal === 5
      ? getMonthStart(shiftDay(day, 7)) !== getMonthStart(day)
      : getWeekdayOrdinal(day) === ordinal,
  );
}

const DAY_GENERATORS = {
  weekly: listWeeklyDays,
  monthly: listMonthlyDays,
  monthlyByWeekday: listMonthlyWeekdays,
};

export const REPEAT_FREQUENCIES = Object.keys(DAY_GENERATORS);

/** Returns `event` and its repeats up to `untilDay` inclusive, each at the same town clock. */
export function repeatEvent(event, { frequency, untilDay }) {
  const firstDay = getTownDay(event.startAt);
  const spanDayCount = countDaysBetween(firstDay, getTownDay(event.endAt));

  return DAY_GENERATORS[frequency](firstDay, untilDay).map((day) => {
    const startAt = toInstant(day, getTownClock(event.startAt));
    const endAt = toInstant(
      shiftDay(day, spanDayCount),
      getTownClock(event.endAt),
    );
    // A start inside the hour that a clock change skips can land after the end.
    return { ...event, startAt, endAt: Math.max(startAt, endAt) };
  });
}
