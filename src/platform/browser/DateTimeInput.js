import { useColorScheme } from "react-native";
import { Stack } from "../../../components/Layout.js";
import { Typography } from "../../../components/Typography.js";
import { isValidDay } from "../../../domain/townTime.js";
import { useLocale } from "../../i18n/useLocale.js";

export function DateTimeInput({ mode, label, value, onChange, onBlur, style }) {
  const { formatDay } = useLocale();
  const colorScheme = useColorScheme();
  return (
    <Stack gap="xs">
      <input
        type={mode}
        aria-label={label}
        // Without a maximum, the year field takes six digits.
        max={mode === "date" ? "2199-12-31" : undefined}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        onBlur={onBlur}
        style={{
          ...style,
          colorScheme,
          boxSizing: "border-box",
          width: "100%",
        }}
      />
      {/* The input orders day and month by the browser's language, so the date is also spelt out. */}
      {isValidDay(value) && (
        <Typography variant="small">
          {formatDay(value, "weekdayDate")}
        </Typography>
      )}
    </Stack>
  );
}
