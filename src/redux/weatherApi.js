import { getForecastExpiry } from "../../domain/weather.js";
import { requestFunction } from "../firebase/functions.js";
import { weatherRecord } from "../storage/weatherRecord.js";
import { api } from "./api.js";
import { defineStoredQuery } from "./storedQuery.js";

async function synchronizeForecast(connection) {
  const now = Date.now();
  const { receivedAt, expiresAt } = weatherRecord.read();
  // A `receivedAt` in the future means that the device's clock was wrong then.
  if (receivedAt <= now && now < expiresAt) return;

  const forecast = await requestFunction(connection, "getWeather");
  weatherRecord.write({
    hours: forecast.hours.map((step) => ({
      ...step,
      time: Date.parse(step.time),
    })),
    fetchedAt: Date.parse(forecast.fetchedAt),
    expiresAt: getForecastExpiry(Date.parse(forecast.expiresAt), now),
    receivedAt: now,
  });
}

export const { useGetForecastQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getForecast: build.query(
      defineStoredQuery({
        getRecord: () => weatherRecord,
        select: (forecast) =>
          forecast.hours.length > 0 ? forecast : undefined,
        synchronize: synchronizeForecast,
      }),
    ),
  }),
});
