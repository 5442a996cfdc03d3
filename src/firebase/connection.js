import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";

function createSession(app, persistence) {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
  };
}

/**
 * Creates three Firebase apps. Public reads have no Auth, so they never wait for
 * a token; the staff session is apart, so that it never replaces the device's uid.
 */
export function createConnection({
  apiKey,
  projectId,
  functionsUrl,
  authPersistence,
}) {
  const options = { apiKey, projectId };
  return {
    functionsUrl: functionsUrl.replace(/\/$/, ""),
    publicFirestore: getFirestore(initializeApp(options, "public")),
    device: createSession(initializeApp(options, "device"), authPersistence),
    staff: createSession(initializeApp(options, "staff"), authPersistence),
  };
}

export function listFirestores({ publicFirestore, device, staff }) {
  return [publicFirestore, device.firestore, staff.firestore];
}
