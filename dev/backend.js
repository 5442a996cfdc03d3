import "../test/emulator/environment.js";
import { once } from "node:events";
import { syncAlertTopics } from "../functions/src/alerts/syncAlertTopics.js";
import { getFunctionsUrl } from "../test/emulator/addresses.js";
import { runWithCleanup } from "../test/emulator/runWithCleanup.js";
import { startEmulators } from "../test/emulator/startEmulators.js";

await runWithCleanup(async (onCleanup) => {
  console.log("Starting the emulators…");
  await startEmulators({ weatherUrl: process.env.WEATHER_URL, onCleanup });
  await syncAlertTopics();
  console.log(`All emulators ready. Ctrl-C stops them.
  Auth       ${process.env.FIREBASE_AUTH_EMULATOR_HOST}
  Firestore  ${process.env.FIRESTORE_EMULATOR_HOST}
  Functions  ${getFunctionsUrl()}`);
  await once(process, "SIGINT");
});
