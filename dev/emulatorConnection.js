import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import {
  createConnection,
  listFirestores,
} from "../src/firebase/connection.js";
import {
  getFunctionsUrl,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
} from "../test/emulator/addresses.js";

/** Connects to the emulators on the machine `hostname`, which also serves the bundle. */
export function createEmulatorConnection({
  hostname = LOOPBACK_HOST,
  authPersistence,
}) {
  // The emulators listen on IPv4 only, and "localhost" can resolve to ::1.
  const host = hostname === "localhost" ? LOOPBACK_HOST : hostname;
  const connection = createConnection({
    apiKey: "emulator",
    projectId: PROJECT_ID,
    functionsUrl: getFunctionsUrl(host),
    authPersistence,
  });

  for (const firestore of listFirestores(connection))
    connectFirestoreEmulator(firestore, host, PORTS.firestore);
  for (const { auth } of [connection.device, connection.staff]) {
    connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, {
      disableWarnings: true,
    });
  }
  return connection;
}
