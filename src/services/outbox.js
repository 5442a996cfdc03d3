// Every report is written to the device first and sent from there. An entry is
// {id, sequence, createdAt, report, photoIds, state, reference, error}, and its
// state is "queued", "refused" or "sent". A sent entry keeps the local photos.
import { AppError } from "../../domain/AppError.js";
import { createOutboxSender } from "./outboxSender.js";

const SUBMIT_WAIT_MS = 6000;
const KEPT_SENT_ENTRY_COUNT = 30;

function waitAtMost(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

export function createOutbox({ entries, photoStore, sendReport }) {
  const sender = createOutboxSender({ entries, photoStore, sendReport });
  const pendingSubmits = new Map();

  function enqueue({ id, report, photoIds }) {
    if (entries.find(id)) return;
    const sequence = (entries.list().at(-1)?.sequence ?? 0) + 1;
    try {
      entries.save({
        id,
        sequence,
        createdAt: Date.now(),
        report,
        photoIds,
        state: "queued",
      });
    } catch {
      throw new AppError("failed", { reason: "storageFull" });
    }
  }

  function dequeue(id) {
    sender.abortEntry(id);
    entries.remove(id);
  }

  async function enqueueAndWait(submission) {
    enqueue(submission);
    await waitAtMost(sender.flush(), SUBMIT_WAIT_MS);

    const error = entries.find(submission.id)?.error;
    if (error) {
      dequeue(submission.id);
      throw new AppError(error.code, error);
    }
  }

  /**
   * Queues a report and waits briefly for the server. If it is refused meanwhile,
   * the entry is removed and the refusal thrown; the photos stay with the form.
   * Concurrent calls with the same id share one outcome.
   */
  function submit(submission) {
    const { id } = submission;
    if (!pendingSubmits.has(id))
      pendingSubmits.set(
        id,
        enqueueAndWait(submission).finally(() => pendingSubmits.delete(id)),
      );
    return pendingSubmits.get(id);
  }

  async function remove(id) {
    const photoIds = entries.find(id)?.photoIds ?? [];
    dequeue(id);
    await Promise.all(photoIds.map(photoStore.remove));
  }

  /** Removes the oldest sent entries among `storedReportIds`; their photos then come from the server. */
  async function prune(storedReportIds) {
    const sentEntries = entries
      .list()
      .filter(
        ({ id, state }) => state === "sent" && storedReportIds.includes(id),
      );
    await Promise.all(
      sentEntries.slice(0, -KEPT_SENT_ENTRY_COUNT).map(({ id }) => remove(id)),
    );
  }

  const { find, list, subscribe } = entries;
  const { start, flush, restart, stop } = sender;
  return {
    find,
    list,
    subscribe,
    submit,
    remove,
    prune,
    start,
    flush,
    restart,
    stop,
  };
}
