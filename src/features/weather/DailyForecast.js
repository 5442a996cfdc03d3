import { MenuGroup, MenuItem } from "../../../components/Menu.js";
import { Typography } from "../../../components/Typography.js";
import { capitalizeFirst } from "../../../domain/text.js";
import { summarizeDays } from "../../../domain/weather.js";
import { useLocale } from "../../i18n/useLocale.js";
import { WeatherIcon } from "./WeatherIcon.js";
import {
  describeSymbol,
  formatPrecipitation,
  formatTemperature,
} from "./weatherText.js";

export function DailyForecast({ steps, now }) {
  const { t, language, formatDay } = useLocale();

  return (
    <MenuGroup>
      {summarizeDays(steps, now).map(
        ({ day, symbol, precipMm, minTempC, maxTempC }) => (
          <MenuItem
            key={day}
            accessible
            leading={<WeatherIcon symbol={symbol} size={32} />}
            title={capitalizeFirst(formatDay(day, "weekdayDate"))}
            subtitle={[
              describeSymbol(symbol, t),
              precipMm > 0 && formatPrecipitation(precipMm, language),
            ]
              .filter(Boolean)
              .join(" · ")}
            trailing={
              <Typography color="muted">
                {`${formatTemperature(minTempC)} / `}
                <Typography variant="heading">
                  {formatTemperature(maxTempC)}
                </Typography>
              </Typography>
            }
          />
        ),
      )}
    </MenuGroup>
  );
}
