import { after, before, describe } from "node:test";

const TIME_ZONES = ["UTC", "America/New_York", "Pacific/Auckland"];
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Declares the same suite once per process time zone. */
export function describeInTimeZones(name, declareTests) {
  for (const timeZone of TIME_ZONES) {
    describe(`${name}, on a device set to ${timeZone}`, () => {
      before(() => {
        process.env.TZ = timeZone;
      });
      after(() => {
        process.env.TZ = initialTimeZone;
      });
      declareTests();
    });
  }
}
