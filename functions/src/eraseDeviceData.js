import { anonymizeReports } from "./reports/anonymizeReports.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";

// reportQuotas/{uid} is left to expire, so that erasing does not reset the daily limit.
export const eraseDeviceData = defineCallable({}, async (_, { uid }) => {
  await anonymizeReports(
    firestore.collection("reports").where("deviceId", "==", uid),
  );
  await firestore.recursiveDelete(firestore.collection("devices").doc(uid));
  return {};
});
