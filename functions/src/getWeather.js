import { defineGetEndpoint } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";

export const getWeather = defineGetEndpoint(
  { maxInstances: 3 },
  async (_, response) => {
    const { getCachedForecast } = await import("./weather/forecastCache.js");
    const forecast = await getCachedForecast();
    if (!forecast) throw new Refusal("unavailable", "weatherUnavailable");

    response.set("Cache-Control", "no-store").json({
      hours: forecast.hours,
      fetchedAt: new Date(forecast.fetchedAt).toISOString(),
      expiresAt: new Date(forecast.expiresAt).toISOString(),
    });
  },
);
