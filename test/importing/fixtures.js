import { getTownClock, getTownDay } from "../../domain/townTime.js";
import { planImport } from "../../functions/src/importing/planImport.js";
import { readCalendar } from "../../functions/src/importing/readCalendar.js";
import { readDirectory } from "../../functions/src/importing/readDirectory.js";
import { Refusal } from "../../functions/src/common/Refusal.js";
import { buildCalendar } from "../support/buildCalendar.js";

const EDITOR_ID = "editor";
const CALENDAR_OPTIONS = {
  firstDay: "2027-01-01",
  lastDay: "2027-12-31",
  category: "municipal",
};
const DIRECTORY_OPTIONS = { category: "place", columns: null };

export function readCalendarRows(content, options = {}) {
  return readCalendar(Buffer.from(content), { ...CALENDAR_OPTIONS, ...options })
    .rows;
}

export function readEventRows(...events) {
  return readCalendarRows(buildCalendar(events));
}

export function buildConcert(...lines) {
  return ["UID:concert", "SUMMARY:Concert", ...lines];
}

export function readConcertRows(...lines) {
  return readEventRows(buildConcert(...lines));
}

export function readCsv(content, options = {}) {
  return readDirectory(Buffer.from(content), {
    ...DIRECTORY_OPTIONS,
    ...options,
  });
}

export function formatInstant(instant) {
  return `${getTownDay(instant)} ${getTownClock(instant)}`;
}

/** Returns the town start time of each row, or its skip reason. */
export function listStarts(rows) {
  return rows.map(
    (row) => row.skip?.reason ?? formatInstant(row.fields.startAt),
  );
}

/** Returns the details of the Refusal that `read` throws, or null. Other errors propagate. */
export function captureRefusal(read) {
  try {
    read();
    return null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.details;
  }
}

export function planRows(contentType, rows, existingItems) {
  return planImport({ contentType, rows, existingItems, editorId: EDITOR_ID });
}

/** Returns the stored items after an import of `rows`. */
export function importRows(contentType, rows, existingItems = []) {
  const items = new Map(existingItems.map((item) => [item.id, item]));
  for (const { id, importKey, fields } of planRows(
    contentType,
    rows,
    existingItems,
  )) {
    if (id)
      items.set(id, {
        id,
        importKey,
        status: "draft",
        ownerId: EDITOR_ID,
        ...fields,
      });
  }
  return [...items.values()];
}
