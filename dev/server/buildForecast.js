import { getTownClock, HOUR_MS } from "../../domain/townTime.js";

const HOURLY_STEP_COUNT = 60;
const SIX_HOURLY_STEP_COUNT = 28;
const YEAR_MS = 365.25 * 24 * HOUR_MS;

// Conditions from the driest to the wettest, with their precipitation in mm per hour.
const CONDITIONS = [
  { code: "clearsky", hasVariants: true, rate: 0 },
  { code: "fair", hasVariants: true, rate: 0 },
  { code: "partlycloudy", hasVariants: true, rate: 0 },
  { code: "partlycloudy", hasVariants: true, rate: 0 },
  { code: "cloudy", hasVariants: false, rate: 0 },
  { code: "lightrainshowers", hasVariants: true, rate: 0.2 },
  { code: "rain", hasVariants: false, rate: 0.7 },
];

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

function buildEntry(instant, hourCount) {
  const hour = Number(getTownClock(instant).slice(0, 2));
  const hourIndex = instant / HOUR_MS;
  const humidity =
    (Math.sin(hourIndex / 17) + Math.sin(hourIndex / 7) + 2) / 4.001;
  const { code, hasVariants, rate } =
    CONDITIONS[Math.floor(humidity * CONDITIONS.length)];
  const variant = hour >= 8 && hour < 19 ? "_day" : "_night";
  const seasonalC = 13 - 7 * Math.cos((2 * Math.PI * instant) / YEAR_MS);
  const diurnalC = 4 * Math.cos((2 * Math.PI * (hour - 15)) / 24);

  return {
    time: new Date(instant).toISOString(),
    data: {
      instant: {
        details: {
          air_temperature: roundToTenth(
            seasonalC + diurnalC + 2 * Math.sin(hourIndex / 29),
          ),
          wind_speed: roundToTenth(1.5 + 5 * humidity),
        },
      },
      [`next_${hourCount}_hours`]: {
        summary: { symbol_code: hasVariants ? code + variant : code },
        details: { precipitation_amount: roundToTenth(rate * hourCount) },
      },
    },
  };
}

/** Builds a fictional Locationforecast 2.0 body that starts at the hour of `now`. */
export function buildForecast(now) {
  const start = now - (now % HOUR_MS);
  const hourly = Array.from({ length: HOURLY_STEP_COUNT }, (_, index) =>
    buildEntry(start + index * HOUR_MS, 1),
  );
  const sixHourly = Array.from({ length: SIX_HOURLY_STEP_COUNT }, (_, index) =>
    buildEntry(start + (HOURLY_STEP_COUNT + index * 6) * HOUR_MS, 6),
  );
  return {
    type: "Feature",
    properties: { timeseries: [...hourly, ...sixHourly] },
  };
}
