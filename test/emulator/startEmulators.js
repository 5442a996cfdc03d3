import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline";
import { ROOT_DIRECTORY } from "../../config/paths.js";
import { buildFunctions } from "../../scripts/buildFunctions.js";
import {
  BACKEND_INDEX,
  getBackendPorts,
  LOOPBACK_HOST,
  PROJECT_ID,
} from "./addresses.js";
import { buildEmulatorVariables } from "./environment.js";
import { checkEmulatorPrograms, checkPortsAreFree } from "./prerequisites.js";
import { writeEmulatorConfig } from "./writeEmulatorConfig.js";

function waitUntilReady(child, logPath) {
  return new Promise((resolve, reject) => {
    const fail = () =>
      reject(new Error(`The emulators did not start: see ${logPath}.`));
    child.once("exit", fail);
    readline.createInterface(child.stdout).on("line", (line) => {
      if (line.includes("Failed to load function definition")) fail();
      if (line.includes("All emulators ready")) resolve();
    });
  });
}

async function startBackend(
  backendIndex,
  { host = LOOPBACK_HOST, weatherUrl, onCleanup },
) {
  const { standIn: standInPort, ...ports } = getBackendPorts(backendIndex);
  const directory = path.join(
    ROOT_DIRECTORY,
    `.cache/emulator-${backendIndex}`,
  );
  await checkPortsAreFree(Object.values(ports));
  writeEmulatorConfig(directory, { host, ports });

  const child = spawn(
    "firebase",
    [
      "emulators:start",
      "--only",
      "auth,firestore,functions",
      "--project",
      PROJECT_ID,
    ],
    {
      cwd: directory,
      // In its own process group the CLI gets exactly one SIGINT; a second would orphan Java.
      detached: true,
      stdio: ["ignore", "pipe", "pipe"],
      env: {
        ...process.env,
        ...buildEmulatorVariables(ports),
        WEATHER_URL:
          weatherUrl ?? `http://${LOOPBACK_HOST}:${standInPort}/forecast`,
        XDG_CONFIG_HOME: directory,
        // Four workers expose races; the default of fifty exhausts a laptop.
        FUNCTIONS_EMULATOR_PARALLEL: "4",
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      },
    },
  );
  const exit = once(child, "exit");
  onCleanup(async () => {
    child.kill("SIGINT");
    await exit;
  });

  const logPath = path.join(directory, "emulators.log");
  const log = fs.createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  await waitUntilReady(child, logPath);
}

/** Starts Auth, Firestore and Functions on `host` for each of `backendIndexes`, and passes their shutdown to `onCleanup`. */
export async function startEmulators({
  backendIndexes = [BACKEND_INDEX],
  ...options
}) {
  checkEmulatorPrograms();
  await buildFunctions();
  await Promise.all(
    backendIndexes.map((backendIndex) => startBackend(backendIndex, options)),
  );
}
