import { shiftDay, toInstant } from "../townTime.js";

/**
 * Translates a report filter into `[field, operator, value]` conditions, so that
 * the inbox and the export select the same reports. Both days are inclusive.
 */
export function buildReportConditions({
  status,
  category,
  serviceKey,
  firstDay,
  lastDay,
}) {
  return [
    status && ["status", "==", status],
    category && ["category", "==", category],
    serviceKey && ["serviceKey", "==", serviceKey],
    firstDay && ["createdAt", ">=", new Date(toInstant(firstDay))],
    lastDay && ["createdAt", "<", new Date(toInstant(shiftDay(lastDay, 1)))],
  ].filter(Boolean);
}
