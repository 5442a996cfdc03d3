import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../config/paths.js";
import { mapValues } from "../../domain/objects.js";
import deployConfig from "../../firebase.json" with { type: "json" };

function writeJson(filePath, value) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, JSON.stringify(value));
}

/** Writes the CLI's files to `directory`. They are generated because it refuses a rules path that contains "../". */
export function writeEmulatorConfig(directory, { host, ports }) {
  const { firestoreWebsocket, ...mainPorts } = ports;
  const emulators = mapValues(mainPorts, (port) => ({ host, port }));
  emulators.firestore.websocketPort = firestoreWebsocket;

  const functionsDirectory = path.join(
    ROOT_DIRECTORY,
    deployConfig.functions.source,
  );
  writeJson(path.join(directory, "firebase.json"), {
    firestore: {
      rules: path.join(ROOT_DIRECTORY, deployConfig.firestore.rules),
    },
    functions: {
      ...deployConfig.functions,
      source: path.relative(directory, functionsDirectory),
    },
    emulators: {
      ...emulators,
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  writeJson(path.join(directory, "configstore/firebase-tools.json"), {
    motd: { fetched: Date.now() },
  });
}
