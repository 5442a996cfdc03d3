import { FieldValue } from "firebase-admin/firestore";
import {
  CONTENT_TYPES,
  contentMoveSchema,
} from "../../domain/content/types.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";

function buildNeighbourQuery(item, direction) {
  const collection = item.ref.parent;
  const { orderGroupField } = CONTENT_TYPES[collection.id];
  const group = orderGroupField
    ? collection.where(orderGroupField, "==", item.get(orderGroupField))
    : collection;
  return group
    .orderBy("order", direction === "up" ? "desc" : "asc")
    .startAfter(item)
    .limit(1);
}

// The server swaps the two `order` values, because the neighbour may have another owner.
export const moveContent = defineCallable(
  { role: "editor", schema: contentMoveSchema },
  ({ contentType, contentId, direction }) =>
    firestore.runTransaction(async (transaction) => {
      const item = await transaction.get(
        firestore.collection(contentType).doc(contentId),
      );
      if (!item.exists) throw new Refusal("not-found", "missing");
      const [neighbour] = (
        await transaction.get(buildNeighbourQuery(item, direction))
      ).docs;
      if (!neighbour) return { hasMoved: false };

      const itemOrder = item.get("order");
      let targetOrder = neighbour.get("order");
      if (targetOrder === itemOrder) targetOrder += direction === "up" ? -1 : 1;

      const updatedAt = FieldValue.serverTimestamp();
      transaction.update(item.ref, { order: targetOrder, updatedAt });
      transaction.update(neighbour.ref, { order: itemOrder, updatedAt });
      return { hasMoved: true };
    }),
);
