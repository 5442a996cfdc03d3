import { FieldValue } from "firebase-admin/firestore";
import {
  buildPushPayload,
  INBOX_RETENTION_MS,
} from "../../../domain/alerts.js";

export function buildInboxEntry(alert) {
  return {
    ...buildPushPayload(alert),
    sentAt: new Date(alert.sentAt),
    // The app's read cursor. `sentAt` cannot serve: a resumed alert arrives after newer ones.
    deliveredAt: FieldValue.serverTimestamp(),
    expiresAt: new Date(alert.sentAt + INBOX_RETENTION_MS),
  };
}
