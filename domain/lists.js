export function splitIntoChunks(items, chunkSize) {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns `items` with each of `updates` replacing the item that has its id, or added. */
export function mergeById(items, updates) {
  return [
    ...new Map([...items, ...updates].map((item) => [item.id, item])).values(),
  ];
}
