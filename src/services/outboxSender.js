import { DAY_MS } from "../../domain/townTime.js";
import { serializeError } from "../firebase/errors.js";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const MIN_QUOTA_DELAY_MS = 60_000;
// After this many server errors on one entry, the entries behind it are tried too.
const MAX_BLOCKING_FAILURES = 5;

// `retryAt` comes from the server's clock, which the device's can be far from.
function clampRetryTime(retryAt) {
  const now = Date.now();
  return Math.min(Math.max(retryAt, now + MIN_QUOTA_DELAY_MS), now + DAY_MS);
}

/**
 * Creates the sender, which delivers `entries` oldest first, one at a time.
 * "Sending" is never stored: an interrupted entry is still "queued" at the next
 * launch, and the server recognises its id.
 */
export function createOutboxSender({ entries, photoStore, sendReport }) {
  const serverErrorCounts = new Map();
  // When each entry over the daily limit is next tried. Not stored, so that a
  // wrong device clock cannot hold an entry back beyond the next launch.
  const quotaRetryTimes = new Map();
  let activeRun = null;
  let activeRequest = null;
  let isRerunRequested = false;
  let isStopped = false;
  let retryTimer;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function isPending({ state, error }) {
    return state === "queued" || Boolean(error?.retryAt);
  }

  function isDue(entry) {
    return (
      isPending(entry) && Date.now() >= (quotaRetryTimes.get(entry.id) ?? 0)
    );
  }

  function updateEntry(id, fields) {
    const entry = entries.find(id);
    if (entry) entries.save({ ...entry, ...fields });
  }

  /** Sends `entry` and stores the outcome. Throws unless the server accepted or refused it. */
  async function sendEntry({ id, report, photoIds }) {
    activeRequest = { id, controller: new AbortController() };
    const { signal } = activeRequest.controller;
    try {
      // A photo whose file no longer exists must not hold the report back.
      const photos = (
        await Promise.all(photoIds.map(photoStore.readBase64))
      ).filter(Boolean);
      const { reference } = await sendReport({ ...report, id, photos }, signal);
      updateEntry(id, { state: "sent", reference, error: null });
    } catch (thrown) {
      const error = serializeError(thrown);
      if (error.code !== "refused") throw thrown;
      if (error.retryAt) quotaRetryTimes.set(id, clampRetryTime(error.retryAt));
      updateEntry(id, { state: "refused", error });
    } finally {
      activeRequest = null;
    }
  }

  function blocksLaterEntries(id, error) {
    // Deleting an entry aborts its request, which is not a network failure.
    if (!entries.find(id)) return false;
    if (serializeError(error).code !== "failed") return true;
    serverErrorCounts.set(id, (serverErrorCounts.get(id) ?? 0) + 1);
    return serverErrorCounts.get(id) < MAX_BLOCKING_FAILURES;
  }

  async function sendDueEntries() {
    for (const { id } of entries.list().filter(isDue)) {
      // Read again: the resident can delete an entry while an earlier one is being sent.
      const entry = entries.find(id);
      if (!entry || isStopped) continue;
      try {
        await sendEntry(entry);
        retryDelayMs = MIN_RETRY_DELAY_MS;
      } catch (error) {
        if (blocksLaterEntries(id, error)) return;
      }
    }
  }

  async function runUntilIdle() {
    while (isRerunRequested) {
      isRerunRequested = false;
      await sendDueEntries();
    }
    activeRun = null;
    if (!isStopped && entries.list().some(isPending)) {
      retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  /** Tries every due entry, and resolves when the sender is idle. */
  function flush() {
    clearTimeout(retryTimer);
    isRerunRequested = true;
    activeRun ??= runUntilIdle();
    return activeRun;
  }

  /** Like flush, but first abandons a request that began on a connection that has since dropped. */
  function restart() {
    activeRequest?.controller.abort();
    retryDelayMs = MIN_RETRY_DELAY_MS;
    return flush();
  }

  function abortEntry(id) {
    quotaRetryTimes.delete(id);
    if (activeRequest?.id === id) activeRequest.controller.abort();
  }

  function start() {
    isStopped = false;
    return flush();
  }

  /** Sends nothing more, even on flush, until `start` is called. */
  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    activeRequest?.controller.abort();
  }

  return { start, flush, restart, abortEntry, stop };
}
