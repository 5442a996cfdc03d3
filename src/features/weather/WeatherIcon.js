import mdiThermometer from "@iconify-icons/mdi/thermometer.js";
import mdiWeatherCloudy from "@iconify-icons/mdi/weather-cloudy.js";
import mdiWeatherFog from "@iconify-icons/mdi/weather-fog.js";
import mdiWeatherLightningRainy from "@iconify-icons/mdi/weather-lightning-rainy.js";
import mdiWeatherNight from "@iconify-icons/mdi/weather-night.js";
import mdiWeatherNightPartlyCloudy from "@iconify-icons/mdi/weather-night-partly-cloudy.js";
import mdiWeatherPartlyCloudy from "@iconify-icons/mdi/weather-partly-cloudy.js";
import mdiWeatherPouring from "@iconify-icons/mdi/weather-pouring.js";
import mdiWeatherRainy from "@iconify-icons/mdi/weather-rainy.js";
import mdiWeatherSnowy from "@iconify-icons/mdi/weather-snowy.js";
import mdiWeatherSnowyHeavy from "@iconify-icons/mdi/weather-snowy-heavy.js";
import mdiWeatherSnowyRainy from "@iconify-icons/mdi/weather-snowy-rainy.js";
import mdiWeatherSunny from "@iconify-icons/mdi/weather-sunny.js";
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
  const [icon, colors] = selectIcon(parseWeatherSymbol(symbol) ?? {});
  return <Icon icon={icon} size={size} color={colors[surface]} />;
}
