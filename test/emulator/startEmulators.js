import "./environment.js";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline";
import deployConfig from "../../firebase.json" with { type: "json" };
import { buildFunctions } from "../../scripts/buildFunctions.js";
import {
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PROJECT_ID,
  STAND_IN_WEATHER_URL,
} from "./addresses.js";
import { checkEmulatorPrograms, checkPortsAreFree } from "./prerequisites.js";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache/emulator");
const LOG_PATH = path.join(WORK_DIRECTORY, "emulators.log");

function writeWorkFile(relativePath, value) {
  const filePath = path.join(WORK_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, JSON.stringify(value));
}

// The configuration is generated because the CLI refuses a rules path that contains "../".
function writeConfiguration(host) {
  const { firestoreWebsocket, ...ports } = EMULATOR_PORTS;
  const emulators = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host, port }]),
  );
  emulators.firestore.websocketPort = firestoreWebsocket;

  writeWorkFile("firebase.json", {
    firestore: {
      rules: path.join(ROOT_DIRECTORY, deployConfig.firestore.rules),
    },
    functions: { ...deployConfig.functions, source: "../../functions" },
    emulators: {
      ...emulators,
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  writeWorkFile("configstore/firebase-tools.json", {
    motd: { fetched: Date.now() },
  });
}

function waitUntilReady(child) {
  return new Promise((resolve, reject) => {
    const fail = () =>
      reject(new Error(`The emulators did not start: see ${LOG_PATH}.`));
    child.once("exit", fail);
    readline.createInterface(child.stdout).on("line", (line) => {
      if (line.includes("Failed to load function definition")) fail();
      if (line.includes("All emulators ready")) resolve();
    });
  });
}

/** Starts Auth, Firestore and Functions on `host`, and passes their shutdown to `onCleanup`. */
export async function startEmulators({
  host = LOOPBACK_HOST,
  weatherUrl = STAND_IN_WEATHER_URL,
  onCleanup,
}) {
  checkEmulatorPrograms();
  await checkPortsAreFree(Object.values(EMULATOR_PORTS));
  await buildFunctions();
  writeConfiguration(host);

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
      cwd: WORK_DIRECTORY,
      // In its own process group the CLI gets exactly one SIGINT; a second would orphan Java.
      detached: true,
      stdio: ["ignore", "pipe", "pipe"],
      env: {
        ...process.env,
        WEATHER_URL: weatherUrl,
        XDG_CONFIG_HOME: WORK_DIRECTORY,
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

  const log = fs.createWriteStream(LOG_PATH);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  await waitUntilReady(child);
}
