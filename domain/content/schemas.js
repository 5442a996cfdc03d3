// The fields that an editor controls, for each content type. Times are instants.
// firestore.rules repeats these rules; test/rules/contentCases.js checks both.
import {
  buildChoiceSchema,
  buildNumberSchema,
  buildTextSchema,
  emailSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  webUrlSchema,
} from "../fieldSchemas.js";
import {
  findImageIds,
  imageUrlSchema,
  MAX_IMAGES_PER_ITEM,
} from "../images.js";
import { listKeys, town } from "../town.js";
import { boolean, object } from "../validation.js";

export const GUIDE_CATEGORIES = ["service", "association", "place"];
export const TEAM_ROLES = ["mayor", "deputy", "councillor"];
export const TEXT_LIMITS = {
  title: 160,
  line: 300,
  paragraph: 1000,
  body: 20_000,
};

// Security rules measure a string in UTF-16 units, which `.max()` does too.
function buildContentTextSchema(max) {
  return buildTextSchema({ max }).max(max);
}

const titleSchema = buildContentTextSchema(TEXT_LIMITS.title).required();
const lineSchema = buildContentTextSchema(TEXT_LIMITS.line);

// One image of the item's allowance is reserved for its main picture.
const bodySchema = buildContentTextSchema(TEXT_LIMITS.body).test({
  message: "tooManyImages",
  params: { max: MAX_IMAGES_PER_ITEM - 1 },
  test: (body) => !body || findImageIds(body).length < MAX_IMAGES_PER_ITEM,
});

const pictureFields = {
  imageUrl: imageUrlSchema,
  imageAlt: lineSchema.when("imageUrl", {
    is: Boolean,
    then: (schema) => schema.required("altTextRequired"),
  }),
};

const coordinateFields = {
  lat: latitudeSchema,
  lon: longitudeSchema.test({
    message: "incompleteCoordinates",
    test: (lon, { parent }) => (lon === null) === (parent.lat === null),
  }),
};

export const newsSchema = object({
  title: titleSchema,
  body: bodySchema.required(),
  category: buildChoiceSchema(listKeys(town.newsCategories)).required(
    "categoryRequired",
  ),
  publishedAt: instantSchema,
  ...pictureFields,
}).noUnknown();

/** An all-day event runs from the town's midnight to the midnight after its last day. */
export const eventSchema = object({
  title: titleSchema,
  description: bodySchema,
  startAt: instantSchema.required(),
  endAt: instantSchema.required().test({
    message: "endBeforeStart",
    test: (endAt, { parent }) => endAt >= parent.startAt,
  }),
  allDay: boolean().default(false),
  place: lineSchema,
  organiser: lineSchema,
  isAssociation: boolean().default(false),
  category: buildChoiceSchema(listKeys(town.eventCategories)).required(
    "categoryRequired",
  ),
  priceText: lineSchema,
  ...coordinateFields,
  ...pictureFields,
}).noUnknown();

export const guideEntrySchema = object({
  name: titleSchema,
  category: buildChoiceSchema(GUIDE_CATEGORIES).required("categoryRequired"),
  description: bodySchema,
  address: lineSchema,
  phone: phoneSchema,
  email: emailSchema,
  website: webUrlSchema,
  hours: buildContentTextSchema(TEXT_LIMITS.paragraph),
  ...coordinateFields,
}).noUnknown();

export const infoPageSchema = object({
  title: titleSchema,
  body: bodySchema.required(),
}).noUnknown();

export const teamMemberSchema = object({
  displayName: titleSchema,
  role: buildChoiceSchema(TEAM_ROLES).required(),
  delegation: lineSchema,
  photoUrl: imageUrlSchema,
  imageAlt: lineSchema,
}).noUnknown();

export const magazineIssueSchema = object({
  number: buildNumberSchema({ min: 1, max: 99_999 }).integer().required(),
  title: titleSchema,
  publishedAt: instantSchema.required(),
  coverUrl: imageUrlSchema.required("coverRequired"),
  imageAlt: lineSchema,
  viewerUrl: webUrlSchema.required(),
}).noUnknown();
