import "../emulator/environment.js";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import sirv from "sirv";
import { APP_PORT, LOOPBACK_HOST } from "../emulator/addresses.js";
import { checkPortsAreFree } from "../emulator/prerequisites.js";
import { runProgram } from "../emulator/runProgram.js";

const DEV_DIRECTORY = path.join(import.meta.dirname, "../../dev");

export const APP_URL = `http://${LOOPBACK_HOST}:${APP_PORT}`;

/** Exports the dev entry for the browser into dev/dist, optimised like a release. */
export function exportDevBuild(programOptions) {
  return runProgram(["expo", "export", "--platform", "web"], {
    ...programOptions,
    cwd: DEV_DIRECTORY,
    output: "onFailure",
  });
}

/** Serves the web export in `directory`. Cached files stand in for an installed app offline. */
export async function serveWebExport(directory, port = 0) {
  const server = http.createServer(
    sirv(directory, { single: true, maxAge: 3600 }),
  );
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Serves dev/dist at APP_URL, and returns the function that stops it. */
export async function serveDevBuild() {
  await checkPortsAreFree([APP_PORT]);
  return (await serveWebExport(path.join(DEV_DIRECTORY, "dist"), APP_PORT))
    .close;
}
