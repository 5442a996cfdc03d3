export const PROJECT_ID = "demo-beffroi";
export const LOOPBACK_HOST = "127.0.0.1";

export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export const APP_PORT = 8081;
/** Serves the stand-in forecast and the sample magazine. */
export const STAND_IN_PORT = 8090;
export const STAND_IN_WEATHER_URL = `http://${LOOPBACK_HOST}:${STAND_IN_PORT}/forecast`;

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/europe-west1`;
}
