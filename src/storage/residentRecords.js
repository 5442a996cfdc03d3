import { REPORT_STATUSES } from "../../domain/reports/status.js";
import { deviceStorage } from "./instances.js";
import { createStoredRecord } from "./storedRecord.js";

/** The server's copy of this device's reports, including those sent under an earlier uid. */
export const reportsRecord = createStoredRecord({
  storage: deviceStorage,
  key: "reports",
  emptyValue: [],
  isValid: (reports) =>
    reports.every(
      ({ id, status, history }) =>
        id && REPORT_STATUSES.includes(status) && Array.isArray(history),
    ),
});

/** `cursor` is the latest `deliveredAt` read, including that of entries which were not kept. */
export const inboxRecord = createStoredRecord({
  storage: deviceStorage,
  key: "inbox",
  emptyValue: { entries: [], cursor: 0 },
  isValid: ({ entries, cursor }) =>
    Number.isFinite(cursor) &&
    entries.every(({ id, sentAt }) => id && Number.isFinite(sentAt)),
});
