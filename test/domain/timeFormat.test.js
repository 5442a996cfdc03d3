import { describe, test } from "node:test";
import { expect } from "expect";
import { formatDay, formatInstant } from "../../domain/timeFormat.js";
import {
  checkProperty,
  formatWithOracle,
  instantArbitrary,
} from "./properties.js";
import { describeInTimeZones } from "./timeZones.js";

describeInTimeZones("formatting", () => {
  test("14:00 on either side of a clock change shows 14:00", () => {
    for (const time of ["2027-10-26T14:00+02:00", "2027-11-02T14:00+01:00"])
      expect(formatInstant(Date.parse(time), "time", "en")).toBe("14:00");
  });

  test("a town time that New York skips is shown unchanged", () => {
    expect(
      formatInstant(Date.parse("2027-03-14T02:30+01:00"), "time", "fr"),
    ).toBe("02:30");
  });

  test("any instant agrees with the oracle", () => {
    checkProperty(instantArbitrary, (instant) => {
      expect(formatInstant(instant, "numericDateTime", "fr")).toBe(
        formatWithOracle(instant, "dd/MM/yyyy HH:mm"),
      );
    });
  });

  test("a day keeps its date and weekday", () => {
    expect(formatDay("2027-07-14", "fullDate", "fr")).toBe(
      "mercredi 14 juillet 2027",
    );
  });
});

describe("date wording", () => {
  test("French uses an ordinal for the first of the month only", () => {
    expect(formatDay("2027-05-01", "date", "fr")).toBe("1er mai 2027");
    expect(formatDay("2027-05-21", "date", "fr")).toBe("21 mai 2027");
  });

  test("English keeps the French field order and the 24-hour clock", () => {
    expect(
      formatInstant(Date.parse("2027-05-01T18:05+02:00"), "dateTime", "en"),
    ).toBe("1 May 2027, 18:05");
  });
});
