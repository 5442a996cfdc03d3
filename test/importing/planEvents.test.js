import { test } from "node:test";
import { expect } from "expect";
import { HOUR_MS } from "../../domain/townTime.js";
import { getImportId } from "../../functions/src/importing/planImport.js";
import {
  buildConcert,
  importRows,
  planRows,
  readConcertRows,
  readEventRows,
} from "./fixtures.js";

const START = "DTSTART:20270621T200000";

function buildStoredConcert(changes = {}) {
  return { ...importRows("events", readConcertRows(START))[0], ...changes };
}

test("a new event gets the id of its importKey", () => {
  const [row] = readConcertRows(START);
  expect(planRows("events", [row], [])).toMatchObject([
    {
      action: "create",
      reason: "new",
      id: getImportId(row.importKey),
      fields: row.fields,
    },
  ]);
});

test("an event whose UID changed is unchanged", () => {
  const rows = readEventRows(["UID:other", "SUMMARY:Concert", START]);
  expect(planRows("events", rows, [buildStoredConcert()])).toMatchObject([
    { action: "skip", reason: "unchanged" },
  ]);
});

test("an event typed by hand is matched by folded title and start", () => {
  const item = buildStoredConcert({
    id: "typed",
    importKey: undefined,
    title: "CONCERT !",
  });
  expect(planRows("events", readConcertRows(START), [item])).toMatchObject([
    { action: "update", id: "typed" },
  ]);
});

test("a new event that takes a renumbered UID overwrites nothing", () => {
  const rows = readEventRows(
    ["UID:concert", "SUMMARY:Loto", "DTSTART:20270110T140000"],
    ["UID:next", "SUMMARY:Concert", START],
  );
  const items = importRows("events", rows, [buildStoredConcert()]);
  expect(items.map((item) => item.title)).toEqual(["Concert", "Loto"]);
});

test("a renamed event names the title that it replaces", () => {
  const rows = readEventRows(["UID:concert", "SUMMARY:Récital", START]);
  expect(planRows("events", rows, [buildStoredConcert()])).toMatchObject([
    { action: "update", reason: "renamed", parameters: { value: "Concert" } },
  ]);
});

test("a moved occurrence updates its item", () => {
  const series = buildConcert(START, "RRULE:FREQ=WEEKLY;COUNT=2");
  const items = importRows("events", readEventRows(series));
  const rows = readEventRows(
    series,
    buildConcert("RECURRENCE-ID:20270628T180000Z", "DTSTART:20270630T200000"),
  );
  expect(planRows("events", rows, items)).toMatchObject([
    { reason: "unchanged" },
    {
      action: "update",
      id: items[1].id,
      fields: { startAt: Date.parse("2027-06-30T18:00Z") },
    },
  ]);
});

test("an update keeps the fields that the file does not carry", () => {
  const edits = {
    imageUrl: "image?id=00000000-0000-4000-8000-000000000000",
    imageAlt: "Affiche",
    description: "Programme",
    category: "culture",
    priceText: "5 €",
    isAssociation: true,
  };
  const [row] = planRows("events", readConcertRows(START, "LOCATION:Halle"), [
    buildStoredConcert(edits),
  ]);
  expect(row.fields).toMatchObject({ ...edits, place: "Halle" });
});

test("a moved event without an end keeps the duration that an editor set", () => {
  const item = buildStoredConcert({ endAt: Date.parse("2027-06-21T20:00Z") });
  const [{ fields }] = planRows(
    "events",
    readConcertRows("DTSTART:20270625T200000"),
    [item],
  );
  expect(fields.endAt - fields.startAt).toBe(2 * HOUR_MS);
});

test("a category in the file replaces the stored one", () => {
  const [row] = planRows("events", readConcertRows(START, "CATEGORIES:Sport"), [
    buildStoredConcert(),
  ]);
  expect(row.fields.category).toBe("sport");
});

test("a colleague's changed event is skipped", () => {
  const item = buildStoredConcert({ ownerId: "colleague" });
  expect(
    planRows("events", readConcertRows(START, "LOCATION:Halle"), [item]),
  ).toMatchObject([{ action: "skip", reason: "ownedByColleague" }]);
});

test("a cancelled event that the app still lists has its own reason", () => {
  const rows = readConcertRows(START, "STATUS:CANCELLED");
  expect(planRows("events", rows, [buildStoredConcert()])).toMatchObject([
    { action: "skip", reason: "cancelledButListed" },
  ]);
});
