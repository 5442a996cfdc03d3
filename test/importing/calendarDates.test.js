import { test } from "node:test";
import { expect } from "expect";
import { buildCalendar } from "../support/buildCalendar.js";
import {
  buildConcert,
  formatInstant,
  listStarts,
  readCalendarRows,
  readConcertRows,
} from "./fixtures.js";

const START_CASES = [
  ["a UTC time", "DTSTART:20270701T180000Z"],
  ["a floating time", "DTSTART:20270701T200000"],
  ["an IANA zone", "DTSTART;TZID=America/New_York:20270701T140000"],
  ["a Windows zone", "DTSTART;TZID=GMT Standard Time:20270701T190000"],
  ["a zone path", "DTSTART;TZID=/mozilla.org/1/Europe/London:20270701T190000"],
  ["a folded time after a space", "DTSTART: \r\n 20270701T200000"],
];

for (const [name, line] of START_CASES) {
  test(`reads ${name}`, () => {
    expect(listStarts(readConcertRows(line))).toEqual(["2027-07-01 20:00"]);
  });
}

const TIMED_START = "DTSTART:20270327T200000";
const ALL_DAY_START = "DTSTART;VALUE=DATE:20270327";
const END_CASES = [
  [[TIMED_START], "2027-03-27 20:00"],
  [[TIMED_START, "DURATION:PT1H30M"], "2027-03-27 21:30"],
  [[TIMED_START, "DTEND:20270328T050000"], "2027-03-28 05:00"],
  [[ALL_DAY_START], "2027-03-28 00:00"],
  [[ALL_DAY_START, "DTEND;VALUE=DATE:20270327"], "2027-03-28 00:00"],
  [[ALL_DAY_START, "DTEND;VALUE=DATE:20270330"], "2027-03-30 00:00"],
  [[ALL_DAY_START, "DURATION:P1W"], "2027-04-03 00:00"],
  [[ALL_DAY_START, "DURATION:PT48H"], "2027-03-29 00:00"],
];

for (const [lines, expectedEnd] of END_CASES) {
  test(`${lines.join(" ")} ends at ${expectedEnd}`, () => {
    const [{ fields }] = readConcertRows(...lines);
    expect(formatInstant(fields.endAt)).toBe(expectedEnd);
  });
}

test("a date without VALUE=DATE is all-day from the town's midnight", () => {
  const [{ fields }] = readConcertRows("DTSTART:20270714");
  expect(fields).toMatchObject({
    allDay: true,
    startAt: Date.parse("2027-07-13T22:00Z"),
  });
});

test("a floating time uses the zone that the calendar declares", () => {
  const calendar = buildCalendar(
    [buildConcert(TIMED_START)],
    ["X-WR-TIMEZONE:Europe/London"],
  );
  expect(listStarts(readCalendarRows(calendar))).toEqual(["2027-03-27 21:00"]);
});

test("a floating time uses the calendar's only VTIMEZONE", () => {
  const zoneLines = ["BEGIN:VTIMEZONE", "TZID:Europe/London", "END:VTIMEZONE"];
  const calendar = buildCalendar([buildConcert(TIMED_START)], zoneLines);
  expect(listStarts(readCalendarRows(calendar))).toEqual(["2027-03-27 21:00"]);
});

test("an unknown zone is town time, with a warning", () => {
  const rows = readConcertRows("DTSTART;TZID=Custom:20270701T200000");
  expect(listStarts(rows)).toEqual(["2027-07-01 20:00"]);
  expect(rows[0].warnings).toEqual([
    { reason: "unknownTimeZone", value: "Custom" },
  ]);
});

const PERIOD_CASES = [
  [["DTSTART:20271231T233000"], "2027-12-31 23:30"],
  [["DTSTART:20280101T000000"], "outsidePeriod"],
  [["DTSTART;VALUE=DATE:20261231"], "outsidePeriod"],
  [["DTSTART:20261231T220000", "DURATION:PT4H"], "2026-12-31 22:00"],
];

for (const [lines, expected] of PERIOD_CASES) {
  test(`over 2027, ${lines.join(" ")} gives ${expected}`, () => {
    expect(listStarts(readConcertRows(...lines))).toEqual([expected]);
  });
}

for (const timeZone of ["Pacific/Auckland", "America/Los_Angeles"]) {
  test(`dates are the same when the process runs in ${timeZone}`, (context) => {
    const originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    context.after(() => {
      process.env.TZ = originalZone;
    });
    process.env.TZ = timeZone;

    // 02:30 does not exist in Los Angeles on 14 March.
    const rows = readConcertRows(
      "DTSTART:20270314T023000",
      "RRULE:FREQ=WEEKLY;UNTIL=20270321",
    );
    expect(listStarts(rows)).toEqual(["2027-03-14 02:30", "2027-03-21 02:30"]);
  });
}
