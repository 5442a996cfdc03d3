import { convertInstantsToDates } from "../documents.js";
import { findImageIds } from "../images.js";
import { buildSearchTokens } from "../search.js";
import { getContentTitle } from "./types.js";

function listContentImageIds(fields) {
  return findImageIds(Object.values(fields).join(" "));
}

/**
 * Returns the Firestore data for validated `fields`, with the derived
 * `searchTokens` and `imageIds`. The caller adds `status`, `ownerId` and `updatedAt`.
 */
export function buildContentData(contentType, fields) {
  return {
    ...convertInstantsToDates(fields),
    searchTokens: buildSearchTokens(getContentTitle(contentType, fields)),
    imageIds: listContentImageIds(fields),
  };
}
