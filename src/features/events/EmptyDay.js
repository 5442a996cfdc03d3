import mdiCalendarBlankOutline from "@iconify-icons/mdi/calendar-blank-outline.js";
import { Button } from "../../../components/Button.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { getDayInterval } from "../../../domain/content/events.js";
import { getTownDay } from "../../../domain/townTime.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useGetNextEventQuery } from "../../redux/eventsApi.js";

export function EmptyDay({ day, filter, onSelectDay }) {
  const { t, formatInstant } = useLocale();
  const { currentData: nextEvents } = useGetNextEventQuery({
    ...filter,
    from: getDayInterval(day).to,
  });
  const nextEvent = nextEvents?.[0];
  const isFiltered = filter.category || filter.associationsOnly;

  return (
    <EmptyCard
      icon={mdiCalendarBlankOutline}
      title={t(
        isFiltered ? "events.emptyDay.filteredTitle" : "events.emptyDay.title",
      )}
      message={
        nextEvent
          ? t("events.emptyDay.next", { title: nextEvent.title })
          : t(nextEvents ? "events.empty.message" : "events.emptyDay.chooseDay")
      }
    >
      {nextEvent && (
        <Button
          variant="tonal"
          label={t("events.emptyDay.goTo", {
            day: formatInstant(nextEvent.startAt, "weekdayDate"),
          })}
          onPress={() => onSelectDay(getTownDay(nextEvent.startAt))}
        />
      )}
    </EmptyCard>
  );
}
