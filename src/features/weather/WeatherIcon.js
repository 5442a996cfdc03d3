import {
  mdiThermometer,
  mdiWeatherCloudy,
  mdiWeatherFog,
  mdiWeatherLightningRainy,
  mdiWeatherNight,
  mdiWeatherNightPartlyCloudy,
  mdiWeatherPartlyCloudy,
  mdiWeatherPouring,
  mdiWeatherRainy,
  mdiWeatherSnowy,
  mdiWeatherSnowyHeavy,
  mdiWeatherSnowyRainy,
  mdiWeatherSunny,
} from "@mdi/js";
import { Icon } from "../../../components/Icon.js";
import { parseWeatherSymbol } from "../../../domain/weather.js";

const SUN_COLORS = { card: "sun", hero: "heroSun" };
const RAIN_COLORS = { card: "info", hero: "heroRain" };
const CLOUD_COLORS = { card: "muted", hero: "onHeroMuted" };

function selectIcon({ kind, intensity, hasThunder, isNight }) {
  const isHeavy = intensity === "heavy";
  if (hasThunder) return [mdiWeatherLightningRainy, SUN_COLORS];
  switch (kind) {
    case "clearsky":
      return isNight
        ? [mdiWeatherNight, CLOUD_COLORS]
        : [mdiWeatherSunny, SUN_COLORS];
    case "fair":
    case "partlycloudy":
      return isNight
        ? [mdiWeatherNightPartlyCloudy, CLOUD_COLORS]
        : [mdiWeatherPartlyCloudy, SUN_COLORS];
    case "cloudy":
      return [mdiWeatherCloudy, CLOUD_COLORS];
    case "fog":
      return [mdiWeatherFog, CLOUD_COLORS];
    case "rain":
      return [isHeavy ? mdiWeatherPouring : mdiWeatherRainy, RAIN_COLORS];
    case "sleet":
      return [mdiWeatherSnowyRainy, RAIN_COLORS];
    case "snow":
      return [isHeavy ? mdiWeatherSnowyHeavy : mdiWeatherSnowy, RAIN_COLORS];
    default:
      return [mdiThermometer, CLOUD_COLORS];
  }
}

/** `surface` is "card" or "hero". */
export function WeatherIcon({ symbol, size = 28, surface = "card" }) {
  const [path, colors] = selectIcon(parseWeatherSymbol(symbol) ?? {});
  return <Icon path={path} size={size} color={colors[surface]} />;
}
