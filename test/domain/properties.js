import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import * as fc from "fast-check";
import { town } from "../../domain/town.js";

/** Checks a property with a fixed seed. The last argument is the predicate. */
export function checkProperty(...parameters) {
  fc.assert(fc.property(...parameters), { seed: 2027 });
}

/** Formats `instant` in town time without using domain/townTime.js. */
export function formatWithOracle(instant, pattern) {
  return format(new TZDate(instant, town.timeZone), pattern);
}

function buildInstantsAround(isoTime) {
  return fc
    .integer({ min: -180, max: 180 })
    .map((minuteCount) => Date.parse(isoTime) + minuteCount * 60_000);
}

/** Any instant, weighted towards the clock changes and the new year. */
export const instantArbitrary = fc.oneof(
  fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) }),
  buildInstantsAround("2027-03-28T01:00Z"),
  buildInstantsAround("2027-10-31T01:00Z"),
  buildInstantsAround("2027-12-31T23:00Z"),
);

export const dayArbitrary = instantArbitrary.map((instant) =>
  formatWithOracle(instant, "yyyy-MM-dd"),
);

export const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(..."e é&?=#%+\n\r\0", "\u0301", "\u200b", "\ud83d"),
  ),
});
