// Stored values that the domain schemas and firestore.rules must judge alike.
// A case is [contentType, label, overrides, isValid].
import { TEXT_LIMITS } from "../../domain/content/schemas.js";
import { CONTENT_TYPE_NAMES } from "../../domain/content/types.js";
import { CONTENT_FIELDS } from "../support/fixtures.js";

const { title, line, paragraph, body } = TEXT_LIMITS;
const { startAt } = CONTENT_FIELDS.events;
const { coverUrl: imageUrl } = CONTENT_FIELDS.magazine;

const MAX_LENGTHS = {
  news: { title, body, imageAlt: line },
  events: {
    title,
    description: body,
    place: line,
    organiser: line,
    priceText: line,
    imageAlt: line,
  },
  guide: { name: title, description: body, address: line, hours: paragraph },
  infoPages: { title, body },
  team: { displayName: title, delegation: line, imageAlt: line },
  magazine: { title, imageAlt: line },
};

const lengthCases = Object.entries(MAX_LENGTHS).flatMap(
  ([contentType, maxLengths]) =>
    Object.entries(maxLengths).flatMap(([field, maxLength]) => [
      [
        contentType,
        `${field} at its limit`,
        { [field]: "é".repeat(maxLength) },
        true,
      ],
      [
        contentType,
        `${field} over its limit`,
        { [field]: "é".repeat(maxLength + 1) },
        false,
      ],
    ]),
);

// A news draft is the one item that may lack a field of its fixture: its date.
const nullCases = CONTENT_TYPE_NAMES.flatMap((contentType) =>
  Object.keys(CONTENT_FIELDS[contentType]).map((field) => [
    contentType,
    `${field} set to null`,
    { [field]: null },
    contentType === "news" && field === "publishedAt",
  ]),
);

const linkCases = [
  ["guide", "website"],
  ["magazine", "viewerUrl"],
].flatMap(([contentType, field]) =>
  [
    ["https://www.example.org/a?b=c#d", true],
    ["http://example.org:8080", true],
    ["javascript:alert(1)", false],
    ["ftp://example.org", false],
    ["https://", false],
    ["https://user@example.org", false],
  ].map(([url, isValid]) => [
    contentType,
    `${field} ${url}`,
    { [field]: url },
    isValid,
  ]),
);

export const CONTENT_CASES = [
  ...CONTENT_TYPE_NAMES.map((contentType) => [
    contentType,
    "an unknown field",
    { isFeatured: true },
    false,
  ]),
  ...lengthCases,
  ...nullCases,
  ...linkCases,
  ["news", "a blank title", { title: "   " }, false],
  ["news", "emoji up to the limit", { title: "🎉".repeat(title / 2) }, true],
  ["news", "emoji over the limit", { title: "🎉".repeat(title + 1) }, false],
  ["news", "the town's own image", { imageUrl, imageAlt: "La place" }, true],
  [
    "news",
    "a remote image",
    { imageUrl: "https://example.org/a.jpg", imageAlt: "La place" },
    false,
  ],
  ["events", "an end before the start", { endAt: startAt - 1 }, false],
  ["events", "an end equal to the start", { endAt: startAt }, true],
  [
    "events",
    "every optional field",
    {
      description: "Jazz",
      place: "Halles",
      organiser: "Harmonie",
      priceText: "5 €",
      lat: 47.4,
      lon: -1.5,
      imageUrl,
      imageAlt: "Scène",
    },
    true,
  ],
  ["events", "a latitude alone", { lat: 47.4 }, false],
  ["events", "a latitude out of range", { lat: 91, lon: 0 }, false],
  ["guide", "an unknown category", { category: "shop" }, false],
  ["guide", "a French phone number", { phone: "02 61 91 00 00" }, true],
  ["guide", "a short phone number", { phone: "112" }, true],
  ["guide", "words as a phone number", { phone: "le matin" }, false],
  ["guide", "an e-mail address", { email: "jeanne.d'arc@example.org" }, true],
  ["guide", "an e-mail address without a domain", { email: "mairie@" }, false],
  ["team", "an unknown role", { role: "king" }, false],
  ["magazine", "a fractional number", { number: 1.5 }, false],
  ["magazine", "the number zero", { number: 0 }, false],
];
