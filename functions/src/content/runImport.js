import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { buildContentData } from "../../../domain/content/document.js";
import { parseSnapshot } from "../../../domain/documents.js";
import { splitIntoChunks } from "../../../domain/lists.js";
import { planImport } from "../importing/planImport.js";
import { firestore } from "../common/admin.js";
import { Refusal } from "../common/Refusal.js";

// A commit holds a few megabytes, and an item's text can reach 60 KB.
const ITEMS_PER_COMMIT = 50;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

const limitCommits = pLimit(4);

// The preconditions stop an import from overwriting what changed after it was planned.
async function writeRows(
  rows,
  { contentType, snapshotsById, editorId, batchId },
) {
  const batch = firestore.batch();
  for (const { action, id, importKey, fields } of rows) {
    const itemRef = firestore.collection(contentType).doc(id);
    const data = {
      ...buildContentData(contentType, fields),
      importKey,
      updatedAt: FieldValue.serverTimestamp(),
    };
    if (action === "create")
      batch.create(itemRef, {
        ...data,
        batchId,
        status: "draft",
        ownerId: editorId,
      });
    else
      batch.update(itemRef, data, {
        lastUpdateTime: snapshotsById.get(id).updateTime,
      });
  }
  try {
    await batch.commit();
  } catch (error) {
    throw CONFLICT_CODES.includes(error.code)
      ? new Refusal("aborted", "importConflict")
      : error;
  }
}

async function countBatchItems(contentType, batchId) {
  const snapshot = await firestore
    .collection(contentType)
    .where("batchId", "==", batchId)
    .count()
    .get();
  return snapshot.data().count;
}

/**
 * Plans `rows` against the `existingSnapshots`. Without `batchId`, returns the
 * plan as a preview; with it, writes the plan and returns its counts.
 */
export async function runImport({
  contentType,
  rows,
  existingSnapshots,
  editorId,
  batchId,
}) {
  const plan = planImport({
    contentType,
    rows,
    editorId,
    existingItems: existingSnapshots.map(parseSnapshot),
  });
  const counts = { create: 0, update: 0, skip: 0 };
  for (const { action } of plan) counts[action] += 1;
  if (!batchId)
    return {
      counts,
      rows: plan.map(({ id, importKey, fields, ...summary }) => summary),
    };

  const snapshotsById = new Map(
    existingSnapshots.map((snapshot) => [snapshot.id, snapshot]),
  );
  const chunks = splitIntoChunks(
    plan.filter(({ action }) => action !== "skip"),
    ITEMS_PER_COMMIT,
  );
  await Promise.all(
    chunks.map((chunk) =>
      limitCommits(() =>
        writeRows(chunk, { contentType, snapshotsById, editorId, batchId }),
      ),
    ),
  );
  return { counts, draftCount: await countBatchItems(contentType, batchId) };
}
