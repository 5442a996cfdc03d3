// A step is {time, tempC, windMs, precipMm, symbol}. Steps are hourly at first,
// then six-hourly; `precipMm` and `symbol` cover the time up to the next step.
import {
  getTownDay,
  HOUR_MS,
  listDays,
  MINUTE_MS,
  shiftDay,
  toInstant,
} from "./townTime.js";

const MIN_CACHE_DURATION_MS = 30 * MINUTE_MS;
const HOURLY_SPAN_MS = 48 * HOUR_MS;
const LONGEST_STEP_MS = 6 * HOUR_MS;
const FORECAST_DAY_COUNT = 7;

// "lights?" also accepts the format's two misspelt codes, such as "lightssnowshowersandthunder".
const SYMBOL_PATTERN =
  /^(lights?|heavy)?(clearsky|fair|partlycloudy|cloudy|fog|rain|sleet|snow)(showers)?(andthunder)?(?:_(day|night|polartwilight))?$/;

export function getForecastExpiry(providerExpiry, now) {
  return Math.max(providerExpiry || 0, now + MIN_CACHE_DURATION_MS);
}

/** Splits a Locationforecast symbol code into its parts. Returns null for an unknown code. */
export function parseWeatherSymbol(symbol) {
  const match = SYMBOL_PATTERN.exec(symbol);
  if (!match) return null;
  const [, intensity = "moderate", kind, showers, thunder, variant] = match;
  return {
    kind,
    intensity: intensity === "lights" ? "light" : intensity,
    isShower: Boolean(showers),
    hasThunder: Boolean(thunder),
    isNight: variant === "night",
  };
}

/** Returns the steps from the one in force at `now`; none once the forecast has run out. */
function listRemainingSteps(steps, now) {
  return steps.filter(
    (step, index) =>
      (steps[index + 1]?.time ?? step.time + LONGEST_STEP_MS) > now,
  );
}

export function listHourlySteps(steps, now) {
  const remainingSteps = listRemainingSteps(steps, now);
  return remainingSteps.filter(
    (step) => step.time < remainingSteps[0].time + HOURLY_SPAN_MS,
  );
}

function summarizeDay(day, steps) {
  const midday = toInstant(day, "14:00");
  const middayStep = steps.findLast((step) => step.time <= midday) ?? steps[0];
  const [wettestStep] = [...steps].sort((a, b) => b.precipMm - a.precipMm);
  const precipMm = steps.reduce((total, step) => total + step.precipMm, 0);
  const { symbol } = precipMm >= 1 ? wettestStep : middayStep;
  return {
    day,
    minTempC: Math.min(...steps.map((step) => step.tempC)),
    maxTempC: Math.max(...steps.map((step) => step.tempC)),
    precipMm,
    symbol: symbol.replace("_night", "_day"),
  };
}

/** Summarises up to seven town days from tomorrow. A day without any step is left out. */
export function summarizeDays(steps, now) {
  const datedSteps = steps.map((step) => ({
    ...step,
    day: getTownDay(step.time),
  }));
  return listDays(shiftDay(getTownDay(now), 1), FORECAST_DAY_COUNT).flatMap(
    (day) => {
      const daySteps = datedSteps.filter((step) => step.day === day);
      return daySteps.length > 0 ? [summarizeDay(day, daySteps)] : [];
    },
  );
}
