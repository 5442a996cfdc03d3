import mdiAlertCircleOutline from "@iconify-icons/mdi/alert-circle-outline.js";
import mdiCheck from "@iconify-icons/mdi/check.js";
import mdiClockOutline from "@iconify-icons/mdi/clock-outline.js";
import mdiClose from "@iconify-icons/mdi/close.js";
import mdiDotsHorizontalCircleOutline from "@iconify-icons/mdi/dots-horizontal-circle-outline.js";
import mdiInboxArrowDownOutline from "@iconify-icons/mdi/inbox-arrow-down-outline.js";
import mdiLightbulbOutline from "@iconify-icons/mdi/lightbulb-outline.js";
import mdiRoadVariant from "@iconify-icons/mdi/road-variant.js";
import mdiSpray from "@iconify-icons/mdi/spray.js";
import mdiTrashCanOutline from "@iconify-icons/mdi/trash-can-outline.js";
import mdiTreeOutline from "@iconify-icons/mdi/tree-outline.js";
import mdiWrenchOutline from "@iconify-icons/mdi/wrench-outline.js";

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
