import "../test/emulator/environment.js";
import { parseArgs } from "node:util";
import { syncAlertTopics } from "../functions/src/alerts/syncAlertTopics.js";
import { APP_PORT, LOOPBACK_HOST } from "../test/emulator/addresses.js";
import { checkPortsAreFree } from "../test/emulator/prerequisites.js";
import { runProgram } from "../test/emulator/runProgram.js";
import { runWithCleanup } from "../test/emulator/runWithCleanup.js";
import { startEmulators } from "../test/emulator/startEmulators.js";
import { STAFF_LOGINS } from "./logins.js";
import { createStaffLogins, loadSamples } from "./server/loadSamples.js";
import { startStandInServer } from "./server/startStandInServer.js";

function printSummary(appHost) {
  const loginLines = Object.entries(STAFF_LOGINS).map(
    ([name, { email, password }]) =>
      `  ${name.padEnd(8)} ${email.padEnd(34)} ${password}`,
  );
  console.log(`
Beffroi is at http://${appHost}:${APP_PORT}

Test logins (Plus > Espace agents):
${loginLines.join("\n")}

Ctrl-C stops everything.
`);
}

await runWithCleanup(async (onCleanup) => {
  const { values: options } = parseArgs({
    options: { empty: { type: "boolean" }, host: { type: "string" } },
  });
  // Only --host, which a real phone needs, exposes the servers beyond loopback.
  const host = options.host ? "0.0.0.0" : LOOPBACK_HOST;

  await checkPortsAreFree([APP_PORT]);
  await startStandInServer({ host, onCleanup });
  console.log("Starting the emulators…");
  await startEmulators({ host, onCleanup });

  await syncAlertTopics();
  const staffIds = await createStaffLogins();
  if (!options.empty) {
    console.log("Loading the sample content…");
    await loadSamples({ staffIds, publicHost: options.host });
  }

  printSummary(options.host ?? "localhost");
  const networkFlag = options.host ? "--lan" : "--localhost";
  await runProgram(
    [
      "expo",
      "start",
      import.meta.dirname,
      "--dev-client",
      networkFlag,
      "--port",
      APP_PORT,
    ],
    {
      onCleanup,
      env: {
        EXPO_NO_METRO_LAZY: "1",
        REACT_NATIVE_PACKAGER_HOSTNAME: options.host,
      },
    },
  );
});
