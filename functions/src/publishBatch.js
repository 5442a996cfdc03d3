import { FieldValue } from "firebase-admin/firestore";
import { contentBatchSchema } from "../../domain/content/types.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";

const PAGE_SIZE = 500;

function publishPage(drafts) {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(drafts.limit(PAGE_SIZE));
    for (const { ref } of docs) {
      transaction.update(ref, {
        status: "published",
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return docs.length;
  });
}

/** Publishes the caller's own drafts of one import or one series of events. */
export const publishBatch = defineCallable(
  { role: "editor", schema: contentBatchSchema, timeoutSeconds: 120 },
  async ({ contentType, batchId }, { uid }) => {
    const drafts = firestore
      .collection(contentType)
      .where("batchId", "==", batchId)
      .where("ownerId", "==", uid)
      .where("status", "==", "draft")
      .select();

    let publishedCount = 0;
    let pageCount;
    do {
      pageCount = await publishPage(drafts);
      publishedCount += pageCount;
    } while (pageCount === PAGE_SIZE);
    return { publishedCount };
  },
);
