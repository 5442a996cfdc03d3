import { describe, test } from "node:test";
import { expect } from "expect";
import {
  countDaysBetween,
  getTownClock,
  getTownDay,
  getTownYear,
  getWeekStart,
  HOUR_MS,
  isValidDay,
  listDays,
  shiftDay,
  shiftMonth,
  toInstant,
} from "../../domain/townTime.js";
import {
  checkProperty,
  dayArbitrary,
  formatWithOracle,
  instantArbitrary,
} from "./properties.js";
import { describeInTimeZones } from "./timeZones.js";

describeInTimeZones("town time", () => {
  test("the day and the clock agree with the oracle", () => {
    checkProperty(instantArbitrary, (instant) => {
      expect(`${getTownDay(instant)} ${getTownClock(instant)}`).toBe(
        formatWithOracle(instant, "yyyy-MM-dd HH:mm"),
      );
    });
  });

  test("toInstant inverts the day and the clock", () => {
    checkProperty(instantArbitrary, (instant) => {
      const expected = formatWithOracle(instant, "yyyy-MM-dd HH:mm");
      const result = toInstant(...expected.split(" "));
      expect(formatWithOracle(result, "yyyy-MM-dd HH:mm")).toBe(expected);
    });
  });

  test("00:30 on 1 January belongs to the new year", () => {
    expect(getTownYear(Date.parse("2027-12-31T23:30Z"))).toBe(2028);
    expect(getTownYear(Date.parse("2027-12-31T22:59:59.999Z"))).toBe(2027);
  });

  test("a month shift stops at the end of a shorter month", () => {
    expect(shiftMonth("2027-01-31", 1)).toBe("2027-02-28");
    expect(shiftMonth("2028-03-31", -1)).toBe("2028-02-29");
  });

  test("a week starts on the latest Monday", () => {
    checkProperty(dayArbitrary, (day) => {
      const weekStart = getWeekStart(day);
      expect(new Date(weekStart).getUTCDay()).toBe(1);
      expect(listDays(weekStart, 7)).toContain(day);
    });
  });
});

describe("clock changes", () => {
  for (const [day, hourCount] of [
    ["2027-03-28", 23],
    ["2027-10-31", 25],
  ]) {
    test(`${day} lasts ${hourCount} hours`, () => {
      expect(toInstant(shiftDay(day, 1)) - toInstant(day)).toBe(
        hourCount * HOUR_MS,
      );
    });
  }

  test("a skipped time moves forward by the gap", () => {
    expect(toInstant("2027-03-28", "02:30")).toBe(
      Date.parse("2027-03-28T03:30+02:00"),
    );
  });

  test("a repeated time is its first occurrence", () => {
    expect(toInstant("2027-10-31", "02:30")).toBe(
      Date.parse("2027-10-31T02:30+02:00"),
    );
  });

  test("a day count stays an integer", () => {
    expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
  });
});

describe("isValidDay", () => {
  test("accepts 29 February of a leap year", () => {
    expect(isValidDay("2028-02-29")).toBe(true);
  });

  test("refuses impossible and malformed days", () => {
    const days = [
      "2027-02-29",
      "2027-04-31",
      "2027-13-01",
      "2027-1-1",
      "01/02/2027",
      "",
      null,
    ];
    expect(days.filter(isValidDay)).toEqual([]);
  });
});
