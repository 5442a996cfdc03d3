import { describe, test } from "node:test";
import { expect } from "expect";
import { HOUR_MS, listDays, MINUTE_MS } from "../../domain/townTime.js";
import {
  getForecastExpiry,
  listHourlySteps,
  summarizeDays,
} from "../../domain/weather.js";

const NOW = Date.parse("2027-06-14T23:00+02:00");

/** Builds hourly steps from NOW. `fieldsByIndex` overrides single steps. */
function buildSteps(length, fieldsByIndex = {}) {
  return Array.from({ length }, (_, index) => ({
    time: NOW + index * HOUR_MS,
    tempC: 15,
    windMs: 2,
    precipMm: 0,
    symbol: "cloudy",
    ...fieldsByIndex[index],
  }));
}

describe("the forecast's expiry", () => {
  test("is the provider's", () => {
    expect(getForecastExpiry(NOW + HOUR_MS, NOW)).toBe(NOW + HOUR_MS);
  });

  test("is 30 minutes away when the provider's is sooner or missing", () => {
    for (const expiry of [NOW + MINUTE_MS, NOW - HOUR_MS, NaN, undefined])
      expect(getForecastExpiry(expiry, NOW)).toBe(NOW + 30 * MINUTE_MS);
  });
});

describe("the hourly forecast", () => {
  test("covers 48 hours from the current one", () => {
    const steps = buildSteps(60);
    expect(listHourlySteps(steps, NOW + 2.5 * HOUR_MS)).toEqual(
      steps.slice(2, 50),
    );
  });

  test("is empty once every step is past", () => {
    expect(listHourlySteps(buildSteps(3), NOW + 24 * HOUR_MS)).toEqual([]);
  });
});

describe("the daily forecast", () => {
  test("covers seven days from tomorrow", () => {
    expect(summarizeDays(buildSteps(240), NOW).map(({ day }) => day)).toEqual(
      listDays("2027-06-15", 7),
    );
  });

  test("invents no day after the last step", () => {
    expect(summarizeDays(buildSteps(49), NOW)).toHaveLength(2);
  });

  test("splits days at the town's midnight", () => {
    const steps = buildSteps(49, {
      0: { tempC: -5 },
      1: { tempC: 8, precipMm: 1 },
      24: { tempC: 21, precipMm: 2 },
      25: { tempC: 40 },
    });
    expect(summarizeDays(steps, NOW)[0]).toMatchObject({
      minTempC: 8,
      maxTempC: 21,
      precipMm: 3,
    });
  });

  test("shows the rain of a wet day", () => {
    const steps = buildSteps(25, { 9: { precipMm: 6, symbol: "heavyrain" } });
    expect(summarizeDays(steps, NOW)[0].symbol).toBe("heavyrain");
  });

  test("never represents a day by a night symbol", () => {
    const steps = buildSteps(25, {
      2: { precipMm: 2, symbol: "rainshowers_night" },
    });
    expect(summarizeDays(steps, NOW)[0].symbol).toBe("rainshowers_day");
  });
});
