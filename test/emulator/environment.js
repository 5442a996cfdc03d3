// Importing this module points firebase-admin, in this process and its
// children, at the emulators, and turns off the tools' own network requests.
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "./addresses.js";

export function buildEmulatorVariables(ports) {
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}

Object.assign(process.env, {
  ...buildEmulatorVariables(PORTS),
  GCLOUD_PROJECT: PROJECT_ID,
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
});
