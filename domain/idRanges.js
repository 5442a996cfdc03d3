// An id range is `{startId, endId}`: half-open, and unbounded on a side whose id is undefined.
// Ids are ASCII, so JavaScript orders them as Firestore does.

/** Returns adjacent ranges that cover every possible id, each holding at most `rangeSize` of `ids`. */
export function splitIntoIdRanges(ids, rangeSize) {
  const boundaries = [...ids]
    .sort()
    .filter((_, index) => index > 0 && index % rangeSize === 0);
  return [undefined, ...boundaries].map((startId, index) => ({
    startId,
    endId: boundaries[index],
  }));
}

export function isInIdRange(id, { startId, endId }) {
  return (!startId || id >= startId) && (!endId || id < endId);
}
