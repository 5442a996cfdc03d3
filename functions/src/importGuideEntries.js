import { directoryImportSchema } from "../../domain/content/imports.js";
import { runImport } from "./content/runImport.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";

export const importGuideEntries = defineCallable(
  {
    role: "editor",
    schema: directoryImportSchema,
    memory: "1GiB",
    concurrency: 2,
    timeoutSeconds: 180,
  },
  async ({ file, batchId, ...options }, { uid }) => {
    const { readDirectory } = await import("./importing/readDirectory.js");
    const { rows, ...table } = await readDirectory(
      Buffer.from(file, "base64"),
      options,
    );
    const { docs: existingSnapshots } = await firestore
      .collection("guide")
      .get();
    return {
      ...table,
      ...(await runImport({
        contentType: "guide",
        rows,
        existingSnapshots,
        editorId: uid,
        batchId,
      })),
    };
  },
);
