import { eventSchema } from "../../../../domain/content/schemas.js";
import { instantSchema } from "../../../../domain/fieldSchemas.js";
import { getEventSignature } from "../identity.js";
import {
  buildLabel,
  buildNotice,
  hashValues,
  validateFields,
} from "../rows.js";
import { listOccurrences } from "./listOccurrences.js";
import { readEventDetails } from "./readEventDetails.js";

function buildSkippedRow({ title, schedule }, skip) {
  const dates = schedule && {
    startAt: schedule.start.time.epochMilliseconds,
    allDay: schedule.start.isDate,
  };
  return { label: buildLabel(title), ...dates, skip };
}

// The key of an occurrence holds its original date, so it survives a move.
function buildImportKey(
  { uid, schedule, recurrenceId },
  occurrenceKey,
  fields,
) {
  if (!uid) return hashValues("events", getEventSignature(fields));
  const isSeries =
    recurrenceId || schedule.rule || schedule.extraDates.length > 0;
  return hashValues("events", uid, isSeries ? occurrenceKey : null);
}

function buildOccurrenceRows(event, occurrences, defaultCategory) {
  const { details, warnings: detailWarnings } = readEventDetails(
    event.properties,
  );
  const allDay = event.schedule.start.isDate;
  const shared = validateFields(eventSchema, {
    ...details,
    title: event.title,
    category: details.category ?? defaultCategory,
    startAt: occurrences[0].startAt,
    endAt: occurrences[0].endAt,
    allDay,
  });
  if (shared.skip) return [buildSkippedRow(event, shared.skip)];

  const { unknownZone } = event.schedule.start;
  const warnings = [
    ...(unknownZone ? [buildNotice("unknownTimeZone", unknownZone)] : []),
    ...detailWarnings,
    ...shared.warnings,
  ];
  const defaultedFields = ["isAssociation"];
  if (!details.category) defaultedFields.push("category");
  if (!event.schedule.hasEnd && !allDay) defaultedFields.push("endAt");

  return occurrences.map(({ startAt, endAt, occurrenceKey }) => {
    const fields = { ...shared.fields, startAt, endAt };
    const importKey = buildImportKey(event, occurrenceKey, fields);
    return {
      label: fields.title,
      startAt,
      allDay,
      importKey,
      fields,
      defaultedFields,
      warnings,
    };
  });
}

function hasStorableDates(occurrences) {
  const lastEndAt = occurrences.reduce(
    (latest, { endAt }) => Math.max(latest, endAt),
    -Infinity,
  );
  return [occurrences[0].startAt, lastEndAt].every((instant) =>
    instantSchema.isValidSync(instant),
  );
}

function hasOverrideIn({ overriddenDates }, { from, to }) {
  return overriddenDates.some(
    ({ time }) => time.epochMilliseconds >= from && time.epochMilliseconds < to,
  );
}

/** Returns one row for each occurrence of `event` in `interval`, or one skipped row. */
export function buildEventRows(event, interval, defaultCategory) {
  const skipEvent = (reason) => [buildSkippedRow(event, { reason })];
  if (event.isCancelled) return skipEvent("cancelled");
  if (event.skip) return [buildSkippedRow(event, event.skip)];

  const occurrences = listOccurrences(event, interval);
  if (occurrences.length === 0) {
    // An overridden date already has the row of its override.
    return hasOverrideIn(event, interval) ? [] : skipEvent("outsidePeriod");
  }
  if (!event.title) return skipEvent("missingTitle");
  if (!hasStorableDates(occurrences)) return skipEvent("invalidDate");
  return buildOccurrenceRows(event, occurrences, defaultCategory);
}
