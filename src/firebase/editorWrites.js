// Writes use transactions because a transaction fails when offline. A plain
// write would wait in the SDK's queue and be applied at some later time.
import { doc, runTransaction, serverTimestamp } from "firebase/firestore";
import { AppError } from "../../domain/AppError.js";
import { buildContentData } from "../../domain/content/document.js";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { rejectOnTimeout } from "./errors.js";
import { callAsStaff } from "./functions.js";

const WRITE_TIMEOUT_MS = 10_000;

/** Runs `write(transaction, storedData)` on an item that is new or the caller's own, then releases the images not in `keptImageIds`, if given. */
async function writeOwnItem(
  connection,
  { contentType, id, keptImageIds },
  write,
) {
  const { auth, firestore } = connection.staff;

  async function runAttempt(transaction) {
    const storedData = (
      await transaction.get(doc(firestore, contentType, id))
    ).data();
    if (storedData && storedData.ownerId !== auth.currentUser.uid) {
      throw new AppError("refused", { reason: "notOwner" });
    }
    write(transaction, storedData);
    return storedData?.imageIds ?? [];
  }
  const previousImageIds = await rejectOnTimeout(
    runTransaction(firestore, runAttempt, { maxAttempts: 2 }),
    WRITE_TIMEOUT_MS,
    "offline",
  );

  const imageIds = previousImageIds.filter(
    (imageId) => keptImageIds && !keptImageIds.includes(imageId),
  );
  // If this call fails, the daily function finds the unused images.
  if (imageIds.length > 0)
    callAsStaff(connection, "releaseImages", { imageIds }).catch(() => {});
}

/** Saves `fields` as item `id`. Each of `repeats` becomes another item, in the batch `batchId`. */
export function saveContentItem(
  connection,
  { contentType, id, status, fields, repeats = [], batchId },
) {
  const { auth, firestore } = connection.staff;

  function buildData(itemFields) {
    return {
      ...buildContentData(contentType, itemFields),
      ...(repeats.length > 0 && { batchId }),
      status,
      ownerId: auth.currentUser.uid,
      updatedAt: serverTimestamp(),
    };
  }

  const data = buildData(fields);
  return writeOwnItem(
    connection,
    { contentType, id, keptImageIds: data.imageIds },
    (transaction, storedData) => {
      // The current time sorts a new item after all the others.
      const order = !storedData &&
        CONTENT_TYPES[contentType].isOrdered && { order: Date.now() };
      transaction.set(
        doc(firestore, contentType, id),
        { ...data, ...order },
        { merge: true },
      );
      for (const [index, repeat] of repeats.entries()) {
        transaction.set(
          doc(firestore, contentType, `${batchId}-${index}`),
          buildData(repeat),
        );
      }
    },
  );
}

export function setContentStatus(connection, { contentType, id, status }) {
  return writeOwnItem(connection, { contentType, id }, (transaction) =>
    transaction.update(doc(connection.staff.firestore, contentType, id), {
      status,
      updatedAt: serverTimestamp(),
    }),
  );
}

export function deleteContentItem(connection, { contentType, id }) {
  return writeOwnItem(
    connection,
    { contentType, id, keptImageIds: [] },
    (transaction) =>
      transaction.delete(doc(connection.staff.firestore, contentType, id)),
  );
}
