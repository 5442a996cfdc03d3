import { MAX_IMPORT_ITEMS } from "../../../domain/content/imports.js";
import { shiftDay, toInstant } from "../../../domain/townTime.js";
import { Refusal } from "../common/Refusal.js";
import { buildEventRows } from "./calendar/buildEventRows.js";
import { parseCalendar } from "./calendar/parseCalendar.js";
import { readEvents } from "./calendar/readEvents.js";
import { decodeText } from "./decodeText.js";
import { getEventSignature } from "./identity.js";
import { buildLimitRefusal, skipDuplicates } from "./rows.js";

// Each rule has an iteration limit; this bounds a file of many costly rules.
const EXPANSION_TIMEOUT_MS = 20_000;

// RFC 5545 lets an exporter fold a line inside a UTF-8 character, whose later bytes are 0x80 to 0xBF.
function unfoldLines(bytes) {
  return Buffer.from(
    bytes.toString("latin1").replace(/\r?\n[ \t](?=[\x80-\xbf])/g, ""),
    "latin1",
  );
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
  const events = readEvents(parseCalendar(decodeText(unfoldLines(bytes))));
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
