import { compareEvents } from "../../../domain/content/events.js";
import {
  getTownDay,
  listDays,
  parseDay,
  shiftDay,
  toInstant,
} from "../../../domain/townTime.js";
import { getCoordinates, PLACES } from "../places.js";
import { ASSOCIATION_EVENTS } from "./associationEvents.js";
import { MUNICIPAL_EVENTS } from "./municipalEvents.js";

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];

/** Returns the day `inDays` after `now`, or the first `weekday` from that day on. */
function findStartDay({ inDays, weekday }, now) {
  const earliestDay = shiftDay(getTownDay(now), inDays);
  if (!weekday) return earliestDay;
  return listDays(earliestDay, 7).find(
    (day) => WEEKDAYS[parseDay(day).getUTCDay()] === weekday,
  );
}

/** A `schedule` has either `from` and `to` clocks, or a `dayCount` for an all-day event. */
function buildTimeFields(schedule, now) {
  const { from, to, dayCount = 0 } = schedule;
  const day = findStartDay(schedule, now);
  return {
    startAt: toInstant(day, from),
    endAt: toInstant(shiftDay(day, dayCount), to),
    allDay: dayCount > 0,
  };
}

export function buildEvents({ now, buildPictureFields }) {
  return [
    ...MUNICIPAL_EVENTS.map((event) => ({
      organiser: "Ville de Clairvallon",
      isAssociation: false,
      ...event,
    })),
    ...ASSOCIATION_EVENTS.map((event) => ({ isAssociation: true, ...event })),
  ]
    .map(({ schedule, placeKey, scene, ...event }) => ({
      ...event,
      place: PLACES[placeKey].name,
      ...getCoordinates(placeKey),
      ...buildTimeFields(schedule, now),
      ...buildPictureFields(scene),
    }))
    .sort(compareEvents);
}
