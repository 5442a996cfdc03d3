import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiClockOutline,
  mdiClose,
  mdiDotsHorizontalCircleOutline,
  mdiInboxArrowDownOutline,
  mdiLightbulbOutline,
  mdiRoadVariant,
  mdiSpray,
  mdiTrashCanOutline,
  mdiTreeOutline,
  mdiWrenchOutline,
} from "@mdi/js";

export const CATEGORY_ICONS = {
  pothole: mdiRoadVariant,
  lighting: mdiLightbulbOutline,
  litter: mdiTrashCanOutline,
  graffiti: mdiSpray,
  green_space: mdiTreeOutline,
  other: mdiDotsHorizontalCircleOutline,
};

/** The server's four statuses, and the outbox's two. */
export const STATUS_APPEARANCES = {
  received: {
    icon: mdiInboxArrowDownOutline,
    tone: "info",
    labelKey: "reportLabels.statuses.received",
  },
  in_progress: {
    icon: mdiWrenchOutline,
    tone: "warning",
    labelKey: "reportLabels.statuses.in_progress",
  },
  resolved: {
    icon: mdiCheck,
    tone: "success",
    labelKey: "reportLabels.statuses.resolved",
  },
  rejected: {
    icon: mdiClose,
    tone: "danger",
    labelKey: "reportLabels.statuses.rejected",
  },
  queued: {
    icon: mdiClockOutline,
    tone: "neutral",
    labelKey: "reports.queued",
  },
  refused: {
    icon: mdiAlertCircleOutline,
    tone: "danger",
    labelKey: "reports.refused",
  },
};

export function describeLocationSource({ accuracyM = null }, t) {
  return accuracyM === null
    ? t("reports.form.pinPlaced")
    : t("reports.form.gpsFixed", { metres: Math.ceil(accuracyM) });
}
