// The functions date everything at the time of the call, so reports with a past
// are written directly, in the form that the functions give them.
import "../../test/emulator/environment.js";
import { randomUUID } from "node:crypto";
import { convertInstantsToDates } from "../../domain/documents.js";
import { buildReference } from "../../domain/reports/reference.js";
import { buildStatusFields } from "../../domain/reports/status.js";
import { getTownYear } from "../../domain/townTime.js";
import { encodePhoto } from "../../functions/src/images/encodePhoto.js";
import { addImageDocuments } from "../../functions/src/images/imageDocuments.js";
import { buildPublicHistoryLine } from "../../functions/src/reports/commitReportEvent.js";
import { INITIAL_REPORT_FIELDS } from "../../functions/src/reports/storeReport.js";
import { firestore } from "../../functions/src/common/admin.js";
import { splitIntoChunks } from "../../domain/lists.js";

async function addPastReport(
  batch,
  { id, photos = [], changes = [], ...fields },
  staffId,
) {
  const report = {
    ...INITIAL_REPORT_FIELDS,
    deviceId: randomUUID(),
    updatedAt: fields.createdAt,
    ...fields,
  };
  const encodedPhotos = await Promise.all(photos.map(encodePhoto));
  report.photoUrls = encodedPhotos.map((photo) =>
    addImageDocuments(batch, photo, {
      reportId: id,
      deviceId: report.deviceId,
    }),
  );

  for (const { toStatus, publicReply = null, at } of changes) {
    const eventRef = firestore.collection("reportEvents").doc();
    const event = {
      type: "status",
      reportId: id,
      staffId,
      fromStatus: report.status,
      toStatus,
      publicReply,
      at: new Date(at),
    };
    batch.create(eventRef, event);
    Object.assign(report, buildStatusFields(report, toStatus, at), {
      history: [...report.history, buildPublicHistoryLine(eventRef.id, event)],
      updatedAt: at,
    });
  }
  batch.create(
    firestore.collection("reports").doc(id),
    convertInstantsToDates(report),
  );
}

/**
 * Writes `reports`, oldest first, to a database that has none, and returns them
 * with their `id` and `reference`. `changes` lists `{toStatus, publicReply, at}`.
 */
export async function writePastReports(reports, staffId) {
  const lastNumbers = {};
  const numberedReports = reports.map((report) => {
    const year = getTownYear(report.createdAt);
    lastNumbers[year] = (lastNumbers[year] ?? 0) + 1;
    return {
      ...report,
      id: randomUUID(),
      reference: buildReference(year, lastNumbers[year]),
    };
  });

  for (const chunk of splitIntoChunks(numberedReports, 100)) {
    const batch = firestore.batch();
    await Promise.all(
      chunk.map((report) => addPastReport(batch, report, staffId)),
    );
    await batch.commit();
  }
  for (const [year, lastNumber] of Object.entries(lastNumbers)) {
    await firestore.collection("reportCounters").doc(year).set({ lastNumber });
  }
  return numberedReports;
}
