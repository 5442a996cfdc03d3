import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";
import { listVisibleStatuses } from "../../domain/content/types.js";
import { parseSnapshot } from "../../domain/documents.js";
import { documentIdSchema } from "../../domain/fieldSchemas.js";
import { fetchCount, fetchSnapshot, fetchSnapshots } from "./reads.js";

function parseItem(snapshot) {
  const { searchTokens, imageIds, ownerId, batchId, importKey, ...item } =
    parseSnapshot(snapshot);
  return item;
}

function ignoreDenial(error) {
  if (error.code !== "permission-denied") throw error;
  return null;
}

function buildVisibleQuery({ publicFirestore }, contentType, ...constraints) {
  return query(
    collection(publicFirestore, contentType),
    where("status", "in", listVisibleStatuses(contentType)),
    ...constraints.filter(Boolean),
  );
}

async function fetchItems(connection, contentType, ...constraints) {
  const snapshots = await fetchSnapshots(
    buildVisibleQuery(connection, contentType, ...constraints),
  );
  return snapshots.map(parseItem);
}

/** Returns the item, or null if it is deleted or unpublished; the rules deny both alike. */
export async function fetchVisibleItem(
  { publicFirestore },
  { contentType, id },
) {
  if (!documentIdSchema.required().isValidSync(id)) return null;
  return fetchSnapshot(doc(publicFirestore, contentType, id)).then(
    parseItem,
    ignoreDenial,
  );
}

/** `after` is the `{publishedAt, id}` of the last item of the previous page. */
export function fetchNewsPage(connection, { category, after, pageSize }) {
  return fetchItems(
    connection,
    "news",
    category && where("category", "==", category),
    orderBy("publishedAt", "desc"),
    orderBy(documentId(), "desc"),
    after && startAfter(new Date(after.publishedAt), after.id),
    limit(pageSize),
  );
}

/** Fetches the events that start before `to` and end at or after `from`, earliest end first. */
export function fetchOverlappingEvents(connection, { from, to, maxCount }) {
  return fetchItems(
    connection,
    "events",
    where("endAt", ">=", new Date(from)),
    where("startAt", "<", new Date(to)),
    // With `endAt` first in the index, past events are never scanned.
    orderBy("endAt"),
    orderBy("startAt"),
    maxCount && limit(maxCount),
  );
}

export function fetchEventsStartingFrom(
  connection,
  { from, category, associationsOnly, maxCount },
) {
  return fetchItems(
    connection,
    "events",
    category && where("category", "==", category),
    associationsOnly && where("isAssociation", "==", true),
    where("startAt", ">=", new Date(from)),
    orderBy("startAt"),
    limit(maxCount),
  );
}

/** Fetches the items updated after `changeCursor`, or all of them, and returns the next cursor. */
export async function fetchChangedItems(connection, contentType, changeCursor) {
  const snapshots = await fetchSnapshots(
    buildVisibleQuery(
      connection,
      contentType,
      changeCursor && where("updatedAt", ">", Timestamp.fromJSON(changeCursor)),
    ),
  );
  // The cursor keeps the timestamp's full precision; a rounded one would read a whole import again.
  const latestUpdate = snapshots
    .map((snapshot) => snapshot.get("updatedAt"))
    .reduce(
      (latest, updatedAt) => (updatedAt > latest ? updatedAt : latest),
      new Timestamp(0, 0),
    );
  return {
    items: snapshots.map(parseItem),
    changeCursor: snapshots.length > 0 ? latestUpdate.toJSON() : changeCursor,
  };
}

function buildIdConstraints({ startId, endId }) {
  return [
    startId && where(documentId(), ">=", startId),
    endId && where(documentId(), "<", endId),
  ];
}

export function countVisibleItems(connection, contentType, idRange = {}) {
  return fetchCount(
    buildVisibleQuery(connection, contentType, ...buildIdConstraints(idRange)),
  );
}

export function fetchItemsInIdRange(connection, contentType, idRange) {
  return fetchItems(connection, contentType, ...buildIdConstraints(idRange));
}

/** Returns those of `ids` that are no longer visible, for one read when there is none. At most 15 ids. */
export async function findRemovedIds(connection, contentType, ids) {
  // The rules deny the whole query if one of its ids is not visible.
  const visibleCount = await fetchCount(
    buildVisibleQuery(connection, contentType, where(documentId(), "in", ids)),
  ).catch(ignoreDenial);
  if (visibleCount === ids.length) return [];
  const items = await Promise.all(
    ids.map((id) => fetchVisibleItem(connection, { contentType, id })),
  );
  return ids.filter((_, index) => items[index] === null);
}
