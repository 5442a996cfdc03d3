import { Button } from "../../../components/Button.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { SectionHeading } from "../../../components/SectionHeading.js";
import { useRefresh } from "../../../components/useRefresh.js";
import { town } from "../../../domain/town.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { useLocale } from "../../i18n/useLocale.js";
import { DailyForecast } from "./DailyForecast.js";
import { HourlyForecast } from "./HourlyForecast.js";
import { useForecast } from "./useForecast.js";
import { WeatherCard } from "./WeatherCard.js";

export function WeatherScreen() {
  const { t } = useLocale();
  const openLink = useOpenLink();
  const forecast = useForecast();
  const { refreshButton, refreshControl } = useRefresh(forecast.refetch);

  return (
    <Page title={t("weather.title")} actions={refreshButton}>
      <ScrollColumn refreshControl={refreshControl}>
        <WeatherCard forecast={forecast} />
        {forecast.hourlySteps.length > 0 && (
          <>
            <SectionHeading title={t("weather.hourly")} />
            <HourlyForecast steps={forecast.hourlySteps} />
            <SectionHeading title={t("weather.daily")} />
            <DailyForecast steps={forecast.steps} now={forecast.now} />
            <Button
              variant="text"
              label={t("weather.credit", { name: town.weatherCredit.name })}
              onPress={() => openLink(town.weatherCredit.url)}
            />
          </>
        )}
      </ScrollColumn>
    </Page>
  );
}
