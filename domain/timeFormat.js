import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { fr } from "date-fns/locale/fr";
import { getTownClock, getTownDay } from "./townTime.js";

// Both languages use the French field order and the 24-hour clock.
const PATTERNS = {
  date: "d MMMM yyyy",
  weekdayDate: "EEEE d MMMM",
  fullDate: "EEEE d MMMM yyyy",
  numericDateTime: "dd/MM/yyyy HH:mm",
  dateTime: "d MMM yyyy, HH:mm",
  time: "HH:mm",
  weekday: "EEEE",
  shortWeekday: "EEE",
  dayOfMonth: "d",
  shortMonth: "MMM",
  monthInitial: "MMMMM",
  monthYear: "MMMM yyyy",
};

const LOCALES = { fr, en: enUS };

function applyPattern(day, pattern, language) {
  // French writes the first of a month as an ordinal: "1er mai".
  const hasOrdinal = language === "fr" && day.endsWith("-01");
  // date-fns reads a date in the device's zone, where no clock change skips noon.
  const localNoon = new Date(`${day}T12:00:00`);
  return format(
    localNoon,
    hasOrdinal ? pattern.replace("d MMM", "do MMM") : pattern,
    { locale: LOCALES[language] },
  );
}

/** Formats `instant` in town time. `style` is a key of PATTERNS. */
export function formatInstant(instant, style, language) {
  const pattern = PATTERNS[style].replace("HH:mm", () => getTownClock(instant));
  return applyPattern(getTownDay(instant), pattern, language);
}

export function formatDay(day, style, language) {
  return applyPattern(day, PATTERNS[style], language);
}
