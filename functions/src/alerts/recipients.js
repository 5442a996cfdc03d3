import { isTopicLocked } from "../../../domain/alerts.js";
import { firestore } from "../common/admin.js";

/** Builds the query of the devices whose registration accepts `topicKey`. */
export function buildRecipientQuery(topicKey) {
  const enabledDevices = firestore
    .collection("devices")
    .where("masterEnabled", "==", true);
  return isTopicLocked(topicKey)
    ? enabledDevices
    : enabledDevices.where("topics", "array-contains", topicKey);
}
