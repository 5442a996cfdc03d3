import { collapseWhitespace } from "../importedText.js";
import { groupByKey } from "../rows.js";
import { createTimeParser, InvalidEventError } from "./calendarTime.js";
import { getOccurrenceKey } from "./listOccurrences.js";
import { getPropertyText } from "./readEventDetails.js";
import { readSchedule } from "./readSchedule.js";

function readRecurrenceId(properties, { parseTime, zoneName }) {
  const [property] = properties.get("recurrence-id") ?? [];
  if (!property) return undefined;
  const { tzid = zoneName, range } = property.parameters;
  return {
    ...parseTime(property.values[0], tzid),
    hasRange: /^THISANDFUTURE$/i.test(range),
  };
}

function readEvent({ properties, rawTitle }, timeContext) {
  if (!properties) {
    return {
      title: collapseWhitespace(rawTitle),
      skip: { reason: "unreadableEvent" },
    };
  }
  const event = {
    properties,
    title: collapseWhitespace(getPropertyText(properties, "summary")),
    uid: getPropertyText(properties, "uid"),
    sequence: Number(getPropertyText(properties, "sequence")) || 0,
    isCancelled: /^cancell?ed$/i.test(getPropertyText(properties, "status")),
  };
  try {
    // An override with unusable dates still removes the occurrence that it names.
    event.recurrenceId = readRecurrenceId(properties, timeContext);
    return { ...event, schedule: readSchedule(properties, timeContext) };
  } catch (error) {
    if (!(error instanceof InvalidEventError)) throw error;
    return { ...event, skip: { reason: error.reason } };
  }
}

/** Among `revisions` of one event, skips those whose SEQUENCE is not the highest. */
function skipSuperseded(revisions) {
  const latestSequence = Math.max(...revisions.map(({ sequence }) => sequence));
  return revisions.map((event) =>
    event.sequence < latestSequence
      ? { ...event, skip: { reason: "superseded" } }
      : event,
  );
}

/** Links the `events` of one UID: a parent learns its overridden dates, an override its key and its series. */
function linkSeries(events) {
  const revisionGroups = groupByKey(
    events,
    ({ recurrenceId }) => recurrenceId?.time.epochMilliseconds,
  );
  const series = [...revisionGroups.values()].flatMap(skipSuperseded);
  const parents = series.filter((event) => !event.recurrenceId && !event.skip);
  const overriddenDates = series
    .filter((event) => event.skip?.reason !== "superseded")
    .map((event) => event.recurrenceId)
    .filter(Boolean);
  const [parent] = parents;

  return series.map((event) => {
    if (!event.recurrenceId) {
      // A UID that several events share identifies none of them.
      return {
        ...event,
        uid: parents.length > 1 ? "" : event.uid,
        overriddenDates,
      };
    }
    const { time, isDate } = event.recurrenceId;
    const isAllDaySeries = (parent ?? event).schedule?.start.isDate;
    return {
      ...event,
      title: event.title || (parent?.title ?? ""),
      isCancelled: event.isCancelled || parent?.isCancelled,
      overriddenKey: getOccurrenceKey(time, isDate || isAllDaySeries),
      overriddenDates: [],
      series: parent && { schedule: parent.schedule, overriddenDates },
    };
  });
}

/** Returns one event for each component of a parsed calendar, with `schedule` or `skip`. */
export function readEvents({ components, zoneName }) {
  const timeContext = { parseTime: createTimeParser(), zoneName };
  const events = components.map((component) =>
    readEvent(component, timeContext),
  );
  // An event without a UID is a series of its own.
  const seriesByUid = groupByKey(events, (event) => event.uid || event);
  return [...seriesByUid.values()].flatMap(linkSeries);
}
