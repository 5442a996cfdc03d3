import { FieldPath, GrpcStatus } from "firebase-admin/firestore";
import { firestore } from "../common/admin.js";
import { iteratePages } from "../common/pagination.js";
import { buildInboxEntry } from "./inboxEntry.js";
import { buildRecipientQuery } from "./recipients.js";

const DEVICE_PAGE_SIZE = 5000;

function ignoreAlreadyExists(error) {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
}

/** Saves `progress`, unless a concurrent call has already completed the alert. */
function saveProgress(alertId, progress) {
  const alertRef = firestore.collection("alerts").doc(alertId);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(alertRef);
    if (!snapshot.get("isComplete")) transaction.update(alertRef, progress);
  });
}

/**
 * Writes `alert` to each recipient's inbox, from the last saved page on, and
 * returns the recipient count. An entry has the alert's id and is created, not
 * set, so a page that is replayed delivers nothing twice.
 */
export async function deliverAlert(alert) {
  let recipients = buildRecipientQuery(alert.topicKey)
    .orderBy(FieldPath.documentId())
    .select();
  if (alert.lastDeviceId)
    recipients = recipients.startAfter(alert.lastDeviceId);

  const entry = buildInboxEntry(alert);
  const writer = firestore.bulkWriter();
  let { recipientCount } = alert;

  for await (const devices of iteratePages(recipients, DEVICE_PAGE_SIZE)) {
    const writes = devices.map((device) =>
      writer
        .create(device.ref.collection("inbox").doc(alert.id), entry)
        .catch(ignoreAlreadyExists),
    );
    await Promise.all([writer.flush(), ...writes]);
    recipientCount += devices.length;
    await saveProgress(alert.id, {
      recipientCount,
      lastDeviceId: devices.at(-1).id,
    });
  }

  await writer.close();
  await saveProgress(alert.id, {
    recipientCount,
    lastDeviceId: null,
    isComplete: true,
  });
  return recipientCount;
}
