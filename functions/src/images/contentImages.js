// The editor releases an image as soon as an item stops using it. `checkAt`
// schedules a periodic check for abandoned uploads and releases that never arrived.
import { CONTENT_TYPE_NAMES } from "../../../domain/content/types.js";
import { DAY_MS } from "../../../domain/townTime.js";
import { firestore } from "../common/admin.js";
import { iteratePages } from "../common/pagination.js";
import { encodePhoto } from "./encodePhoto.js";
import {
  addImageDocuments,
  deleteImageDocuments,
  getImageRef,
  IMAGE_SIZES,
} from "./imageDocuments.js";

const CHECK_INTERVAL_MS = 60 * DAY_MS;

function getNextCheckDate() {
  return new Date(Date.now() + CHECK_INTERVAL_MS);
}

export async function storeContentImage(base64) {
  const batch = firestore.batch();
  const imageUrl = addImageDocuments(batch, await encodePhoto(base64), {
    checkAt: getNextCheckDate(),
  });
  await batch.commit();
  return imageUrl;
}

async function isImageUsed(imageId) {
  const results = await Promise.all(
    CONTENT_TYPE_NAMES.map((contentType) =>
      firestore
        .collection(contentType)
        .where("imageIds", "array-contains", imageId)
        .select()
        .limit(1)
        .get(),
    ),
  );
  return results.some((items) => !items.empty);
}

/** Deletes the content image `imageId` unless an item uses it. Ignores a report's photo. */
export async function releaseContentImage(imageId) {
  const [snapshot] = await firestore.getAll(getImageRef(imageId, "thumb"), {
    fieldMask: ["checkAt"],
  });
  if (!snapshot.get("checkAt")) return;

  const batch = firestore.batch();
  if (await isImageUsed(imageId)) {
    for (const size of IMAGE_SIZES) {
      batch.update(getImageRef(imageId, size), { checkAt: getNextCheckDate() });
    }
  } else {
    deleteImageDocuments(batch, imageId);
  }
  await batch.commit();
}

export async function releaseDueImages(now) {
  const dueImages = firestore
    .collection("images")
    .where("checkAt", "<=", new Date(now))
    .select("imageId", "checkAt");
  for await (const page of iteratePages(dueImages, 200)) {
    for (const imageId of new Set(
      page.map((snapshot) => snapshot.get("imageId")),
    )) {
      await releaseContentImage(imageId);
    }
  }
}
