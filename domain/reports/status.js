const NEXT_STATUSES = {
  received: ["in_progress", "rejected"],
  in_progress: ["resolved", "rejected"],
  resolved: ["in_progress"],
  rejected: [],
};

export const REPORT_STATUSES = Object.keys(NEXT_STATUSES);
export const OPEN_STATUSES = ["received", "in_progress"];

export function listNextStatuses(status) {
  return NEXT_STATUSES[status];
}

export function isReportOpen(report) {
  return OPEN_STATUSES.includes(report.status);
}

/** Returns the fields of `report` that change when it moves to `status` at `now`. */
export function buildStatusFields(report, status, now) {
  return {
    status,
    closedAt: isReportOpen({ status }) ? null : now,
    resolutionMs: status === "resolved" ? now - report.createdAt : null,
  };
}
