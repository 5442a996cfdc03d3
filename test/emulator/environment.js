// Importing this module points firebase-admin, in this process and its
// children, at the emulators, and turns off the tools' own network requests.
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "./addresses.js";

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
});
