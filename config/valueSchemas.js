// Building blocks of the build-time schemas. Every message starts with the path of its field.
import Color from "color";
import { number, object, string } from "yup";
import {
  EMAIL_PATTERN,
  PHONE_PATTERN,
  WEB_URL_PATTERN,
} from "../domain/contact.js";
import { PAGE_COLORS } from "./pageColors.js";

const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const MIN_CONTRAST_RATIO = 4.5;

function isTimeZone(timeZone) {
  // Intl also accepts offsets, abbreviations and lower case, which are not IANA zone names.
  if (!/^[A-Z][a-z]+(\/[A-Z][\w-]+)+$/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isCalendarDate(text) {
  return new Date(text).toJSON()?.slice(0, 10) === text;
}

function isHttpsOrigin(url) {
  return url.startsWith("https://") && URL.parse(url)?.origin === url;
}

function hasEnoughContrast(color) {
  return Color(color).contrast(Color(PAGE_COLORS.light)) >= MIN_CONTRAST_RATIO;
}

/** Schema of a required object that has no field other than `fields`. */
export function buildObjectSchema(fields) {
  return object(fields)
    .required()
    .test("knownFields", (value, { path, createError }) => {
      const unknownPaths = Object.keys(value ?? {})
        .filter((key) => !Object.hasOwn(fields, key))
        .map((key) => (path ? `${path}.${key}` : key));
      return (
        unknownPaths.length === 0 ||
        createError({ message: `${unknownPaths.join(", ")}: unknown field` })
      );
    });
}

/** Schema of a required string that satisfies `predicate`. `format` completes "<field> must be". */
function buildFormatSchema(format, predicate) {
  return string()
    .required()
    .test({
      name: format,
      message: ({ path }) => `${path} must be ${format}`,
      test: (text) => !text || predicate(text),
    });
}

export function buildRegexSchema(format, pattern) {
  return buildFormatSchema(format, (text) => pattern.test(text));
}

export const textSchema = buildRegexSchema("more than white space", /\S/);
export const latitudeSchema = number().required().min(-90).max(90);
export const longitudeSchema = number().required().min(-180).max(180);

export const emailSchema = buildRegexSchema(
  "an e-mail address in lower case",
  EMAIL_PATTERN,
);
export const phoneSchema = buildRegexSchema(
  'a phone number such as "02 61 91 00 00" or "+33261910000"',
  PHONE_PATTERN,
);
export const webUrlSchema = buildRegexSchema(
  "an http or https URL",
  WEB_URL_PATTERN,
);
export const httpsOriginSchema = buildFormatSchema(
  'an https origin with no path or trailing slash, such as "https://app.example.org"',
  isHttpsOrigin,
);
export const timeZoneSchema = buildFormatSchema(
  'an IANA time zone such as "Europe/Paris"',
  isTimeZone,
);
export const calendarDateSchema = buildFormatSchema(
  "a date written YYYY-MM-DD",
  isCalendarDate,
);
export const colorSchema = buildRegexSchema(
  "a colour written #rrggbb",
  HEX_COLOR_PATTERN,
).test({
  name: "contrast",
  message: ({ path }) =>
    `${path} must have a contrast of at least ${MIN_CONTRAST_RATIO}:1 on ${PAGE_COLORS.light}`,
  test: (color) => !HEX_COLOR_PATTERN.test(color) || hasEnoughContrast(color),
});
