import { test } from "node:test";
import { expect } from "expect";
import { buildCalendar } from "../support/buildCalendar.js";
import {
  buildConcert,
  captureRefusal,
  listStarts,
  readCalendarRows,
  readConcertRows,
  readEventRows,
} from "./fixtures.js";

const START = "DTSTART:20270621T200000";

test("reads the details of an event", () => {
  const [{ fields }] = readConcertRows(
    START,
    "DESCRIPTION:Entrée libre\\, buvette\\nsur pl\r\n ace",
    "LOCATION:Halle\\n2 rue Haute",
    'ORGANIZER;CN="Harmonie municipale":mailto:harmonie@example.org',
    "CATEGORIES:Été,MARCHÉ",
    "GEO:47.41;0.98",
  );
  expect(fields).toMatchObject({
    title: "Concert",
    description: "Entrée libre, buvette\nsur place",
    place: "Halle, 2 rue Haute",
    organiser: "Harmonie municipale",
    category: "market",
    lat: 47.41,
    lon: 0.98,
  });
});

test("an unknown category gives the default one", () => {
  expect(readConcertRows(START, "CATEGORIES:Jazz")[0].fields.category).toBe(
    "municipal",
  );
});

test("the description of an alarm is not the event's", () => {
  const [row] = readConcertRows(
    START,
    "BEGIN:VALARM",
    "DESCRIPTION:Rappel",
    "END:VALARM",
  );
  expect(row.fields.description).toBeNull();
});

test("an impossible position is left out, with a warning", () => {
  expect(readConcertRows(START, "GEO:147;1")).toMatchObject([
    {
      fields: { lat: null, lon: null },
      warnings: [{ reason: "invalidCoordinates", value: "147 ; 1" }],
    },
  ]);
});

test("an over-long title is cut between characters, with a warning", () => {
  const [row] = readEventRows([START, `SUMMARY:${"🎺".repeat(100)}`]);
  expect(row.fields.title).toBe(`${"🎺".repeat(79)}…`);
  expect(row.warnings).toMatchObject([{ reason: "textTruncated", max: 160 }]);
});

const SKIP_CASES = [
  ["cancelled", ["SUMMARY:Loto", START, "STATUS:CANCELLED"]],
  ["missingTitle", [START]],
  ["missingDate", ["SUMMARY:Loto"]],
  ["invalidDate", ["SUMMARY:Loto", "DTSTART:20270230T100000"]],
  ["invalidDate", ["SUMMARY:Loto", START, "DTEND:99990101T000000"]],
  ["endBeforeStart", ["SUMMARY:Loto", START, "DTEND:20270621T190000"]],
  ["unreadableEvent", ["SUMMARY:Loto", START, "line without a colon"]],
  ["duplicateInFile", ["SUMMARY:CONCERT", START]],
];

for (const [reason, lines] of SKIP_CASES) {
  test(`skips only the event ${lines.join(" ")} as ${reason}`, () => {
    expect(listStarts(readEventRows(buildConcert(START), lines))).toEqual([
      "2027-06-21 20:00",
      reason,
    ]);
  });
}

test("the highest SEQUENCE of an event wins", () => {
  const rows = readEventRows(
    buildConcert(START),
    buildConcert("DTSTART:20270622T200000", "SEQUENCE:1"),
  );
  expect(listStarts(rows)).toEqual(["superseded", "2027-06-22 20:00"]);
});

test("distinct events that share a UID are both imported", () => {
  const rows = readEventRows(
    buildConcert(START),
    buildConcert("DTSTART:20270622T200000"),
  );
  expect(listStarts(rows)).toEqual(["2027-06-21 20:00", "2027-06-22 20:00"]);
});

const REFUSAL_CASES = [
  ["an empty file", "", "emptyFile"],
  ["a calendar without events", buildCalendar([]), "emptyFile"],
  ["a CSV file", "Nom;Date\nLoto;21/06/2027", "notCalendar"],
  ["a ZIP archive", "PK\x03\x04\x14\0\0\0\x08\0", "notCalendar"],
  [
    "a cut file",
    buildCalendar([buildConcert(START)]).slice(0, -20),
    "truncatedCalendar",
  ],
  [
    "5,001 events",
    buildCalendar(Array(5001).fill(buildConcert(START))),
    "tooManyItems",
  ],
];

for (const [name, content, reason] of REFUSAL_CASES) {
  test(`refuses ${name}`, () => {
    expect(captureRefusal(() => readCalendarRows(content))).toMatchObject({
      reason,
    });
  });
}

test("a line folded inside a UTF-8 character keeps its accents", () => {
  const calendar = buildCalendar([
    [
      "SUMMARY:F\xc3\r\n \xaate d\xe2\x80\n\t\x99hiver",
      "DTSTART:20270320T200000",
    ],
  ]);
  const [row] = readCalendarRows(Buffer.from(calendar, "latin1"));
  expect(row.fields.title).toBe("Fête d’hiver");
});
