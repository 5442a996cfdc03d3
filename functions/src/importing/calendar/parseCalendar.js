import ICAL from "ical.js";
import { MAX_IMPORT_ITEMS } from "../../../../domain/content/imports.js";
import { Refusal } from "../../common/Refusal.js";
import { buildLimitRefusal, groupByKey } from "../rows.js";

// Attachments and vendor extensions can be huge or malformed, and are not imported.
const IGNORED_PROPERTY = /^(ATTACH|ATTENDEE|X-)/i;
// ical.js takes quadratic time on a long line of parameters.
const MAX_EVENT_LENGTH = 200_000;

function assertCompleteCalendar(text) {
  if (text?.trim() === "") throw new Refusal("invalid-argument", "emptyFile");
  const beginMarkers = text?.match(/^[ \t]*BEGIN:VCALENDAR/gim);
  if (!beginMarkers) throw new Refusal("invalid-argument", "notCalendar");
  const endMarkers = text.match(/^END:VCALENDAR/gim) ?? [];
  if (endMarkers.length < beginMarkers.length) {
    throw new Refusal("invalid-argument", "truncatedCalendar");
  }
}

/** Returns the zone that the calendar declares for its floating times, if any. */
function findDeclaredZoneName(text) {
  const calendarZone = /^X-WR-TIMEZONE[^:\n]*:(.+)/im.exec(text);
  if (calendarZone) return calendarZone[1];
  if (text.match(/^BEGIN:VTIMEZONE/gim)?.length !== 1) return undefined;
  return [...text.matchAll(/^TZID:(.+)/gim)].at(-1)?.[1];
}

/** Returns a map from property name to `{parameters, values}[]`, or null for malformed `source`. */
function parseProperties(source) {
  if (source.length > MAX_EVENT_LENGTH) return null;
  try {
    // The clone gives a prototype to the RECUR values, without which String() throws.
    const [, jcalProperties] = structuredClone(ICAL.parse(source));
    const properties = jcalProperties.map(
      ([name, parameters, , ...values]) => ({ name, parameters, values }),
    );
    return groupByKey(properties, ({ name }) => name);
  } catch {
    // ical.js throws ParserError, Error and TypeError on malformed input.
    return null;
  }
}

function parseComponent(section) {
  const source = section
    .replace(/\n[ \t]/g, "")
    .split(/(?<=^END:VEVENT)/im, 1)[0]
    .split("\n")
    .map((line) => line.trimEnd())
    .filter((line) => !IGNORED_PROPERTY.test(line))
    .map((line) => line.replace(/^([^:"]*:) +/, "$1"))
    .join("\n");
  return {
    properties: parseProperties(source),
    rawTitle: /^SUMMARY[^:\n]*:(.*)/im.exec(source)?.[1] ?? "",
  };
}

/** Parses each VEVENT separately, so that a malformed one does not reject the file. */
export function parseCalendar(text) {
  assertCompleteCalendar(text);
  const [, ...sections] = text
    .replace(/\r+\n?/g, "\n")
    .split(/^(?=BEGIN:VEVENT)/im);
  if (sections.length === 0) throw new Refusal("invalid-argument", "emptyFile");
  if (sections.length > MAX_IMPORT_ITEMS)
    throw buildLimitRefusal("tooManyItems");

  return {
    components: sections.map(parseComponent),
    zoneName: findDeclaredZoneName(text),
  };
}
