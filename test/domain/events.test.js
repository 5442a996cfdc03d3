import { describe, test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import {
  getDayInterval,
  getEventDays,
  listUpcomingEvents,
  matchesEventFilter,
  overlapsInterval,
  REPEAT_FREQUENCIES,
  repeatEvent,
} from "../../domain/content/events.js";
import { listDays, shiftDay, toInstant } from "../../domain/townTime.js";
import { checkProperty, dayArbitrary, formatWithOracle } from "./properties.js";

function buildEvent(start, end) {
  return { startAt: Date.parse(start), endAt: Date.parse(end) };
}

function listRepeatDays(day, frequency, untilDay) {
  const event = {
    startAt: toInstant(day, "10:00"),
    endAt: toInstant(day, "12:00"),
  };
  return repeatEvent(event, { frequency, untilDay }).map(({ startAt }) =>
    formatWithOracle(startAt, "MM-dd"),
  );
}

describe("the days of an event", () => {
  for (const [name, [start, end, expectedDays]] of Object.entries({
    "all day on 28 March": [
      "2027-03-28T00:00+01:00",
      "2027-03-29T00:00+02:00",
      ["2027-03-28"],
    ],
    "all day on 31 October": [
      "2027-10-31T00:00+02:00",
      "2027-11-01T00:00+01:00",
      ["2027-10-31"],
    ],
    "all day from 17 to 20 September": [
      "2027-09-17T00:00+02:00",
      "2027-09-21T00:00+02:00",
      ["2027-09-17", "2027-09-18", "2027-09-19", "2027-09-20"],
    ],
    "from 21:00 to midnight": [
      "2027-06-21T21:00+02:00",
      "2027-06-22T00:00+02:00",
      ["2027-06-21"],
    ],
    "from 21:00 to 00:30": [
      "2027-06-21T21:00+02:00",
      "2027-06-22T00:30+02:00",
      ["2027-06-21", "2027-06-22"],
    ],
    "at midnight, with no duration": [
      "2027-06-22T00:00+02:00",
      "2027-06-22T00:00+02:00",
      ["2027-06-22"],
    ],
  })) {
    test(name, () => {
      const event = buildEvent(start, end);
      const listedDays = listDays(shiftDay(expectedDays[0], -2), 9).filter(
        (day) => overlapsInterval(event, getDayInterval(day)),
      );
      expect(listedDays).toEqual(expectedDays);
      expect(getEventDays(event)).toEqual({
        firstDay: expectedDays[0],
        lastDay: expectedDays.at(-1),
      });
    });
  }
});

describe("event lists", () => {
  test("an event under way is upcoming, and a finished one is not", () => {
    const events = [
      { id: "later", startAt: 30, endAt: 40 },
      { id: "finished", startAt: 1, endAt: 9 },
      { id: "starting", startAt: 10, endAt: 11 },
      { id: "ongoing", startAt: 5, endAt: 50 },
    ];
    expect(listUpcomingEvents(events, 10).map(({ id }) => id)).toEqual([
      "ongoing",
      "starting",
      "later",
    ]);
  });

  test("both filters must match", () => {
    const events = [
      { category: "sport", isAssociation: true },
      { category: "sport", isAssociation: false },
      { category: "culture", isAssociation: true },
    ];
    const filter = { category: "sport", associationsOnly: true };
    expect(events.filter((event) => matchesEventFilter(event, filter))).toEqual(
      [events[0]],
    );
  });
});

describe("repeats", () => {
  test("keep their hours across clock changes", () => {
    checkProperty(
      dayArbitrary,
      fc.constantFrom(...REPEAT_FREQUENCIES),
      (middleDay, frequency) => {
        const day = shiftDay(middleDay, -10);
        const event = {
          startAt: toInstant(day, "21:00"),
          endAt: toInstant(shiftDay(day, 1), "04:00"),
        };
        const hours = repeatEvent(event, {
          frequency,
          untilDay: shiftDay(day, 35),
        }).map(
          ({ startAt, endAt }) =>
            `${formatWithOracle(startAt, "HH:mm")}-${formatWithOracle(endAt, "HH:mm")}`,
        );
        expect(hours.length).toBeGreaterThan(1);
        expect(new Set(hours)).toEqual(new Set(["21:00-04:00"]));
      },
    );
  });

  test("include the last day", () => {
    expect(listRepeatDays("2027-03-21", "weekly", "2027-04-04")).toEqual([
      "03-21",
      "03-28",
      "04-04",
    ]);
  });

  test("return to the 31st after a shorter month", () => {
    expect(listRepeatDays("2027-01-31", "monthly", "2027-04-29")).toEqual([
      "01-31",
      "02-28",
      "03-31",
    ]);
  });

  test("follow the second Tuesday of each month", () => {
    expect(
      listRepeatDays("2027-01-12", "monthlyByWeekday", "2027-04-30"),
    ).toEqual(["01-12", "02-09", "03-09", "04-13"]);
  });

  test("treat a fifth Friday as the last Friday", () => {
    expect(
      listRepeatDays("2027-01-29", "monthlyByWeekday", "2027-04-30"),
    ).toEqual(["01-29", "02-26", "03-26", "04-30"]);
  });

  test("never end before they start in the skipped hour", () => {
    const event = buildEvent(
      "2027-03-21T02:30+01:00",
      "2027-03-21T03:00+01:00",
    );
    const [, repeat] = repeatEvent(event, {
      frequency: "weekly",
      untilDay: "2027-03-28",
    });
    expect(repeat.endAt).toBeGreaterThanOrEqual(repeat.startAt);
  });
});
