import { after, before, describe, mock, test } from "node:test";
import { expect } from "expect";
import { CONTENT_TYPE_NAMES } from "../../domain/content/types.js";
import {
  buildFormValues,
  findFormErrors,
  parseFormValues,
} from "../../src/features/staff/editor/formValues.js";
import { extractReasons } from "../domain/reasons.js";

const NOW = Date.parse("2027-06-15T00:30+02:00");
const IMAGE_URL = "image?id=3f0c1a52-7b1e-4c55-9d0a-6a2f8e41b7c3";
const ITEMS = {
  news: {
    title: "Travaux",
    body: "Rue Foch",
    category: "works",
    publishedAt: NOW - 123_456_789,
    imageUrl: IMAGE_URL,
    imageAlt: "La rue",
  },
  events: {
    title: "Concert",
    category: "culture",
    startAt: Date.parse("2027-06-21T21:00+02:00"),
    endAt: Date.parse("2027-06-22T00:00+02:00"),
    allDay: false,
    isAssociation: true,
    lat: 47.4,
    lon: 0,
  },
  guide: {
    name: "Piscine",
    category: "place",
    phone: "02 61 91 00 00",
    website: "https://www.example.org",
    hours: "Lundi\nMardi",
  },
  infoPages: { title: "Déchets", body: "## Collecte\n\n- Lundi" },
  team: { displayName: "Anne Roy", role: "deputy", photoUrl: IMAGE_URL },
  magazine: {
    number: 12,
    title: "Été",
    publishedAt: NOW - 1,
    coverUrl: IMAGE_URL,
    viewerUrl: "https://example.org/n%2012.pdf",
  },
};

function editValues(contentType, edits) {
  return { ...buildFormValues(contentType, ITEMS[contentType]), ...edits };
}

function findEditReasons(contentType, edits) {
  return extractReasons(
    findFormErrors(contentType, editValues(contentType, edits)),
  );
}

function saveEdits(contentType, edits, status = "published") {
  expect(findEditReasons(contentType, edits)).toEqual({});
  return parseFormValues(contentType, editValues(contentType, edits), {
    item: ITEMS[contentType],
    status,
  });
}

before(() => mock.timers.enable({ apis: ["Date"], now: NOW }));
after(() => mock.timers.reset());

describe("every form", () => {
  for (const contentType of CONTENT_TYPE_NAMES) {
    test(`${contentType}: saving without an edit changes nothing`, () => {
      expect(saveEdits(contentType, {}).fields).toMatchObject(
        ITEMS[contentType],
      );
    });

    test(`${contentType}: an empty form has errors on its own fields only`, () => {
      const values = buildFormValues(contentType, null);
      const invalidFields = Object.keys(findFormErrors(contentType, values));
      expect(invalidFields).not.toEqual([]);
      expect(Object.keys(values)).toEqual(
        expect.arrayContaining(invalidFields),
      );
    });
  }

  test("typed values are normalised", () => {
    const { fields } = saveEdits("guide", {
      name: " Piscine ",
      phone: "02.61.91.00.00",
      website: "www.example.org",
      email: " ",
    });
    expect(fields).toMatchObject({ ...ITEMS.guide, email: null });
  });
});

describe("an event's form", () => {
  test("21:00 to 00:00 on one day ends at that day's end", () => {
    const { fields } = saveEdits("events", {
      endDay: "2027-06-21",
      endClock: "00:00",
    });
    expect(fields.endAt).toBe(Date.parse("2027-06-22T00:00+02:00"));
  });

  test("an all-day event includes its last day, and reopens with it", () => {
    const edits = {
      allDay: true,
      startDay: "2027-10-30",
      endDay: "2027-10-31",
    };
    const { fields } = saveEdits("events", edits);
    expect(fields).toMatchObject({
      startAt: Date.parse("2027-10-30T00:00+02:00"),
      endAt: Date.parse("2027-11-01T00:00+01:00"),
    });
    expect(buildFormValues("events", fields)).toMatchObject(edits);
  });

  test("repeats exclude the event itself", () => {
    const { repeats } = saveEdits("events", {
      frequency: "weekly",
      untilDay: "2027-06-28",
    });
    expect(repeats).toMatchObject([
      { title: "Concert", startAt: Date.parse("2027-06-28T21:00+02:00") },
    ]);
  });

  for (const [name, edits, expected] of [
    [
      "an end day before the start",
      { endDay: "2027-06-20" },
      { endDay: "endBeforeStart" },
    ],
    [
      "an all-day end before the start",
      { allDay: true, endDay: "2027-06-20" },
      { endDay: "endBeforeStart" },
    ],
    [
      "an end time before the start",
      { endDay: "2027-06-21", endClock: "20:00" },
      { endDay: "endBeforeStart" },
    ],
    ["a missing time", { startClock: "" }, { startClock: "required" }],
    ["an impossible time", { startClock: "25:00" }, { startClock: "invalid" }],
    [
      "an impossible day",
      { startDay: "2027-02-30", frequency: "weekly" },
      { startDay: "invalid" },
    ],
    ["a repeat with no end", { frequency: "weekly" }, { untilDay: "required" }],
    [
      "a repeat over two years",
      { frequency: "monthly", untilDay: "2029-06-22" },
      { untilDay: "repeatOutOfRange" },
    ],
  ]) {
    test(`refuses ${name}`, () => {
      expect(findEditReasons("events", edits)).toEqual(expected);
    });
  }
});

describe("a news item's date", () => {
  test("is the time of publication when left empty", () => {
    expect(saveEdits("news", { publishedDay: null }).fields.publishedAt).toBe(
      NOW,
    );
  });

  test("stays empty on a draft", () => {
    expect(
      saveEdits("news", { publishedDay: null }, "draft").fields.publishedAt,
    ).toBeNull();
  });

  test("is the current time when set to the town's today", () => {
    expect(
      saveEdits("news", { publishedDay: "2027-06-15" }).fields.publishedAt,
    ).toBe(NOW);
  });

  test("cannot be tomorrow", () => {
    expect(findEditReasons("news", { publishedDay: "2027-06-16" })).toEqual({
      publishedDay: "futureDate",
    });
  });
});
