import { isDeepStrictEqual } from "node:util";
import { buildPushPayload, EMERGENCY_TOPIC } from "../../../domain/alerts.js";
import { listVisibleStatuses } from "../../../domain/content/types.js";
import {
  convertInstantsToDates,
  parseSnapshot,
} from "../../../domain/documents.js";
import { firestore } from "../common/admin.js";
import { Refusal } from "../common/Refusal.js";

async function requireVisibleContent(transaction, { contentType, contentId }) {
  const item = await transaction.get(
    firestore.collection(contentType).doc(contentId),
  );
  if (!listVisibleStatuses(contentType).includes(item.get("status"))) {
    throw new Refusal("failed-precondition", "linkNotPublished");
  }
}

/** Creates the alert `id` and returns it, or returns the stored one when the call is a retry. */
export function recordAlert({ id, ...payload }, staffId) {
  const alertRef = firestore.collection("alerts").doc(id);

  return firestore.runTransaction(async (transaction) => {
    const storedAlert = parseSnapshot(await transaction.get(alertRef));
    if (storedAlert) {
      if (isDeepStrictEqual(buildPushPayload(storedAlert), payload))
        return storedAlert;
      throw new Refusal("already-exists", "alertIdInUse");
    }
    if (payload.contentId) await requireVisibleContent(transaction, payload);

    const sentAt = Date.now();
    const alert = {
      ...payload,
      sentAt,
      sentBy: staffId,
      recipientCount: 0,
      lastDeviceId: null,
      isComplete: false,
    };
    transaction.create(alertRef, convertInstantsToDates(alert));
    if (payload.topicKey === EMERGENCY_TOPIC) {
      transaction.set(firestore.doc("notices/emergency"), {
        ...payload,
        alertId: id,
        sentAt: new Date(sentAt),
      });
    }
    return { ...alert, id };
  });
}
