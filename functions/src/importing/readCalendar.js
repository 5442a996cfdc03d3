import { MAX_IMPORT_ITEMS } from "../../../domain/content/imports.js";
import { eventSchema } from "../../../domain/content/schemas.js";
import { instantSchema } from "../../../domain/fieldSchemas.js";
import { shiftDay, toInstant } from "../../../domain/townTime.js";
import { Refusal } from "../shared/Refusal.js";
import { listOccurrences } from "./calendar/listOccurrences.js";
import { parseCalendar } from "./calendar/parseCalendar.js";
import { readEventDetails } from "./calendar/readEventDetails.js";
import { readEvents } from "./calendar/readEvents.js";
import { decodeText } from "./decodeText.js";
import { getEventSignature } from "./identity.js";
import {
  buildLabel,
  buildLimitRefusal,
  buildNotice,
  hashValues,
  skipDuplicates,
  validateFields,
} from "./rows.js";

// Each rule has an iteration limit; this bounds a file of many costly rules.
const EXPANSION_TIMEOUT_MS = 20_000;

function buildSkippedRow({ title, schedule }, skip) {
  const dates = schedule && {
    startAt: schedule.start.time.epochMilliseconds,
    allDay: schedule.start.isDate,
  };
  return { label: buildLabel(title), ...dates, skip };
}

// The key of an occurrence holds its original date, so it survives a move.
function buildImportKey(
  { uid, schedule, overriddenKey },
  occurrenceKey,
  fields,
) {
  if (!uid) return hashValues("events", getEventSignature(fields));
  if (overriddenKey) return hashValues("events", uid, overriddenKey);
  const isSeries = schedule.rule || schedule.extraDates.length > 0;
  return hashValues("events", uid, isSeries ? occurrenceKey : null);
}

function listScheduleWarnings({ schedule, recurrenceId }) {
  const { unknownZone } = schedule.start;
  return [
    unknownZone && buildNotice("unknownTimeZone", unknownZone),
    recurrenceId?.hasRange && { reason: "followingDatesUnchanged" },
  ].filter(Boolean);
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

  const warnings = [
    ...listScheduleWarnings(event),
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

function buildEventRows(event, interval, defaultCategory) {
  const skipEvent = (reason) => [buildSkippedRow(event, { reason })];
  if (event.isCancelled) return skipEvent("cancelled");
  if (event.skip) return [buildSkippedRow(event, event.skip)];

  const occurrences = listOccurrences(
    event.schedule,
    event.overriddenDates,
    interval,
  );
  if (occurrences.length === 0) return skipEvent("outsidePeriod");
  if (!event.title) return skipEvent("missingTitle");
  if (!hasStorableDates(occurrences)) return skipEvent("invalidDate");
  return buildOccurrenceRows(event, occurrences, defaultCategory);
}

/**
 * Reads an iCalendar file into one row for each occurrence from `firstDay` to `lastDay`
 * inclusive, and one skipped row for each event that yields none. Throws Refusal.
 */
export function readCalendar(bytes, { firstDay, lastDay, category }) {
  const interval = {
    from: toInstant(firstDay),
    to: toInstant(shiftDay(lastDay, 1)),
  };
  const events = readEvents(parseCalendar(decodeText(bytes)));
  const deadline = Date.now() + EXPANSION_TIMEOUT_MS;

  const rows = [];
  for (const event of events) {
    const eventRows = buildEventRows(event, interval, category);
    if (rows.length + eventRows.length > MAX_IMPORT_ITEMS) {
      throw buildLimitRefusal("tooManyOccurrences");
    }
    if (Date.now() > deadline) {
      throw new Refusal("invalid-argument", "calendarTooComplex");
    }
    rows.push(...eventRows);
  }
  return { rows: skipDuplicates(rows, getEventSignature) };
}
