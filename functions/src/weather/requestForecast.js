import axios from "axios";
import { town } from "../../../domain/town.js";
import { getForecastExpiry } from "../../../domain/weather.js";
import { parseForecast } from "./parseForecast.js";

const REQUEST_TIMEOUT_MS = 6000;
const MAX_BODY_BYTES = 2_000_000;

/** Requests the forecast at WEATHER_URL. `previous`, if any, makes the request conditional. */
export async function requestForecast(previous) {
  const url = new URL(process.env.WEATHER_URL);
  // Providers refuse more than four decimals, and a User-Agent without a contact.
  url.searchParams.set("lat", town.centre.lat.toFixed(4));
  url.searchParams.set("lon", town.centre.lon.toFixed(4));

  const response = await axios.get(url.href, {
    headers: {
      "User-Agent": `Beffroi (${town.townHall.email})`,
      "If-Modified-Since": previous?.lastModified,
    },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    maxContentLength: MAX_BODY_BYTES,
    validateStatus: (status) => status < 300 || status === 304,
  });

  const now = Date.now();
  const isUnchanged = response.status === 304;
  return {
    hours: isUnchanged ? previous.hours : parseForecast(response.data),
    lastModified: isUnchanged
      ? previous.lastModified
      : (response.headers["last-modified"] ?? null),
    fetchedAt: now,
    expiresAt: getForecastExpiry(Date.parse(response.headers.expires), now),
  };
}
