import { test } from "node:test";
import { expect } from "expect";
import { buildCalendar } from "../support/buildCalendar.js";
import {
  buildConcert,
  captureRefusal,
  formatInstant,
  listStarts,
  readCalendarRows,
  readConcertRows,
  readEventRows,
} from "./fixtures.js";

const START = "DTSTART;TZID=Europe/Paris:20270320T200000";
const WEEKLY = "RRULE:FREQ=WEEKLY;COUNT=3";
const SECOND_DATE_ID = "RECURRENCE-ID:20270327T190000Z";
const [FIRST, SECOND, THIRD] = [
  "2027-03-20 20:00",
  "2027-03-27 20:00",
  "2027-04-03 20:00",
];

const REPEAT_CASES = [
  [
    "a repeat keeps its time across a clock change",
    [WEEKLY],
    [FIRST, SECOND, THIRD],
  ],
  [
    "UNTIL as a date is inclusive",
    ["RRULE:FREQ=WEEKLY;UNTIL=20270327"],
    [FIRST, SECOND],
  ],
  [
    "UNTIL in UTC is inclusive",
    ["RRULE:FREQ=WEEKLY;UNTIL=20270327T190000Z"],
    [FIRST, SECOND],
  ],
  [
    "EXDATE in UTC removes a date",
    [WEEKLY, "EXDATE:20270403T180000Z"],
    [FIRST, SECOND],
  ],
  [
    "EXDATE as dates removes those days",
    [WEEKLY, "EXDATE;VALUE=DATE:20270320,20270403"],
    [SECOND],
  ],
  ["RDATE adds a date", ["RDATE:20270403T200000"], [FIRST, THIRD]],
  [
    "RDATE as a date keeps the start time",
    ["RDATE;VALUE=DATE:20270403"],
    [FIRST, THIRD],
  ],
  [
    "RDATE on a repeat adds nothing",
    [WEEKLY, "RDATE:20270403T200000"],
    [FIRST, SECOND, THIRD],
  ],
  ["an empty RRULE is no repeat", ["RRULE:"], [FIRST]],
  ["a rule without FREQ skips its event", ["RRULE:COUNT=3"], ["invalidRepeat"]],
];

for (const [name, lines, expectedStarts] of REPEAT_CASES) {
  test(name, () => {
    expect(listStarts(readConcertRows(START, ...lines))).toEqual(
      expectedStarts,
    );
  });
}

test("an RDATE period has its own end", () => {
  const rows = readConcertRows(
    START,
    "RDATE;VALUE=PERIOD:20270403T200000/PT3H",
  );
  expect(formatInstant(rows[1].fields.endAt)).toBe("2027-04-03 23:00");
});

test("a monthly repeat on the 31st omits shorter months", () => {
  const rows = readConcertRows(
    "DTSTART:20270131T100000",
    "RRULE:FREQ=MONTHLY;COUNT=2",
  );
  expect(listStarts(rows)).toEqual(["2027-01-31 10:00", "2027-03-31 10:00"]);
});

test("a daily repeat that began decades ago gives the days of the period", () => {
  expect(
    readConcertRows("DTSTART:19700101T100000", "RRULE:FREQ=DAILY"),
  ).toHaveLength(365);
});

test("an override replaces its occurrence", () => {
  const rows = readEventRows(
    buildConcert(START, WEEKLY),
    buildConcert(SECOND_DATE_ID, "DTSTART:20270326T180000"),
  );
  expect(listStarts(rows)).toEqual([FIRST, THIRD, "2027-03-26 18:00"]);
});

test("a cancelled override removes its occurrence and is reported", () => {
  const rows = readEventRows(
    buildConcert(START, WEEKLY),
    buildConcert(SECOND_DATE_ID, "STATUS:CANCELLED"),
  );
  expect(listStarts(rows)).toEqual([FIRST, THIRD, "cancelled"]);
});

const FOLLOWING_DATES_ID = "RECURRENCE-ID;RANGE=THISANDFUTURE:20270327T190000Z";

// The series' start, the override's two lines, and the start that 3 April gets.
const RANGE_CASES = [
  [START, FOLLOWING_DATES_ID, "DTSTART:20270328T180000", "2027-04-04 18:00"],
  [START, FOLLOWING_DATES_ID, "DTSTART:20270326T170000Z", "2027-04-02 18:00"],
  [
    "DTSTART:20270320T190000Z",
    FOLLOWING_DATES_ID,
    "DTSTART;TZID=Europe/Paris:20270327T180000",
    "2027-04-03 18:00",
  ],
  [
    "DTSTART:20270320T190000Z",
    FOLLOWING_DATES_ID,
    "DTSTART;VALUE=DATE:20270327",
    "2027-04-03 00:00",
  ],
  [
    "DTSTART;VALUE=DATE:20270320",
    "RECURRENCE-ID;RANGE=THISANDFUTURE:20270327T000000Z",
    "DTSTART;VALUE=DATE:20270328",
    "2027-04-04 00:00",
  ],
  [
    START,
    "RECURRENCE-ID;RANGE=THISANDFUTURE;VALUE=DATE:20270327",
    "DTSTART:20270327T180000",
    "2027-04-03 18:00",
  ],
];

for (const [seriesStart, recurrenceId, start, expectedStart] of RANGE_CASES) {
  test(`in a series from ${seriesStart}, ${recurrenceId} with ${start} moves the next date`, () => {
    const rows = readEventRows(
      buildConcert(seriesStart, WEEKLY),
      buildConcert(recurrenceId, start),
    );
    expect(listStarts(rows).slice(2)).toEqual([expectedStart]);
  });
}

test("RANGE=THISANDFUTURE moves a date into the period from outside it", () => {
  const calendar = buildCalendar([
    buildConcert(START, WEEKLY),
    buildConcert(FOLLOWING_DATES_ID, "DTSTART:20270323T200000"),
  ]);
  expect(
    listStarts(readCalendarRows(calendar, { lastDay: "2027-03-30" })),
  ).toContain("2027-03-30 20:00");
});

test("a superseded RANGE=THISANDFUTURE leaves the following dates", () => {
  const rows = readEventRows(
    buildConcert(START, WEEKLY),
    buildConcert(FOLLOWING_DATES_ID, "SEQUENCE:1", "DTSTART:20270327T180000"),
    buildConcert(SECOND_DATE_ID, "SEQUENCE:2", "DTSTART:20270327T170000"),
  );
  expect(listStarts(rows)).toContain(THIRD);
});

test("an override outside the period is reported, and its series is imported", () => {
  const rows = readEventRows(
    buildConcert(START, WEEKLY),
    buildConcert(SECOND_DATE_ID, "DTSTART:20261212T180000"),
  );
  expect(listStarts(rows)).toEqual([FIRST, THIRD, "outsidePeriod"]);
});

test("RANGE=THISANDFUTURE keeps the import key of each moved date", () => {
  const listKeys = (rows) => rows.map(({ importKey }) => importKey);
  const rows = readEventRows(
    buildConcert(START, WEEKLY),
    buildConcert(FOLLOWING_DATES_ID, "DTSTART:20270326T180000"),
  );
  expect(listKeys(rows)).toEqual(listKeys(readConcertRows(START, WEEKLY)));
});

test("RANGE=THISANDFUTURE cancels the following dates", () => {
  const rows = readEventRows(
    buildConcert(START, WEEKLY),
    buildConcert(FOLLOWING_DATES_ID, "STATUS:CANCELLED"),
  );
  expect(listStarts(rows)).toEqual([FIRST, "cancelled"]);
});

test("a later RANGE=THISANDFUTURE ends an earlier one", () => {
  const rows = readEventRows(
    buildConcert(START, "RRULE:FREQ=WEEKLY;COUNT=4"),
    buildConcert(FOLLOWING_DATES_ID, "DTSTART:20270327T180000"),
    buildConcert(
      "RECURRENCE-ID;RANGE=THISANDFUTURE:20270403T200000",
      "DTSTART:20270403T100000",
    ),
  );
  expect(listStarts(rows)).toEqual([
    FIRST,
    "2027-03-27 18:00",
    "2027-04-03 10:00",
    "2027-04-10 10:00",
  ]);
});

test("an override without a parent is imported", () => {
  const rows = readConcertRows(SECOND_DATE_ID, "DTSTART:20270326T180000");
  expect(listStarts(rows)).toEqual(["2027-03-26 18:00"]);
});

for (const recurrenceId of [
  "RECURRENCE-ID;TZID=Romance Standard Time:20270327T000000",
  "RECURRENCE-ID:20270326T230000Z",
]) {
  test(`${recurrenceId} moves an all-day occurrence`, () => {
    const rows = readEventRows(
      buildConcert("DTSTART;VALUE=DATE:20270320", "RRULE:FREQ=WEEKLY;COUNT=2"),
      buildConcert(recurrenceId, "DTSTART;VALUE=DATE:20270329"),
    );
    expect(listStarts(rows)).toEqual(["2027-03-20 00:00", "2027-03-29 00:00"]);
  });
}

test("5,000 occurrences are accepted", () => {
  const rows = readConcertRows(START, "RRULE:FREQ=MINUTELY;COUNT=5000");
  expect(rows).toHaveLength(5000);
});

const EXCESSIVE_REPEATS = [
  [START, "RRULE:FREQ=MINUTELY;COUNT=5001"],
  ["DTSTART:19700101T000000", "RRULE:FREQ=HOURLY"],
  ["DTSTART:19700101T000000", "RRULE:FREQ=SECONDLY"],
  ["DTSTART:19700101T000000", "RRULE:FREQ=SECONDLY;BYDAY=MO;COUNT=999999999"],
];

for (const lines of EXCESSIVE_REPEATS) {
  test(`refuses ${lines.join(" ")}`, () => {
    expect(captureRefusal(() => readConcertRows(...lines))).toEqual({
      reason: "tooManyOccurrences",
      max: 5000,
    });
  });
}
