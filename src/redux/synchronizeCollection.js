import { isInIdRange, splitIntoIdRanges } from "../../domain/idRanges.js";
import {
  countVisibleItems,
  fetchChangedItems,
  fetchItemsInIdRange,
} from "../firebase/publicContent.js";
import { contentRecords, storeContent } from "../storage/contentRecords.js";

export const WHOLE_COLLECTION_KEY = "all";
const ID_RANGE_SIZE = 100;

/** Fetches the items of `idRange` again if the server has a different number of them. */
async function repairIdRange(connection, contentType, idRange) {
  const isCovered = ({ id }) => isInIdRange(id, idRange);
  const serverCount = await countVisibleItems(connection, contentType, idRange);
  if (
    contentRecords[contentType].read().items.filter(isCovered).length ===
    serverCount
  )
    return;
  const items = await fetchItemsInIdRange(connection, contentType, idRange);
  storeContent(contentType, { items, isCovered });
}

/**
 * Brings a collection that is stored whole up to date, for two reads if nothing
 * changed: one finds edits, and a count reveals deleted or unpublished items.
 */
export async function synchronizeCollection(connection, contentType) {
  const record = contentRecords[contentType];
  const { changeCursor } = record.read();
  if (!changeCursor) {
    const collection = await fetchChangedItems(connection, contentType, null);
    storeContent(contentType, {
      ...collection,
      isCovered: () => true,
      syncedKey: WHOLE_COLLECTION_KEY,
    });
    return;
  }

  const [changes, serverCount] = await Promise.all([
    fetchChangedItems(connection, contentType, changeCursor),
    countVisibleItems(connection, contentType),
  ]);
  if (changes.items.length > 0)
    storeContent(contentType, { ...changes, isCovered: () => false });

  const ids = record.read().items.map(({ id }) => id);
  if (ids.length === serverCount) return;
  await Promise.all(
    splitIntoIdRanges(ids, ID_RANGE_SIZE).map((idRange) =>
      repairIdRange(connection, contentType, idRange),
    ),
  );
}
