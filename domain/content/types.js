import {
  buildChoiceSchema,
  documentIdSchema,
  uuidSchema,
} from "../fieldSchemas.js";
import { object } from "../validation.js";
import {
  eventSchema,
  guideEntrySchema,
  infoPageSchema,
  magazineIssueSchema,
  newsSchema,
  teamMemberSchema,
} from "./schemas.js";

/** Keyed by Firestore collection. An ordered type has an `order` field that editors change. */
export const CONTENT_TYPES = {
  news: { schema: newsSchema, titleField: "title" },
  events: { schema: eventSchema, titleField: "title", isCancellable: true },
  guide: { schema: guideEntrySchema, titleField: "name" },
  infoPages: { schema: infoPageSchema, titleField: "title", isOrdered: true },
  team: {
    schema: teamMemberSchema,
    titleField: "displayName",
    isOrdered: true,
    orderGroupField: "role",
  },
  magazine: { schema: magazineIssueSchema, titleField: "title" },
};

export const CONTENT_TYPE_NAMES = Object.keys(CONTENT_TYPES);
export const contentTypeSchema = buildChoiceSchema(CONTENT_TYPE_NAMES);

export const contentReferenceSchema = object({
  contentType: contentTypeSchema.required(),
  contentId: documentIdSchema.required(),
}).noUnknown();

export const contentMoveSchema = contentReferenceSchema.shape({
  contentType: buildChoiceSchema(
    CONTENT_TYPE_NAMES.filter((name) => CONTENT_TYPES[name].isOrdered),
  ).required(),
  direction: buildChoiceSchema(["up", "down"]).required(),
});

/** A batch is the items of one import, or the dates of one repeated event. */
export const contentBatchSchema = object({
  contentType: buildChoiceSchema(["events", "guide"]).required(),
  batchId: uuidSchema.required(),
}).noUnknown();

export function getContentTitle(contentType, item) {
  return item[CONTENT_TYPES[contentType].titleField];
}

/** Returns the statuses that residents can read. */
export function listVisibleStatuses(contentType) {
  return CONTENT_TYPES[contentType].isCancellable
    ? ["published", "cancelled"]
    : ["published"];
}
