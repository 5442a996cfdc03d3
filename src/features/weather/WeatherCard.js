import mdiChevronRight from "@iconify-icons/mdi/chevron-right.js";
import mdiWeatherCloudyAlert from "@iconify-icons/mdi/weather-cloudy-alert.js";
import mdiWeatherCloudyClock from "@iconify-icons/mdi/weather-cloudy-clock.js";
import { StyleSheet } from "react-native";
import { HeroCard } from "../../../components/Card.js";
import { Icon } from "../../../components/Icon.js";
import { Inline, Stack } from "../../../components/Layout.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { WeatherIcon } from "./WeatherIcon.js";
import {
  describeSymbol,
  formatTemperature,
  formatWind,
} from "./weatherText.js";

function MissingForecast({ isLoading }) {
  const { t } = useLocale();
  const key = isLoading ? "weather.loading" : "weather.unavailable";
  return (
    <Inline gap="lg">
      <Icon
        icon={isLoading ? mdiWeatherCloudyClock : mdiWeatherCloudyAlert}
        size={52}
        color="onHeroMuted"
      />
      <Stack fill gap="none">
        <Typography variant="heading" color="onHero">
          {t(`${key}.title`)}
        </Typography>
        <Typography variant="caption" color="onHeroMuted">
          {t(`${key}.message`)}
        </Typography>
      </Stack>
    </Inline>
  );
}

/** The current conditions. `forecast` is the result of useForecast. */
export function WeatherCard({
  forecast: { hourlySteps, fetchedAt, now, isLoading },
  onPress,
}) {
  const { t, formatTimeAgo } = useLocale();
  const [step] = hourlySteps;

  return (
    <HeroCard onPress={onPress} style={styles.card}>
      {step ? (
        <>
          <Inline wrap gap="md">
            <WeatherIcon symbol={step.symbol} size={56} surface="hero" />
            <Typography
              variant="figure"
              color="onHero"
              maxFontSizeMultiplier={1.3}
            >
              {formatTemperature(step.tempC)}
            </Typography>
            <Stack fill gap="none" style={styles.conditions}>
              <Typography variant="heading" color="onHero">
                {describeSymbol(step.symbol, t)}
              </Typography>
              <Typography variant="caption" color="onHeroMuted">
                {t("weather.wind", { speed: formatWind(step.windMs) })}
              </Typography>
            </Stack>
          </Inline>
          <Inline wrap style={styles.footer}>
            <Typography variant="caption" color="onHeroMuted">
              {t("weather.updated", { timeAgo: formatTimeAgo(fetchedAt, now) })}
            </Typography>
            {onPress && (
              <Inline gap="none">
                <Typography variant="label" color="onHero">
                  {t("weather.forecast")}
                </Typography>
                <Icon icon={mdiChevronRight} size={20} color="onHero" />
              </Inline>
            )}
          </Inline>
        </>
      ) : (
        <MissingForecast isLoading={isLoading} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 122, justifyContent: "center" },
  conditions: { minWidth: 120 },
  footer: { justifyContent: "space-between" },
});
