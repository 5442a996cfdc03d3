import { useSelector } from "react-redux";
import { MINUTE_MS } from "../../../domain/townTime.js";
import { listHourlySteps } from "../../../domain/weather.js";
import { useNow } from "../../hooks/useNow.js";
import { selectIsOffline } from "../../redux/connectivitySlice.js";
import { useGetForecastQuery } from "../../redux/weatherApi.js";

// A poll sends no request until the stored forecast has expired.
const EXPIRY_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** `hourlySteps` starts at the current hour, and is empty when there is no usable forecast. */
export function useForecast() {
  const now = useNow();
  const isOffline = useSelector(selectIsOffline);
  const { data, isFetching, refetch } = useGetForecastQuery(undefined, {
    pollingInterval: EXPIRY_CHECK_INTERVAL_MS,
  });
  const steps = data?.hours ?? [];
  return {
    now,
    steps,
    hourlySteps: listHourlySteps(steps, now),
    fetchedAt: data?.fetchedAt,
    isLoading: isFetching && !isOffline,
    refetch,
  };
}
