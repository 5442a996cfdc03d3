// Building blocks of the schemas. A field is optional until `.required()` is
// added, and an empty optional field is cast to null.
import {
  EMAIL_PATTERN,
  normalizeEmailAddress,
  normalizePhoneNumber,
  normalizeWebUrl,
  PHONE_PATTERN,
  WEB_URL_PATTERN,
} from "./contact.js";
import { canonicalizeText, countCharacters } from "./text.js";
import { isValidDay } from "./townTime.js";
import { number, string } from "./validation.js";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function buildStringSchema(normalize = (text) => text) {
  return string()
    .transform((value) => {
      if (typeof value !== "string") return value;
      const text = canonicalizeText(value);
      return text === "" ? null : normalize(text);
    })
    .nullable()
    .default(null);
}

export function buildTextSchema({ min = 0, max }) {
  return buildStringSchema()
    .test({
      message: "tooShort",
      params: { min },
      test: (text) => !text || countCharacters(text) >= min,
    })
    .test({
      message: "tooLong",
      params: { max },
      // A code point is at most two UTF-16 units, so huge input fails before it is counted.
      test: (text) =>
        !text || (text.length <= 2 * max && countCharacters(text) <= max),
    });
}

export function buildChoiceSchema(choices) {
  return buildStringSchema().oneOf(choices);
}

export function buildPatternSchema(pattern) {
  return buildStringSchema().matches(pattern);
}

export function buildNumberSchema({ min, max }) {
  return number()
    .transform((value, input) => (input === "" ? null : value))
    .typeError("notNumber")
    .min(min)
    .max(max)
    .nullable()
    .default(null);
}

/** Schema of a base64 string that decodes to at most `maxBytes`. */
export function buildBase64Schema(maxBytes, tooLargeReason) {
  return string()
    .strict()
    .max(Math.ceil(maxBytes / 3) * 4, tooLargeReason)
    .required();
}

export const uuidSchema = buildStringSchema((text) =>
  text.toLowerCase(),
).matches(UUID_PATTERN);
export const documentIdSchema = buildPatternSchema(/^[A-Za-z0-9][\w-]{0,127}$/);
export const latitudeSchema = buildNumberSchema({ min: -90, max: 90 });
export const longitudeSchema = buildNumberSchema({ min: -180, max: 180 });

export const instantSchema = buildNumberSchema({
  min: Date.UTC(1900, 0),
  max: Date.UTC(2200, 0),
}).integer();

export const daySchema = buildStringSchema().test({
  message: "invalid",
  test: (day) => !day || (isValidDay(day) && day >= "1900" && day < "2200"),
});

export const emailSchema = buildStringSchema(normalizeEmailAddress)
  .max(254)
  .matches(EMAIL_PATTERN, "invalidEmail");

export const phoneSchema = buildStringSchema(normalizePhoneNumber).matches(
  PHONE_PATTERN,
  "invalidPhone",
);

export const webUrlSchema = buildStringSchema(normalizeWebUrl)
  .max(2000)
  .matches(WEB_URL_PATTERN, "invalidUrl");
