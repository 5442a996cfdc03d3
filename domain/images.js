// A stored image URL is relative to the functions' base URL, so that no
// document embeds the address of a deployment.
import {
  buildBase64Schema,
  buildPatternSchema,
  uuidSchema,
} from "./fieldSchemas.js";
import { mapValues } from "./objects.js";
import { array, object } from "./validation.js";

export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_IMAGES_PER_ITEM = 40;

const IMAGE_URL_PREFIX = "image?id=";

export const imageUrlSchema = buildPatternSchema(/^image\?id=[0-9a-f-]{36}$/);
export const photoSchema = buildBase64Schema(MAX_PHOTO_BYTES, "photoTooLarge");

export const imageUploadSchema = object({ photo: photoSchema }).noUnknown();

export const imageReleaseSchema = object({
  imageIds: array(uuidSchema.required()).max(MAX_IMAGES_PER_ITEM).required(),
}).noUnknown();

export function buildImageUrl(imageId) {
  return IMAGE_URL_PREFIX + imageId;
}

export function getImageId(imageUrl) {
  return imageUrl.slice(IMAGE_URL_PREFIX.length);
}

export function isTownImageUrl(url) {
  return imageUrlSchema.required().isValidSync(url, { strict: true });
}

/** Returns the distinct ids of the image URLs that occur anywhere in `text`. */
export function findImageIds(text) {
  return [...new Set(text.match(/image\?id=[0-9a-f-]{36}/g) ?? [])].map(
    getImageId,
  );
}

/** Returns `fields` without the images `imageIds`, whether a field holds their URL or Markdown. */
export function removeImages(fields, imageIds = []) {
  const imageUrls = imageIds.map(buildImageUrl);
  function removeFromValue(value) {
    if (typeof value !== "string") return value;
    if (imageUrls.includes(value)) return null;
    return value.replace(/!\[.*?]\((.*?)\)/g, (markup, url) =>
      imageUrls.includes(url) ? "" : markup,
    );
  }
  return mapValues(fields, removeFromValue);
}
