// Every report increments one counter document. Transactions on it time out on
// locks under load, so each instance commits one report at a time, as a batch
// with preconditions, and retries when another instance got there first.
import { setTimeout as sleep } from "node:timers/promises";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { parseSnapshot } from "../../../domain/documents.js";
import {
  DAILY_REPORT_LIMIT,
  getQuotaRetryTime,
  listCountedTimes,
} from "../../../domain/reports/quota.js";
import { buildReference } from "../../../domain/reports/reference.js";
import { DAY_MS, getTownYear } from "../../../domain/townTime.js";
import { encodePhoto } from "../images/encodePhoto.js";
import { addImageDocuments } from "../images/imageDocuments.js";
import { firestore } from "../common/admin.js";
import { Refusal } from "../common/Refusal.js";

const COMMIT_TIMEOUT_MS = 45_000;
const MAX_RETRY_DELAY_MS = 150;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

export const INITIAL_REPORT_FIELDS = {
  status: "received",
  serviceKey: null,
  history: [],
  hasPersonalData: true,
  closedAt: null,
  resolutionMs: null,
};

const enqueueCommit = pLimit(1);

/** Reads what a commit depends on. Throws a Refusal if a new report would exceed the quota. */
async function readCommitState({ id, deviceId, now }) {
  const year = getTownYear(now);
  const [report, counter, quota] = await firestore.getAll(
    firestore.collection("reports").doc(id),
    firestore.collection("reportCounters").doc(String(year)),
    firestore.collection("reportQuotas").doc(deviceId),
  );

  const sentTimes = listCountedTimes(
    parseSnapshot(quota)?.sentTimes ?? [],
    now,
  );
  const retryAt = getQuotaRetryTime(sentTimes, now);
  if (retryAt && !report.exists) {
    throw new Refusal("resource-exhausted", "dailyLimit", {
      max: DAILY_REPORT_LIMIT,
      retryAt,
    });
  }
  return { year, report, counter, quota, sentTimes };
}

function writeIfUnchanged(batch, snapshot, data) {
  if (snapshot.exists)
    batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, data);
}

async function commitReport({ id, deviceId, now, fields, encodedPhotos }) {
  const { year, report, counter, quota, sentTimes } = await readCommitState({
    id,
    deviceId,
    now,
  });
  if (report.exists) return report.get("reference");

  const lastNumber = (counter.get("lastNumber") ?? 0) + 1;
  const reference = buildReference(year, lastNumber);
  const batch = firestore.batch();
  writeIfUnchanged(batch, counter, { lastNumber });
  writeIfUnchanged(batch, quota, {
    sentTimes: [...sentTimes, now].map((sentAt) => new Date(sentAt)),
    expiresAt: new Date(now + DAY_MS),
  });
  batch.create(report.ref, {
    ...INITIAL_REPORT_FIELDS,
    ...fields,
    reference,
    deviceId,
    photoUrls: encodedPhotos.map((photo) =>
      addImageDocuments(batch, photo, { reportId: id, deviceId }),
    ),
    createdAt: new Date(now),
    updatedAt: FieldValue.serverTimestamp(),
  });
  await batch.commit();
  return reference;
}

async function commitWithRetry(submission, deadline) {
  while (Date.now() < deadline) {
    try {
      return await commitReport(submission);
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) throw error;
      await sleep(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
  throw new Refusal("unavailable", "serverBusy");
}

/** Stores a validated report received at `now`, and returns its reference. A known `id` only returns its reference. */
export async function storeReport(
  { id, photos, ...fields },
  { deviceId, now },
) {
  const deadline = Date.now() + COMMIT_TIMEOUT_MS;
  if (photos.length > 0) {
    // A retry or an over-quota request is answered without decoding its photos.
    const { report } = await readCommitState({ id, deviceId, now });
    if (report.exists) return report.get("reference");
  }
  const encodedPhotos = await Promise.all(photos.map(encodePhoto));
  return enqueueCommit(() =>
    commitWithRetry({ id, deviceId, now, fields, encodedPhotos }, deadline),
  );
}
