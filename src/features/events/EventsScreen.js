import { useState } from "react";
import { ChipFilter } from "../../../components/Chips.js";
import { Page } from "../../../components/Page.js";
import { QueryList } from "../../../components/QueryList.js";
import { ToggleRow } from "../../../components/ToggleRow.js";
import { useRefresh } from "../../../components/useRefresh.js";
import {
  compareEvents,
  getDayInterval,
  matchesEventFilter,
  overlapsInterval,
} from "../../../domain/content/events.js";
import { town } from "../../../domain/town.js";
import {
  getTownDay,
  getWeekStart,
  toInstant,
} from "../../../domain/townTime.js";
import { useNow } from "../../hooks/useNow.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useGetEventsInIntervalQuery } from "../../redux/eventsApi.js";
import { DayStrip } from "./DayStrip.js";
import { EmptyDay } from "./EmptyDay.js";
import { EventTeaser } from "./EventTeaser.js";

export function EventsScreen() {
  const { t, listTownOptions } = useLocale();
  const today = getTownDay(useNow());
  const [chosenDay, setChosenDay] = useState(null);
  const [filter, setFilter] = useState({
    category: null,
    associationsOnly: false,
  });
  const selectedDay = chosenDay ?? today;
  const query = useGetEventsInIntervalQuery(
    getDayInterval(getWeekStart(selectedDay), 7),
  );
  const { refreshButton, refreshControl } = useRefresh(query.refetch);

  const weekEvents = (query.currentData ?? [])
    .filter((event) => matchesEventFilter(event, filter))
    .sort(compareEvents);

  function listDayEvents(day) {
    const interval = getDayInterval(day);
    return weekEvents.filter((event) => overlapsInterval(event, interval));
  }

  return (
    <Page title={t("tabs.events")} actions={refreshButton}>
      <QueryList
        query={query}
        items={listDayEvents(selectedDay)}
        renderItem={(event) => (
          <EventTeaser event={event} listedFrom={toInstant(selectedDay)} />
        )}
        refreshControl={refreshControl}
        emptyState={
          <EmptyDay
            day={selectedDay}
            filter={filter}
            onSelectDay={setChosenDay}
          />
        }
        header={
          <>
            <DayStrip
              selectedDay={selectedDay}
              today={today}
              countEvents={(day) => listDayEvents(day).length}
              onSelect={setChosenDay}
            />
            <ChipFilter
              label={t("common.category")}
              allLabel={t("common.all")}
              options={listTownOptions(town.eventCategories)}
              value={filter.category}
              onChange={(category) => setFilter({ ...filter, category })}
            />
            <ToggleRow
              label={t("events.associationsOnly")}
              value={filter.associationsOnly}
              onChange={(associationsOnly) =>
                setFilter({ ...filter, associationsOnly })
              }
            />
          </>
        }
      />
    </Page>
  );
}
