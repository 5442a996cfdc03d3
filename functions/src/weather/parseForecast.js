import { array, number, object, string } from "../../../domain/validation.js";

const stepsSchema = array(
  object({
    time: string().datetime({ allowOffset: true }).required(),
    tempC: number().min(-90).max(60).required(),
    windMs: number().min(0).max(120).required(),
    precipMm: number().min(0).max(1000).required(),
    symbol: string()
      .matches(/^[a-z_]{1,60}$/)
      .required(),
  }),
)
  .min(1)
  .max(500)
  .strict();

/** Converts a Locationforecast 2.0 body to steps. Throws if a figure is missing or implausible. */
export function parseForecast(body) {
  const steps = body.properties.timeseries.flatMap(({ time, data }) => {
    // The final entry has an instant and no period.
    const period = data.next_1_hours ?? data.next_6_hours;
    if (!period) return [];
    return {
      time,
      tempC: data.instant.details.air_temperature,
      windMs: data.instant.details.wind_speed,
      precipMm: period.details.precipitation_amount,
      symbol: period.summary.symbol_code,
    };
  });
  return stepsSchema.validateSync(steps);
}
