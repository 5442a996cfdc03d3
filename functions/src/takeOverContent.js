import { FieldValue } from "firebase-admin/firestore";
import { contentReferenceSchema } from "../../domain/content/types.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";

export const takeOverContent = defineCallable(
  { role: "editor", schema: contentReferenceSchema },
  async ({ contentType, contentId }, { uid }) => {
    await firestore.runTransaction(async (transaction) => {
      const item = await transaction.get(
        firestore.collection(contentType).doc(contentId),
      );
      if (!item.exists) throw new Refusal("not-found", "missing");
      transaction.update(item.ref, {
        ownerId: uid,
        updatedAt: FieldValue.serverTimestamp(),
      });
    });
    return { ownerId: uid };
  },
);
