import { useSelector } from "react-redux";
import { INBOX_RETENTION_MS } from "../../../domain/alerts.js";
import { useNow } from "../../hooks/useNow.js";
import { useGetInboxQuery } from "../../redux/inboxApi.js";
import { selectReadMarks } from "../../redux/readMarksSlice.js";

/** Returns the alerts of the last 30 days, newest first, and the ids of the unread ones. */
export function useInbox() {
  const now = useNow();
  const query = useGetInboxQuery();
  const { readAlertIds } = useSelector(selectReadMarks);
  const alerts = (query.data ?? []).filter(
    (alert) => alert.sentAt > now - INBOX_RETENTION_MS,
  );
  const unreadIds = alerts
    .map((alert) => alert.id)
    .filter((id) => !readAlertIds.includes(id));
  return { query, alerts, unreadIds, now };
}
