import { onSchedule } from "firebase-functions/scheduler";
import {
  CLOSED_REPORT_MONTHS,
  getRetentionCutoff,
  REGISTRATION_MONTHS,
} from "../../domain/retention.js";
import { town } from "../../domain/town.js";
import { syncAlertTopics } from "./alerts/syncAlertTopics.js";
import { releaseDueImages } from "./images/contentImages.js";
import { anonymizeReports } from "./reports/anonymizeReports.js";
import { firestore } from "./common/admin.js";
import { DEFAULT_OPTIONS } from "./common/endpoints.js";
import { iteratePages } from "./common/pagination.js";

function anonymizeExpiredReports(now) {
  return anonymizeReports(
    firestore
      .collection("reports")
      .where("hasPersonalData", "==", true)
      .where(
        "closedAt",
        "<=",
        new Date(getRetentionCutoff(now, CLOSED_REPORT_MONTHS)),
      ),
  );
}

async function deleteExpiredRegistrations(now) {
  const expiredDevices = firestore
    .collection("devices")
    .where(
      "updatedAt",
      "<=",
      new Date(getRetentionCutoff(now, REGISTRATION_MONTHS)),
    );
  for await (const page of iteratePages(expiredDevices, 50)) {
    await Promise.all(
      page.map((device) => firestore.recursiveDelete(device.ref)),
    );
  }
}

export const enforceRetention = onSchedule(
  {
    ...DEFAULT_OPTIONS,
    schedule: "every day 04:00",
    timeZone: town.timeZone,
    timeoutSeconds: 540,
    maxInstances: 1,
  },
  async () => {
    const now = Date.now();
    await anonymizeExpiredReports(now);
    await deleteExpiredRegistrations(now);
    await releaseDueImages(now);
    await syncAlertTopics();
  },
);
