import { mapValues } from "../../domain/objects.js";

export const PROJECT_ID = "demo-beffroi";
export const LOOPBACK_HOST = "127.0.0.1";
export const APP_PORT = 8081;

// A backend is one set of emulators and its stand-in server. Development uses backend 0;
// the tests and the benchmark also run backend 1, whose ports are 10,000 higher.
export const BACKEND_INDEXES = [0, 1];

/** The backend that this process or page uses. Playwright sets TEST_PARALLEL_INDEX in each worker. */
export const BACKEND_INDEX = Number(
  globalThis.backendIndex ??
    process.env.TEST_PARALLEL_INDEX ??
    process.env.BACKEND_INDEX ??
    0,
);

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  standIn: 8090,
};

export function getBackendPorts(backendIndex) {
  return mapValues(BASE_PORTS, (port) => port + 10_000 * backendIndex);
}

export const PORTS = getBackendPorts(BACKEND_INDEX);

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
}
