import { fetchNewsPage } from "../firebase/publicContent.js";
import { contentRecords, storeContent } from "../storage/contentRecords.js";
import { api } from "./api.js";
import { defineStoredQuery } from "./storedQuery.js";

// The same order as the server's: newest first, then by descending id.
function compareNews(a, b) {
  if (a.publishedAt !== b.publishedAt) return b.publishedAt - a.publishedAt;
  if (a.id === b.id) return 0;
  return a.id < b.id ? 1 : -1;
}

function isInCategory(item, category) {
  return !category || item.category === category;
}

function isAfterCursor(item, after) {
  return !after || compareNews(item, after) > 0;
}

function selectPages({ items, syncedKeys }, { category, after, pageSize }) {
  const sortedItems = items
    .filter((item) => isInCategory(item, category))
    .sort(compareNews);
  if (
    sortedItems.length === 0 &&
    !syncedKeys.includes(`category:${category ?? ""}`)
  )
    return undefined;

  const endIndex =
    sortedItems.filter((item) => !isAfterCursor(item, after)).length + pageSize;
  return {
    items: sortedItems.slice(0, endIndex),
    hasMore: sortedItems.length >= endIndex,
  };
}

async function synchronizePage(connection, { category, after, pageSize }) {
  const items = await fetchNewsPage(connection, { category, after, pageSize });
  const isLastPage = items.length < pageSize;
  storeContent("news", {
    items,
    syncedKey: `category:${category ?? ""}`,
    isCovered: (item) =>
      isInCategory(item, category) &&
      isAfterCursor(item, after) &&
      (isLastPage || !isAfterCursor(item, items.at(-1))),
  });
}

export const { useGetNewsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Fetches the page after the cursor `after`; its data holds that page and all earlier ones. */
    getNews: build.query(
      defineStoredQuery({
        getRecord: () => contentRecords.news,
        select: selectPages,
        synchronize: synchronizePage,
      }),
    ),
  }),
});
