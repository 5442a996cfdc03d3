import { randomUUID } from "node:crypto";
import { buildImageUrl } from "../../../domain/images.js";
import { firestore } from "../common/admin.js";

export const IMAGE_SIZES = ["full", "thumb"];

export function getImageRef(imageId, size) {
  return firestore.collection("images").doc(`${imageId}_${size}`);
}

/**
 * Adds one document per size of `encodedPhoto` to `batch`, and returns the image URL.
 * A `deviceId` in `fields` makes the image private to that device and to handlers.
 */
export function addImageDocuments(batch, encodedPhoto, fields) {
  const imageId = randomUUID();
  for (const size of IMAGE_SIZES) {
    batch.create(getImageRef(imageId, size), {
      ...fields,
      imageId,
      jpeg: encodedPhoto[size],
    });
  }
  return buildImageUrl(imageId);
}

/** `writer` is a batch or a transaction. */
export function deleteImageDocuments(writer, imageId) {
  for (const size of IMAGE_SIZES) writer.delete(getImageRef(imageId, size));
}
