import { formatDay, formatInstant } from "../../domain/timeFormat.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/townTime.js";
import { i18n, LANGUAGES } from "./i18n.js";

function buildLocale(language) {
  const t = i18n.getFixedT(language);

  function formatElapsed(durationMs) {
    if (durationMs < HOUR_MS)
      return t("duration.minutes", {
        count: Math.floor(durationMs / MINUTE_MS),
      });
    if (durationMs < DAY_MS)
      return t("duration.hours", { count: Math.floor(durationMs / HOUR_MS) });
    return t("duration.days", { count: Math.floor(durationMs / DAY_MS) });
  }

  function formatTimeAgo(instant, now) {
    if (now - instant < MINUTE_MS) return t("duration.justNow");
    return t("duration.ago", { duration: formatElapsed(now - instant) });
  }

  /** Returns the sentence for a serialised AppError or a validation error. */
  function describeError({ reason, retryAt, ...parameters }) {
    // Rounded up, so that the stated minute is never too early.
    const retryTime =
      retryAt && formatInstant(retryAt + MINUTE_MS - 1, "dateTime", language);
    return t([`errors.${reason}`, "errors.failed"], {
      replace: { ...parameters, retryTime },
    });
  }

  return {
    t,
    language,
    describeError,
    formatElapsed,
    formatTimeAgo,
    formatInstant: (instant, style) => formatInstant(instant, style, language),
    formatDay: (day, style) => formatDay(day, style, language),
    /** Turns a town.json list into `{value, label}` options. */
    listTownOptions: (entries) =>
      entries.map(({ key, label }) => ({ value: key, label: label[language] })),
    /** Turns `values` into options labelled by the translations under `keyPrefix`. */
    listOptions: (values, keyPrefix) =>
      values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) })),
  };
}

/** The translation function and the formatters, by language. */
export const LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => [language, buildLocale(language)]),
);
