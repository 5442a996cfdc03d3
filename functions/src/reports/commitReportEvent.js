import { FieldValue } from "firebase-admin/firestore";
import { acceptsTopic, REPORT_TOPIC } from "../../../domain/alerts.js";
import {
  convertInstantsToDates,
  parseSnapshot,
} from "../../../domain/documents.js";
import { buildInboxEntry } from "../alerts/inboxEntry.js";
import { firestore } from "../common/admin.js";
import { Refusal } from "../common/Refusal.js";

const PUBLIC_EVENT_TYPES = ["status", "reply", "category", "photoRemoval"];
const NOTIFIED_EVENT_TYPES = ["status", "reply"];

/** Returns the inbox of the report's device, or null if it is erased or its master switch is off. */
async function findResidentInbox(transaction, report) {
  if (!report.deviceId) return null;
  const device = await transaction.get(
    firestore.collection("devices").doc(report.deviceId),
  );
  const isMuted = device.exists && !acceptsTopic(device.data(), REPORT_TOPIC);
  return isMuted ? null : device.ref.collection("inbox");
}

// Rules cannot hide a field, so the resident's copy is built from a list of public fields.
export function buildPublicHistoryLine(
  eventId,
  { type, toStatus, publicReply, category = null, at },
) {
  return { id: eventId, type, status: toStatus, publicReply, category, at };
}

/**
 * Applies a handler's action in one transaction: the report's fields, its
 * ReportEvent, the public history and the resident's inbox entry.
 * `planChange({report, now, transaction})` returns `{event, reportFields}` or throws a Refusal.
 * An `eventId` that is already stored changes nothing.
 */
export async function commitReportEvent(
  { reportId, eventId, staffId },
  planChange,
) {
  const reportRef = firestore.collection("reports").doc(reportId);
  const eventRef = firestore.collection("reportEvents").doc(eventId);

  await firestore.runTransaction(async (transaction) => {
    const [report, storedEvent] = (
      await transaction.getAll(reportRef, eventRef)
    ).map(parseSnapshot);
    if (!report) throw new Refusal("not-found", "missing");
    if (storedEvent) return;
    const inbox = await findResidentInbox(transaction, report);

    const now = Date.now();
    const change = planChange({ report, now, transaction });
    const event = {
      reportId,
      staffId,
      at: new Date(now),
      fromStatus: report.status,
      toStatus: report.status,
      publicReply: null,
      ...change.event,
    };

    transaction.create(eventRef, event);
    transaction.update(reportRef, {
      ...convertInstantsToDates(change.reportFields ?? {}),
      hasPersonalData: true,
      ...(PUBLIC_EVENT_TYPES.includes(event.type) && {
        history: FieldValue.arrayUnion(buildPublicHistoryLine(eventId, event)),
        updatedAt: FieldValue.serverTimestamp(),
      }),
    });

    if (inbox && NOTIFIED_EVENT_TYPES.includes(event.type)) {
      const entry = buildInboxEntry({
        topicKey: REPORT_TOPIC,
        title: report.reference,
        body: event.publicReply ?? "",
        contentType: "reports",
        contentId: reportId,
        sentAt: now,
      });
      transaction.create(inbox.doc(eventId), {
        ...entry,
        reportStatus: event.toStatus,
      });
    }
  });
}
