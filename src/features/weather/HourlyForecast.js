import { ScrollView, StyleSheet } from "react-native";
import { Card } from "../../../components/Card.js";
import { Stack } from "../../../components/Layout.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { spacing } from "../../theme/index.js";
import { WeatherIcon } from "./WeatherIcon.js";
import {
  describeSymbol,
  formatPrecipitation,
  formatTemperature,
  formatWind,
} from "./weatherText.js";

function HourColumn({ step, isFirst }) {
  const { t, language, formatInstant } = useLocale();
  const clock = formatInstant(step.time, "time");
  const weekday =
    isFirst || clock.startsWith("00")
      ? formatInstant(step.time, "shortWeekday")
      : null;
  const temperature = formatTemperature(step.tempC);
  const wind = formatWind(step.windMs);
  const precipitation =
    step.precipMm > 0 ? formatPrecipitation(step.precipMm, language) : null;
  const label = [
    weekday,
    clock,
    describeSymbol(step.symbol, t),
    temperature,
    wind,
    precipitation,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Stack
      accessible
      role="img"
      aria-label={label}
      gap="xs"
      style={styles.column}
    >
      <Typography variant="small" color="accent">
        {weekday ?? " "}
      </Typography>
      <Typography variant="label">{clock}</Typography>
      <WeatherIcon symbol={step.symbol} />
      <Typography variant="heading">{temperature}</Typography>
      <Typography variant="small">{wind}</Typography>
      <Typography variant="small" color="info">
        {precipitation}
      </Typography>
    </Stack>
  );
}

export function HourlyForecast({ steps }) {
  return (
    <Card isFlush>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.columns}
      >
        {steps.map((step, index) => (
          <HourColumn key={step.time} step={step} isFirst={index === 0} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  column: { minWidth: 65, alignItems: "center", paddingHorizontal: spacing.xs },
});
