import { alertAudienceSchema } from "../../domain/alerts.js";
import { buildRecipientQuery } from "./alerts/recipients.js";
import { defineCallable } from "./common/endpoints.js";

export const countAlertRecipients = defineCallable(
  { role: "editor", schema: alertAudienceSchema },
  async ({ topicKey }) => {
    const snapshot = await buildRecipientQuery(topicKey).count().get();
    return { recipientCount: snapshot.data().count };
  },
);
