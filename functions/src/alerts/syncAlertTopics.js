import { isTopicLocked, TOPIC_KEYS } from "../../../domain/alerts.js";
import { town } from "../../../domain/town.js";
import { firestore } from "../common/admin.js";

/** Makes the `alertTopics` collection equal to the topics of town.json. */
export async function syncAlertTopics() {
  const collection = firestore.collection("alertTopics");
  const batch = firestore.batch();
  for (const { id, ref } of (await collection.select().get()).docs) {
    if (!TOPIC_KEYS.includes(id)) batch.delete(ref);
  }
  for (const { key, label } of town.alertTopics) {
    batch.set(collection.doc(key), {
      key,
      label: label.fr,
      locked: isTopicLocked(key),
    });
  }
  await batch.commit();
}
