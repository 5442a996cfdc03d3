import "../emulator/environment.js";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import sirv from "sirv";
import { APP_PORT, LOOPBACK_HOST } from "../emulator/addresses.js";
import { checkPortsAreFree, findChromium } from "../emulator/prerequisites.js";
import { runProgram } from "../emulator/runProgram.js";

const DEV_DIRECTORY = path.join(import.meta.dirname, "../../dev");

export const APP_URL = `http://${LOOPBACK_HOST}:${APP_PORT}`;

export function getChromiumOptions() {
  return {
    executablePath: findChromium(),
    // No host name resolves, so the browser cannot reach beyond this machine.
    args: [
      "--disable-quic",
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}

/** Exports the dev entry for the browser into dev/dist, optimised like a release. */
export function exportDevBuild(programOptions) {
  return runProgram(["expo", "export", "--platform", "web"], {
    ...programOptions,
    cwd: DEV_DIRECTORY,
    output: "onFailure",
  });
}

/** Serves dev/dist and returns the function that stops. Cached files stand in for an installed app offline. */
export async function serveDevBuild() {
  await checkPortsAreFree([APP_PORT]);
  const server = http.createServer(
    sirv(path.join(DEV_DIRECTORY, "dist"), { single: true, maxAge: 3600 }),
  );
  await once(server.listen(APP_PORT, LOOPBACK_HOST), "listening");
  return () => server.close().closeAllConnections();
}
