import mdiChevronLeft from "@iconify-icons/mdi/chevron-left.js";
import mdiChevronRight from "@iconify-icons/mdi/chevron-right.js";
import { View } from "react-native";
import { Button } from "../../../components/Button.js";
import { IconButton } from "../../../components/IconButton.js";
import { Inline, Stack } from "../../../components/Layout.js";
import { Touchable } from "../../../components/Touchable.js";
import { Typography } from "../../../components/Typography.js";
import { capitalizeFirst } from "../../../domain/text.js";
import { getWeekStart, listDays, shiftDay } from "../../../domain/townTime.js";
import { useLocale } from "../../i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../theme/index.js";
import { WeekSwiper } from "./WeekSwiper.js";

function DayButton({ day, isSelected, isToday, eventCount, onPress }) {
  const { t, formatDay } = useLocale();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t("events.dayLabel", {
        day: formatDay(day, "fullDate"),
        count: eventCount,
      })}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <Typography
        variant="small"
        color={isSelected ? "onPrimary" : "muted"}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {formatDay(day, "shortWeekday")}
      </Typography>
      <Typography
        variant="heading"
        color={isSelected ? "onPrimary" : "title"}
        maxFontSizeMultiplier={1.5}
        numberOfLines={1}
      >
        {formatDay(day, "dayOfMonth")}
      </Typography>
      <View
        style={[
          styles.dot,
          eventCount > 0 && (isSelected ? styles.selectedDot : styles.eventDot),
        ]}
      />
    </Touchable>
  );
}

export function DayStrip({ selectedDay, today, countEvents, onSelect }) {
  const { t, formatDay } = useLocale();
  const styles = useStyles();
  const shiftWeek = (weekCount) =>
    onSelect(shiftDay(selectedDay, 7 * weekCount));

  return (
    <Stack gap="xs">
      <Inline wrap gap="none" style={styles.header}>
        <Typography variant="heading">
          {capitalizeFirst(formatDay(selectedDay, "monthYear"))}
        </Typography>
        <Inline gap="none">
          {selectedDay !== today && (
            <Button
              variant="text"
              label={t("common.today")}
              onPress={() => onSelect(today)}
            />
          )}
          <IconButton
            icon={mdiChevronLeft}
            label={t("events.previousWeek")}
            onPress={() => shiftWeek(-1)}
          />
          <IconButton
            icon={mdiChevronRight}
            label={t("events.nextWeek")}
            onPress={() => shiftWeek(1)}
          />
        </Inline>
      </Inline>
      <WeekSwiper onSwipe={shiftWeek} style={styles.week}>
        <Inline role="radiogroup" aria-label={t("events.week")} gap="none">
          {listDays(getWeekStart(selectedDay), 7).map((day) => (
            <DayButton
              key={day}
              day={day}
              isSelected={day === selectedDay}
              isToday={day === today}
              eventCount={countEvents(day)}
              onPress={() => onSelect(day)}
            />
          ))}
        </Inline>
      </WeekSwiper>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { justifyContent: "space-between" },
  // Seven 44 px targets need part of the page's margins on a 320 px screen.
  week: { width: "100%", minWidth: 308, alignSelf: "center" },
  day: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.accentTint },
  selectedDay: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  eventDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
