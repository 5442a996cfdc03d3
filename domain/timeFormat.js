import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { fr } from "date-fns/locale/fr";
import { parseDay, toWallClock } from "./townTime.js";

// Both languages use the French field order and the 24-hour clock.
const PATTERNS = {
  date: "d MMMM yyyy",
  shortDate: "d MMM yyyy",
  weekdayDate: "EEEE d MMMM",
  fullDate: "EEEE d MMMM yyyy",
  numericDateTime: "dd/MM/yyyy HH:mm",
  dateTime: "d MMM yyyy, HH:mm",
  time: "HH:mm",
  weekday: "EEEE",
  shortWeekday: "EEE",
  weekdayInitial: "EEEEE",
  dayOfMonth: "d",
  shortMonth: "MMM",
  monthInitial: "MMMMM",
  monthYear: "MMMM yyyy",
};

function formatWallClock(wallClock, style, language) {
  if (language !== "fr")
    return format(wallClock, PATTERNS[style], { locale: enUS });
  // French writes the first of a month as an ordinal: "1er mai".
  const pattern =
    wallClock.getDate() === 1
      ? PATTERNS[style].replace("d MMM", "do MMM")
      : PATTERNS[style];
  return format(wallClock, pattern, { locale: fr });
}

/** Formats `instant` in town time. `style` is a key of PATTERNS. */
export function formatInstant(instant, style, language) {
  return formatWallClock(toWallClock(instant), style, language);
}

export function formatDay(day, style, language) {
  return formatWallClock(parseDay(day), style, language);
}
