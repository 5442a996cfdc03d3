import {
  getEventDays,
  MAX_REPEAT_MONTHS,
} from "../../../../domain/content/events.js";
import {
  buildPatternSchema,
  daySchema,
} from "../../../../domain/fieldSchemas.js";
import {
  getTownClock,
  getTownDay,
  shiftDay,
  shiftMonth,
  toInstant,
} from "../../../../domain/townTime.js";
import { object } from "../../../../domain/validation.js";

const CLOCK_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const clockSchema = buildPatternSchema(CLOCK_PATTERN).when("allDay", {
  is: false,
  then: (schema) => schema.required(),
});

const EVENT_TIMES = {
  formFields: { startAt: "startDay", endAt: "endDay" },
  schema: object({
    startDay: daySchema.required(),
    startClock: clockSchema,
    endDay: daySchema.required().test({
      message: "endBeforeStart",
      test: (endDay, { parent }) =>
        !endDay || !parent.startDay || endDay >= parent.startDay,
    }),
    endClock: clockSchema,
    untilDay: daySchema.when(["frequency", "startDay"], {
      is: (frequency, startDay) =>
        Boolean(frequency) && daySchema.required().isValidSync(startDay),
      then: (schema) =>
        schema.required().test({
          message: "repeatOutOfRange",
          params: { max: MAX_REPEAT_MONTHS },
          test: (untilDay, { parent: { startDay } }) =>
            !untilDay ||
            (untilDay > startDay &&
              untilDay <= shiftMonth(startDay, MAX_REPEAT_MONTHS)),
        }),
    }),
  }),
  buildValues(event) {
    const { firstDay = null, lastDay = null } = event
      ? getEventDays(event)
      : {};
    const isTimed = event && !event.allDay;
    return {
      startDay: firstDay,
      startClock: isTimed ? getTownClock(event.startAt) : null,
      endDay: isTimed ? getTownDay(event.endAt) : lastDay,
      endClock: isTimed ? getTownClock(event.endAt) : null,
      frequency: null,
      untilDay: null,
    };
  },
  buildFields({ allDay, startDay, startClock, endDay, endClock }) {
    // "From 21:00 to 00:00" on one day means until the end of that day.
    const endsAtMidnight =
      allDay ||
      (endClock === "00:00" && endDay === startDay && startClock !== "00:00");
    return {
      startAt: allDay ? toInstant(startDay) : toInstant(startDay, startClock),
      endAt: endsAtMidnight
        ? toInstant(shiftDay(endDay, 1))
        : toInstant(endDay, endClock),
    };
  },
};

function definePublicationTimes(publishedDaySchema) {
  return {
    formFields: { publishedAt: "publishedDay" },
    schema: object({ publishedDay: publishedDaySchema }),
    buildValues: (item) => ({
      publishedDay: item?.publishedAt ? getTownDay(item.publishedAt) : null,
    }),
    buildFields({ publishedDay }, { item, status }) {
      const now = Date.now();
      if (!publishedDay)
        return { publishedAt: status === "published" ? now : null };
      if (item?.publishedAt && publishedDay === getTownDay(item.publishedAt))
        return { publishedAt: item.publishedAt };
      return {
        publishedAt:
          publishedDay === getTownDay(now)
            ? now
            : toInstant(publishedDay, "12:00"),
      };
    },
  };
}

/**
 * By content type, the conversion between an item's instants and a form's town days and clocks.
 * `formFields` names the form field that shows the error of each item field.
 */
export const TIME_ADAPTERS = {
  events: EVENT_TIMES,
  magazine: definePublicationTimes(daySchema.required()),
  // A future date would look like scheduling, yet the item would be visible at once.
  news: definePublicationTimes(
    daySchema.test({
      message: "futureDate",
      test: (day) => !day || day <= getTownDay(Date.now()),
    }),
  ),
};
