import {
  compareEvents,
  listUpcomingEvents,
  matchesEventFilter,
  overlapsInterval,
} from "../../domain/content/events.js";
import {
  fetchEventsStartingFrom,
  fetchOverlappingEvents,
} from "../firebase/publicContent.js";
import { contentRecords, storeContent } from "../storage/contentRecords.js";
import { api } from "./api.js";
import { defineStoredQuery } from "./storedQuery.js";

/**
 * Defines a stored query of events. `listEvents(events, argument)` applies on the
 * device the same filter, order and limit as `fetchEvents(connection, argument)`.
 */
function defineEventsQuery({ getKey, listEvents, fetchEvents }) {
  return defineStoredQuery({
    getRecord: () => contentRecords.events,

    select({ items, syncedKeys }, argument) {
      const events = listEvents(items, argument);
      return events.length > 0 || syncedKeys.includes(getKey(argument))
        ? events
        : undefined;
    },

    async synchronize(connection, argument) {
      const items = await fetchEvents(connection, argument);
      storeContent("events", {
        items,
        syncedKey: getKey(argument),
        isCovered: (event) =>
          listEvents([...items, event], argument).includes(event),
      });
    },
  });
}

async function fetchUpcomingEvents(connection, maxCount) {
  const now = Date.now();
  const ongoingEvents = await fetchOverlappingEvents(connection, {
    from: now,
    to: now,
    maxCount,
  });
  const missingCount = maxCount - ongoingEvents.length;
  if (missingCount === 0) return ongoingEvents;
  return [
    ...ongoingEvents,
    ...(await fetchEventsStartingFrom(connection, {
      from: now,
      maxCount: missingCount,
    })),
  ];
}

export const {
  useGetUpcomingEventsQuery,
  useGetEventsInIntervalQuery,
  useGetNextEventQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingEvents: build.query(
      defineEventsQuery({
        getKey: () => "upcoming",
        listEvents: (events, maxCount) =>
          listUpcomingEvents(events, Date.now()).slice(0, maxCount),
        fetchEvents: fetchUpcomingEvents,
      }),
    ),

    getEventsInInterval: build.query(
      defineEventsQuery({
        getKey: ({ from, to }) => `interval:${from}-${to}`,
        listEvents: (events, interval) =>
          events.filter((event) => overlapsInterval(event, interval)),
        fetchEvents: fetchOverlappingEvents,
      }),
    ),

    /** A list of at most one event: the first that matches the filter and starts from `from`. */
    getNextEvent: build.query(
      defineEventsQuery({
        getKey: (search) => `next:${JSON.stringify(search)}`,
        listEvents: (events, search) =>
          events
            .filter(
              (event) =>
                event.startAt >= search.from &&
                matchesEventFilter(event, search),
            )
            .sort(compareEvents)
            .slice(0, 1),
        fetchEvents: (connection, search) =>
          fetchEventsStartingFrom(connection, { ...search, maxCount: 1 }),
      }),
    ),
  }),
});
