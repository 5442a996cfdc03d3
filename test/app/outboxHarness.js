import { afterEach, beforeEach, mock } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createOutbox } from "../../src/services/outbox.js";
import { createOutboxEntries } from "../../src/storage/outboxEntries.js";
import { createFakeReportServer, LATENCY_MS } from "./fakeReportServer.js";
import { createMemoryStorage } from "./memoryStorage.js";

export const START_TIME = Date.parse("2027-06-15T10:00Z");

export function installMockTimers() {
  beforeEach(() =>
    mock.timers.enable({ apis: ["setTimeout", "Date"], now: START_TIME }),
  );
  afterEach(() => mock.timers.reset());
}

/** Advances the mock clock, and lets promises settle after each `stepMs`. */
export async function advanceTime(durationMs, stepMs = LATENCY_MS) {
  await setImmediate();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    mock.timers.tick(stepMs);
    await setImmediate();
  }
}

/** Builds an outbox as a launch of the app does. Pass earlier parts to simulate a relaunch. */
export function launchOutbox({
  network = "offline",
  server = createFakeReportServer(network),
  storage = createMemoryStorage(),
  photos = new Map(),
  freeSpace = () => {},
} = {}) {
  const outbox = createOutbox({
    entries: createOutboxEntries(storage, freeSpace),
    photoStore: {
      readBase64: async (photoId) => photos.get(photoId),
      remove: async (photoId) => photos.delete(photoId),
    },
    sendReport: server.sendReport,
  });

  /** Submits a report with two photos. Resolves to "accepted" or the reason of the error. */
  function submitReport(id) {
    const photoIds = [`${id}1`, `${id}2`];
    for (const photoId of photoIds) photos.set(photoId, `jpeg ${photoId}`);
    return outbox.submit({ id, photoIds, report: { category: "litter" } }).then(
      () => "accepted",
      (error) => error.toJSON().reason,
    );
  }

  /** Submits each of `ids` offline, then restores the network without telling the outbox. */
  async function queueReports(...ids) {
    server.network = "offline";
    for (const id of ids) await submitReport(id);
    server.network = "online";
  }

  return { outbox, server, storage, photos, submitReport, queueReports };
}
