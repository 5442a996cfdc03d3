import { sendReport } from "../firebase/deviceData.js";
import { createAppStore } from "../redux/store.js";
import { clearStoredContent } from "../storage/contentRecords.js";
import { outboxStorage } from "../storage/instances.js";
import { createOutboxEntries } from "../storage/outboxEntries.js";
import { createOutbox } from "./outbox.js";

/** Builds the outbox and the store around what an entry point hands in. Starts nothing. */
export function createServices({ platform, connection, pushService }) {
  const outbox = createOutbox({
    entries: createOutboxEntries(outboxStorage, clearStoredContent),
    photoStore: platform.photoStore,
    sendReport: (report, signal) => sendReport(connection, report, signal),
  });
  const services = { platform, connection, pushService, outbox };
  return { ...services, ...createAppStore(services) };
}
