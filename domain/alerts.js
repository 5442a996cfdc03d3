import { contentTypeSchema } from "./content/types.js";
import {
  buildChoiceSchema,
  buildTextSchema,
  documentIdSchema,
  uuidSchema,
} from "./fieldSchemas.js";
import { listKeys, town } from "./town.js";
import { DAY_MS } from "./townTime.js";
import { object } from "./validation.js";

export const EMERGENCY_TOPIC = "emergency";
/** Topic of the inbox entries about a resident's own reports. Editors cannot send to it. */
export const REPORT_TOPIC = "report";
export const TOPIC_KEYS = listKeys(town.alertTopics);

export const ALERT_LIMITS = { title: 65, body: 180 };
export const INBOX_RETENTION_MS = 30 * DAY_MS;
export const EMERGENCY_BANNER_MS = DAY_MS;
export const REGISTRATION_RENEWAL_MS = 30 * DAY_MS;

export const alertAudienceSchema = object({
  topicKey: buildChoiceSchema(TOPIC_KEYS).required("topicRequired"),
}).noUnknown();

/** The fields that an editor types or picks, shared by the form and sendAlert. */
export const alertTextSchema = object({
  topicKey: alertAudienceSchema.fields.topicKey,
  title: buildTextSchema({ max: ALERT_LIMITS.title }).required(),
  body: buildTextSchema({ max: ALERT_LIMITS.body }).required(),
});

export const newAlertSchema = alertTextSchema
  .shape({
    id: uuidSchema.required(),
    contentType: contentTypeSchema,
    contentId: documentIdSchema.test({
      message: "invalid",
      test: (contentId, { parent }) =>
        Boolean(contentId) === Boolean(parent.contentType),
    }),
  })
  .noUnknown();

/** A locked topic follows the master switch only. */
export function isTopicLocked(topicKey) {
  return topicKey === EMERGENCY_TOPIC || topicKey === REPORT_TOPIC;
}

export function acceptsTopic({ topics, masterEnabled }, topicKey) {
  return (
    masterEnabled && (isTopicLocked(topicKey) || topics.includes(topicKey))
  );
}

/** Returns the push payload of an alert or an inbox entry. */
export function buildPushPayload({
  topicKey,
  title,
  body,
  contentType,
  contentId,
}) {
  return { topicKey, title, body, contentType, contentId };
}
