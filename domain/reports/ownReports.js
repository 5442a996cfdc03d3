const ENTRY_STATUSES = {
  queued: "queued",
  refused: "refused",
  sent: "received",
};

function convertEntry({
  id,
  report,
  createdAt,
  state,
  reference = null,
  error = null,
  photoIds,
}) {
  return {
    ...report,
    id,
    createdAt,
    reference,
    error,
    status: ENTRY_STATUSES[state],
    history: [],
    photoUrls: [],
    localPhotoIds: photoIds,
  };
}

/**
 * Merges outbox entries and the server's reports by id: unsent ones first, then newest first.
 * An unsent report has no reference, and the status "queued" or "refused".
 */
export function mergeOwnReports(outboxEntries, serverReports) {
  const reportsById = new Map(
    outboxEntries.map((entry) => [entry.id, convertEntry(entry)]),
  );
  for (const report of serverReports) {
    const localPhotoIds = reportsById.get(report.id)?.localPhotoIds ?? [];
    // Once a handler has removed a photo, the local files no longer match the report.
    const hasSamePhotos = localPhotoIds.length === report.photoUrls.length;
    reportsById.set(report.id, {
      ...report,
      localPhotoIds: hasSamePhotos ? localPhotoIds : [],
    });
  }
  return [...reportsById.values()].sort(
    (a, b) =>
      Boolean(a.reference) - Boolean(b.reference) || b.createdAt - a.createdAt,
  );
}
