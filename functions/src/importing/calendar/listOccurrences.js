import { overlapsInterval } from "../../../../domain/content/events.js";
import { town } from "../../../../domain/town.js";
import { DAY_MS } from "../../../../domain/townTime.js";
import { expandRule } from "./recurrenceRule.js";

// Exchange can write the local midnight of an all-day occurrence in UTC.
function getLocalDate(time) {
  const localTime =
    time.timeZoneId === "UTC" ? time.withTimeZone(town.timeZone) : time;
  return localTime.toPlainDate();
}

/** Identifies an occurrence within its series: a day if `isDate`, else an instant. */
export function getOccurrenceKey(time, isDate) {
  return isDate ? getLocalDate(time).toString() : time.epochMilliseconds;
}

/**
 * Returns the `{time, duration, occurrenceKey}` of `schedule` that may overlap `interval`,
 * without those in its EXDATE or in `overriddenDates`.
 */
function expandSchedule(schedule, overriddenDates, interval) {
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
    occurrences.set(occurrenceKey, { time, duration, occurrenceKey });
  }
  return [...occurrences.values()];
}

/** Returns the start that the occurrence `recurrenceId` has in a series that begins at `seriesStart`. */
function getOriginalTime(recurrenceId, seriesStart) {
  if (!recurrenceId.isDate && !seriesStart.isDate)
    return recurrenceId.time.withTimeZone(seriesStart.time.timeZoneId);
  const { year, month, day } = getLocalDate(recurrenceId.time);
  return seriesStart.time.with({ year, month, day });
}

/** Expands the part of `series` that an event governs: from `rangeStartAt` up to the next RANGE=THISANDFUTURE. */
function expandRange({ schedule, overriddenDates }, rangeStartAt, interval) {
  const rangeEndAt = Math.min(
    ...overriddenDates
      .filter(({ hasRange }) => hasRange)
      .map(
        (recurrenceId) =>
          getOriginalTime(recurrenceId, schedule.start).epochMilliseconds,
      )
      .filter((instant) => instant > rangeStartAt),
  );
  return expandSchedule(schedule, overriddenDates, interval).filter(
    ({ time }) =>
      time.epochMilliseconds > rangeStartAt &&
      time.epochMilliseconds < rangeEndAt,
  );
}

/** Each later date of `series` keeps its wall-clock distance from the date that the override moved. */
function expandFollowingDates(
  { schedule: { start, duration }, recurrenceId, series },
  interval,
) {
  const originalTime = getOriginalTime(recurrenceId, series.schedule.start);
  const movedTime =
    start.time.timeZoneId === "UTC"
      ? start.time.withTimeZone(originalTime.timeZoneId)
      : start.time;

  // The margin of a day covers a clock change.
  const originalStartAt = originalTime.epochMilliseconds;
  const startOffsetMs = movedTime.epochMilliseconds - originalStartAt;
  const endOffsetMs =
    movedTime.add(duration).epochMilliseconds - originalStartAt;
  const originalInterval = {
    from: interval.from - endOffsetMs - DAY_MS,
    to: interval.to - startOffsetMs + DAY_MS,
  };

  return expandRange(series, originalStartAt, originalInterval).map(
    ({ time, occurrenceKey }) => {
      const distance = originalTime
        .toPlainDateTime()
        .until(time.toPlainDateTime());
      return {
        time: movedTime
          .toPlainDateTime()
          .add(distance)
          .toZonedDateTime(movedTime.timeZoneId),
        duration,
        occurrenceKey,
      };
    },
  );
}

function expandEvent(event, interval) {
  const { schedule, recurrenceId, overriddenKey, series } = event;
  if (!recurrenceId) return expandRange(event, -Infinity, interval);
  return [
    {
      time: schedule.start.time,
      duration: schedule.duration,
      occurrenceKey: overriddenKey,
    },
    ...(recurrenceId.hasRange && series
      ? expandFollowingDates(event, interval)
      : []),
  ];
}

/** Returns the `{startAt, endAt, occurrenceKey}` of `event` that overlap `interval`, earliest first. */
export function listOccurrences(event, interval) {
  return expandEvent(event, interval)
    .map(({ time, duration, occurrenceKey }) => ({
      occurrenceKey,
      startAt: time.epochMilliseconds,
      endAt: time.add(duration).epochMilliseconds,
    }))
    .filter((occurrence) => overlapsInterval(occurrence, interval))
    .sort((a, b) => a.startAt - b.startAt);
}
