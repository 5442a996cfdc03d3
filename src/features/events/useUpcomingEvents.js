import { useEffect } from "react";
import { useGetUpcomingEventsQuery } from "../../redux/eventsApi.js";

/** Queries the next `maxCount` events. One that ends while it is shown is dropped, and its successor fetched. */
export function useUpcomingEvents(maxCount, now) {
  const query = useGetUpcomingEventsQuery(maxCount);
  const { currentData, refetch } = query;
  const events = currentData?.filter((event) => event.endAt >= now);
  const hasEndedEvent = events?.length < currentData?.length;

  useEffect(() => {
    if (hasEndedEvent) refetch();
  }, [hasEndedEvent, refetch]);

  return { ...query, currentData: events };
}
