import {
  collection,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";
import { subscribeWithDeviceId } from "./deviceIdentity.js";
import { callAsDevice, getUploadTimeout } from "./functions.js";
import { subscribeToServer } from "./reads.js";

export function sendReport(connection, report, signal) {
  return callAsDevice(connection, "createReport", report, {
    signal,
    timeout: getUploadTimeout(report.photos),
  });
}

/** Listens to this device's reports that changed after the instant `cursor`. */
export function subscribeToOwnReports(connection, cursor, observer) {
  return subscribeWithDeviceId(connection, (deviceId) => {
    const changedReports = query(
      collection(connection.device.firestore, "reports"),
      where("deviceId", "==", deviceId),
      where("updatedAt", ">", new Date(cursor)),
    );
    return subscribeToServer(changedReports, observer);
  });
}

/** Listens to this device's inbox entries delivered after the instant `cursor`. */
export function subscribeToInbox(connection, cursor, observer) {
  return subscribeWithDeviceId(connection, (deviceId) => {
    const newEntries = query(
      collection(connection.device.firestore, "devices", deviceId, "inbox"),
      where("deliveredAt", ">", new Date(cursor)),
    );
    return subscribeToServer(newEntries, observer);
  });
}

export function subscribeToEmergency({ publicFirestore }, observer) {
  return subscribeToServer(doc(publicFirestore, "notices/emergency"), observer);
}

/** Resolves when the server has the registration. Offline, the SDK keeps the write until then. */
export function saveRegistration(
  { device },
  { deviceId, topics, masterEnabled },
) {
  return setDoc(doc(device.firestore, "devices", deviceId), {
    topics,
    masterEnabled,
    updatedAt: serverTimestamp(),
  });
}
