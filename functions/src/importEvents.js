import { getDayInterval } from "../../domain/content/events.js";
import { calendarImportSchema } from "../../domain/content/imports.js";
import { runImport } from "./content/runImport.js";
import { getImportId } from "./importing/planImport.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";

/** Reads the events of the period, and those imported earlier whose date has since left it. */
async function readCandidateEvents(rows, { firstDay, lastDay }) {
  const events = firestore.collection("events");
  const { docs } = await events
    .where("endAt", ">=", new Date(getDayInterval(firstDay).from))
    .where("startAt", "<", new Date(getDayInterval(lastDay).to))
    .get();

  const otherIds = new Set(
    rows
      .filter((row) => row.importKey)
      .map((row) => getImportId(row.importKey)),
  );
  for (const { id } of docs) otherIds.delete(id);
  if (otherIds.size === 0) return docs;
  const others = await firestore.getAll(
    ...[...otherIds].map((id) => events.doc(id)),
  );
  return [...docs, ...others.filter((snapshot) => snapshot.exists)];
}

export const importEvents = defineCallable(
  {
    role: "editor",
    schema: calendarImportSchema,
    memory: "1GiB",
    concurrency: 2,
    timeoutSeconds: 180,
  },
  async ({ file, batchId, ...options }, { uid }) => {
    const { readCalendar } = await import("./importing/readCalendar.js");
    const { rows } = await readCalendar(Buffer.from(file, "base64"), options);
    const existingSnapshots = await readCandidateEvents(rows, options);
    return runImport({
      contentType: "events",
      rows,
      existingSnapshots,
      editorId: uid,
      batchId,
    });
  },
);
