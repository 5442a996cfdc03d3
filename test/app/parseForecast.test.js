import { describe, test } from "node:test";
import { expect } from "expect";
import { parseForecast } from "../../functions/src/weather/parseForecast.js";

const TIME = "2027-06-15T10:00:00Z";
const INSTANT = { details: { air_temperature: 0, wind_speed: 3.5 } };

function buildPeriod(symbol, precipMm) {
  return {
    summary: { symbol_code: symbol },
    details: { precipitation_amount: precipMm },
  };
}

function buildBody(...entries) {
  return {
    properties: {
      timeseries: entries.map((data) => ({
        time: TIME,
        data: { instant: INSTANT, ...data },
      })),
    },
  };
}

const HOURLY = { next_1_hours: buildPeriod("fog", 0) };
const SIX_HOURLY = { next_6_hours: buildPeriod("rain", 4.2) };

describe("a Locationforecast body", () => {
  test("gives the hourly period when it has both", () => {
    expect(parseForecast(buildBody({ ...HOURLY, ...SIX_HOURLY }))).toEqual([
      { time: TIME, tempC: 0, windMs: 3.5, precipMm: 0, symbol: "fog" },
    ]);
  });

  test("gives the six-hour period otherwise", () => {
    expect(parseForecast(buildBody(SIX_HOURLY))).toMatchObject([
      { precipMm: 4.2, symbol: "rain" },
    ]);
  });

  test("loses its final entry, which has no period", () => {
    expect(parseForecast(buildBody(HOURLY, {}))).toHaveLength(1);
  });

  for (const [name, body] of Object.entries({
    "an HTML page": "<html></html>",
    "no entry": buildBody(),
    "a missing temperature": buildBody({
      ...HOURLY,
      instant: { details: { wind_speed: 1 } },
    }),
    "a temperature in kelvins": buildBody({
      ...HOURLY,
      instant: { details: { air_temperature: 290, wind_speed: 1 } },
    }),
    "a figure as text": buildBody({ next_1_hours: buildPeriod("rain", "4") }),
    "negative precipitation": buildBody({
      next_1_hours: buildPeriod("rain", -1),
    }),
  })) {
    test(`is refused with ${name}`, () => {
      expect(() => parseForecast(body)).toThrow();
    });
  }
});
