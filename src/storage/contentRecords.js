// One record per content type holds every item that was read, by any screen.
// `syncedKeys` names the queries that the server has answered, so that an empty
// answer can be told from one that was never received.
import {
  CONTENT_TYPE_NAMES,
  getContentTitle,
} from "../../domain/content/types.js";
import { mergeById } from "../../domain/lists.js";
import { cacheStorage } from "./instances.js";
import { createStoredRecord } from "./storedRecord.js";

const MAX_SYNCED_KEYS = 60;

// In characters. The sum leaves room for the outbox in a browser's 5 M.
const SIZE_LIMITS = {
  news: 600_000,
  events: 500_000,
  guide: 1_800_000,
  infoPages: 400_000,
  team: 100_000,
  magazine: 150_000,
};

// Keeps the items nearest to today, in either direction.
function trimToSize(record, sizeLimit) {
  const now = Date.now();
  const measureAge = (item) =>
    Math.abs((item.publishedAt ?? item.endAt ?? now) - now);
  const items = [];
  let totalSize = 0;
  for (const item of [...record.items].sort(
    (a, b) => measureAge(a) - measureAge(b),
  )) {
    totalSize += JSON.stringify(item).length;
    if (totalSize > sizeLimit)
      return { items, syncedKeys: [], changeCursor: null };
    items.push(item);
  }
  return record;
}

export const contentRecords = Object.fromEntries(
  CONTENT_TYPE_NAMES.map((contentType) => [
    contentType,
    createStoredRecord({
      storage: cacheStorage,
      key: contentType,
      emptyValue: { items: [], syncedKeys: [], changeCursor: null },
      isValid: ({ items, syncedKeys }) =>
        Array.isArray(syncedKeys) &&
        items.every(
          (item) =>
            item.id && typeof getContentTitle(contentType, item) === "string",
        ),
      trim: (record) => trimToSize(record, SIZE_LIMITS[contentType]),
    }),
  ]),
);

/**
 * Stores a server answer. `isCovered(item)` tells whether the answer would have
 * included a stored item; a covered item that is absent was deleted or unpublished.
 */
export function storeContent(
  contentType,
  { items, isCovered, syncedKey, changeCursor },
) {
  const record = contentRecords[contentType];
  const stored = record.read();
  const syncedKeys = new Set([syncedKey, ...stored.syncedKeys].filter(Boolean));
  record.write({
    items: mergeById(
      stored.items.filter((item) => !isCovered(item)),
      items,
    ),
    syncedKeys: [...syncedKeys].slice(0, MAX_SYNCED_KEYS),
    changeCursor: changeCursor ?? stored.changeCursor,
  });
}

export function clearStoredContent() {
  Object.values(contentRecords).forEach((record) => record.clear());
}
