import { formatDay, formatInstant } from "../../domain/timeFormat.js";
import { i18n } from "../../src/i18n/i18n.js";

function buildTestLocale(language) {
  return {
    language,
    t: i18n.getFixedT(language),
    formatDay: (day, style) => formatDay(day, style, language),
    formatInstant: (instant, style) => formatInstant(instant, style, language),
  };
}

export const french = buildTestLocale("fr");
export const english = buildTestLocale("en");
