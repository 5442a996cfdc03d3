import { capitalizeFirst } from "../../../domain/text.js";
import { parseWeatherSymbol } from "../../../domain/weather.js";

const PRECIPITATION_KINDS = ["rain", "sleet", "snow"];
const KMH_PER_MS = 3.6;

/** Returns the words for a symbol code, or "" for an unknown one. */
export function describeSymbol(symbol, t) {
  const parts = parseWeatherSymbol(symbol);
  if (!parts) return "";
  const { kind, intensity, isShower, hasThunder } = parts;
  const condition = PRECIPITATION_KINDS.includes(kind)
    ? t(
        `weather.${isShower ? "showers" : "precipitation"}.${kind}.${intensity}`,
      )
    : t(`weather.sky.${kind}`);
  return capitalizeFirst(
    hasThunder ? t("weather.withThunder", { condition }) : condition,
  );
}

export function formatTemperature(tempC) {
  return `${Math.round(tempC)}°`;
}

export function formatWind(windMs) {
  return `${Math.round(windMs * KMH_PER_MS)}\u00a0km/h`;
}

export function formatPrecipitation(precipMm, language) {
  return `${precipMm.toLocaleString(language, { maximumFractionDigits: 1 })}\u00a0mm`;
}
