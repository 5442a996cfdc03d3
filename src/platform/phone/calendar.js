import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";
import { getEventDays } from "../../../domain/content/events.js";
import { town } from "../../../domain/town.js";
import { shiftDay } from "../../../domain/townTime.js";

function buildAllDayDates(event) {
  const { firstDay, lastDay } = getEventDays(event);
  // Android's calendar stores UTC midnights with an exclusive end; EventKit takes days in the phone's zone.
  return Platform.OS === "android"
    ? {
        startDate: new Date(`${firstDay}T00:00:00Z`),
        endDate: new Date(`${shiftDay(lastDay, 1)}T00:00:00Z`),
        timeZone: "UTC",
      }
    : {
        startDate: new Date(`${firstDay}T00:00:00`),
        endDate: new Date(`${lastDay}T23:59:59`),
      };
}

/** Opens the system's "new event" dialog, filled from `event`. */
export async function addToCalendar(event, notes) {
  // From iOS 17, the dialog runs outside the app and needs no permission.
  if (Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < 17)
    await requestCalendarPermissionsAsync();

  const dates = event.allDay
    ? buildAllDayDates(event)
    : {
        startDate: new Date(event.startAt),
        endDate: new Date(event.endAt),
        timeZone: town.timeZone,
      };
  await createEventInCalendarAsync({
    ...dates,
    title: event.title,
    allDay: event.allDay,
    location: event.place ?? "",
    notes,
  });
}
