import createCalendar from "ical-generator";
import { getEventDays } from "../../../domain/content/events.js";
import { town } from "../../../domain/town.js";
import { shiftDay } from "../../../domain/townTime.js";
import { shareFile } from "./sharing.js";

/** Downloads `event` as an iCalendar file, in which an all-day event's end is exclusive. */
export async function addToCalendar(event, notes) {
  const { firstDay, lastDay } = getEventDays(event);
  const calendar = createCalendar({
    prodId: { company: town.name, product: town.app.name, language: "FR" },
  });
  calendar.createEvent({
    id: `${event.id}@${town.app.scheme}`,
    summary: event.title,
    location: event.place,
    description: notes,
    allDay: event.allDay,
    start: new Date(event.allDay ? firstDay : event.startAt),
    end: new Date(event.allDay ? shiftDay(lastDay, 1) : event.endAt),
  });
  await shareFile({
    name: `${firstDay}.ics`,
    mimeType: "text/calendar",
    text: calendar.toString(),
  });
}
