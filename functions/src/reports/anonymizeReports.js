import { FieldValue } from "firebase-admin/firestore";
import { getImageId } from "../../../domain/images.js";
import { deleteImageDocuments } from "../images/imageDocuments.js";
import { firestore } from "../common/admin.js";
import { iteratePages } from "../common/pagination.js";

const CONCURRENT_TRANSACTIONS = 10;

async function anonymizeReport(reportRef) {
  await firestore.runTransaction(async (transaction) => {
    const {
      deviceId,
      photoUrls,
      history = [],
    } = (await transaction.get(reportRef)).data();
    // The lock on the report already keeps new events out. Locking this query too makes concurrent transactions time out.
    const events = await firestore
      .collection("reportEvents")
      .where("reportId", "==", reportRef.id)
      .select()
      .get();

    for (const photoUrl of photoUrls)
      deleteImageDocuments(transaction, getImageId(photoUrl));
    for (const event of events.docs) {
      transaction.update(event.ref, {
        publicReply: null,
        note: FieldValue.delete(),
      });
      if (deviceId)
        transaction.delete(
          firestore.doc(`devices/${deviceId}/inbox/${event.id}`),
        );
    }
    transaction.update(reportRef, {
      deviceId: null,
      contactEmail: null,
      description: "",
      photoUrls: [],
      history: history.map((line) => ({ ...line, publicReply: null })),
      hasPersonalData: false,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/**
 * Removes the e-mail, photos, free text and device link of each report in `query`.
 * The reference, category, place, status and dates stay, for the figures.
 */
export async function anonymizeReports(query) {
  for await (const page of iteratePages(query, CONCURRENT_TRANSACTIONS)) {
    await Promise.all(page.map((snapshot) => anonymizeReport(snapshot.ref)));
  }
}
