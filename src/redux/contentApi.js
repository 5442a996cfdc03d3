import { splitIntoChunks } from "../../domain/lists.js";
import { fetchVisibleItem, findRemovedIds } from "../firebase/publicContent.js";
import { contentRecords, storeContent } from "../storage/contentRecords.js";
import { api, defineMutation } from "./api.js";
import { defineStoredQuery } from "./storedQuery.js";
import {
  synchronizeCollection,
  WHOLE_COLLECTION_KEY,
} from "./synchronizeCollection.js";

// Two statuses times fifteen ids is Firestore's limit of thirty disjunctions.
const ID_CHUNK_SIZE = 15;

async function synchronizeItem(connection, { contentType, id }) {
  const item = await fetchVisibleItem(connection, { contentType, id });
  storeContent(contentType, {
    items: item ? [item] : [],
    isCovered: (stored) => stored.id === id,
  });
}

async function dropRemovedItems(connection, contentType) {
  const { items, changeCursor } = contentRecords[contentType].read();
  if (changeCursor) return synchronizeCollection(connection, contentType);

  const idChunks = splitIntoChunks(
    items.map((item) => item.id),
    ID_CHUNK_SIZE,
  );
  const removedIds = (
    await Promise.all(
      idChunks.map((ids) => findRemovedIds(connection, contentType, ids)),
    )
  ).flat();
  if (removedIds.length > 0) {
    storeContent(contentType, {
      items: [],
      isCovered: (item) => removedIds.includes(item.id),
    });
  }
}

export const {
  useGetCollectionQuery,
  useGetContentItemQuery,
  usePruneStoredContentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** All visible items of "guide", "infoPages", "team" or "magazine". */
    getCollection: build.query(
      defineStoredQuery({
        getRecord: (contentType) => contentRecords[contentType],
        select: ({ items, syncedKeys }) =>
          items.length > 0 || syncedKeys.includes(WHOLE_COLLECTION_KEY)
            ? items
            : undefined,
        synchronize: synchronizeCollection,
      }),
    ),

    /** One item of any type, or null when it is deleted or unpublished. */
    getContentItem: build.query(
      defineStoredQuery({
        getRecord: ({ contentType }) => contentRecords[contentType],
        select: ({ items }, { id }) => items.find((item) => item.id === id),
        synchronize: synchronizeItem,
      }),
    ),

    /** Checks every stored item, including those that no open screen shows. */
    pruneStoredContent: build.mutation(
      defineMutation(async (connection) => {
        await Promise.all(
          Object.keys(contentRecords).map((contentType) =>
            dropRemovedItems(connection, contentType),
          ),
        );
      }),
    ),
  }),
});
