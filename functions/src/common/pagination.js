/** Yields the snapshots of `query` in pages of `pageSize`, so that memory stays bounded. */
export async function* iteratePages(query, pageSize) {
  const pageQuery = query.limit(pageSize);
  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) return;
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
}
