import {
  buildChoiceSchema,
  buildNumberSchema,
  buildTextSchema,
  daySchema,
  documentIdSchema,
  emailSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from "../fieldSchemas.js";
import { imageUrlSchema, photoSchema } from "../images.js";
import { listKeys, town } from "../town.js";
import { array, object } from "../validation.js";
import { REPORT_STATUSES } from "./status.js";

export const REPORT_CATEGORIES = [
  "pothole",
  "lighting",
  "litter",
  "graffiti",
  "green_space",
  "other",
];
export const DESCRIPTION_LENGTH = { min: 10, max: 1000 };
export const REPLY_LENGTH = { max: 1000 };
export const MAX_REPORT_PHOTOS = 3;
export const MAX_GPS_ACCURACY_M = 100;

const categorySchema = buildChoiceSchema(REPORT_CATEGORIES);
const statusSchema = buildChoiceSchema(REPORT_STATUSES);
const serviceKeySchema = buildChoiceSchema(listKeys(town.services));
const replySchema = buildTextSchema(REPLY_LENGTH);

/** Makes `schema` required when the sibling `field` equals `value`. */
function requireWhen(schema, field, value, reason = "required") {
  return schema.when(field, {
    is: value,
    then: (base) => base.required(reason),
  });
}

/** The fields that a resident types or picks, shared by the form and createReport. */
export const reportTextSchema = object({
  category: categorySchema.required("categoryRequired"),
  description: buildTextSchema(DESCRIPTION_LENGTH).required(
    "descriptionRequired",
  ),
  contactEmail: emailSchema,
});

export const newReportSchema = reportTextSchema
  .shape({
    id: uuidSchema.required(),
    lat: latitudeSchema.required("locationRequired"),
    lon: longitudeSchema.required("locationRequired"),
    accuracyM: buildNumberSchema({ min: 0, max: MAX_GPS_ACCURACY_M }),
    photos: array(photoSchema).max(MAX_REPORT_PHOTOS).default([]),
  })
  .noUnknown();

export const statusChangeSchema = object({
  reportId: documentIdSchema.required(),
  fromStatus: statusSchema.required(),
  toStatus: statusSchema.required(),
  publicReply: requireWhen(
    replySchema,
    "toStatus",
    "rejected",
    "replyRequired",
  ),
}).noUnknown();

/** The handler's form: a status change, a reply, or both. */
export const answerSchema = object({
  toStatus: statusSchema,
  publicReply: requireWhen(
    statusChangeSchema.fields.publicReply,
    "toStatus",
    null,
    "answerRequired",
  ),
});

/** A handler's action other than a status change. `id` makes a retry idempotent. */
export const reportUpdateSchema = object({
  id: uuidSchema.required(),
  reportId: documentIdSchema.required(),
  type: buildChoiceSchema([
    "reply",
    "note",
    "category",
    "service",
    "photoRemoval",
  ]).required(),
  publicReply: requireWhen(replySchema, "type", "reply"),
  note: requireWhen(replySchema, "type", "note"),
  category: requireWhen(categorySchema, "type", "category"),
  serviceKey: serviceKeySchema,
  photoUrl: requireWhen(imageUrlSchema, "type", "photoRemoval"),
}).noUnknown();

export const reportFilterSchema = object({
  status: statusSchema,
  category: categorySchema,
  serviceKey: serviceKeySchema,
  firstDay: daySchema,
  lastDay: daySchema.test({
    message: "endBeforeStart",
    test: (lastDay, { parent }) =>
      !lastDay || !parent.firstDay || lastDay >= parent.firstDay,
  }),
}).noUnknown();
