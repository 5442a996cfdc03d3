import { getEventDays } from "../../../domain/content/events.js";
import { capitalizeFirst } from "../../../domain/text.js";

/** Describes when `event` takes place. `dayStyle` is a date style of domain/timeFormat.js. */
export function describeEventTime(
  event,
  { t, formatDay, formatInstant },
  dayStyle = "weekdayDate",
) {
  const { firstDay, lastDay } = getEventDays(event);
  const start = formatInstant(event.startAt, "time");
  const end = formatInstant(event.endAt, "time");
  const startDay = formatDay(firstDay, dayStyle);

  if (firstDay !== lastDay) {
    return event.allDay
      ? t("events.time.days", {
          startDay,
          endDay: formatDay(lastDay, dayStyle),
        })
      : t("events.time.daysWithClocks", {
          startDay,
          start,
          endDay: formatInstant(event.endAt, dayStyle),
          end,
        });
  }

  const day = capitalizeFirst(startDay);
  if (event.allDay) return t("events.time.allDay", { day });
  return t(
    event.startAt === event.endAt ? "events.time.start" : "events.time.range",
    { day, start, end },
  );
}
