import { once } from "node:events";
import http from "node:http";
import { HOUR_MS } from "../../domain/townTime.js";
import { LOOPBACK_HOST, PORTS } from "../../test/emulator/addresses.js";
import { checkPortsAreFree } from "../../test/emulator/prerequisites.js";
import { renderMagazineIssue } from "../samples/index.js";
import { buildForecast } from "./buildForecast.js";

async function handleRequest(request, response) {
  const now = Date.now();
  if (request.url.startsWith("/forecast?")) {
    response.setHeader("Content-Type", "application/json");
    response.setHeader("Expires", new Date(now + HOUR_MS).toUTCString());
    response.end(JSON.stringify(buildForecast(now)));
    return;
  }

  const issueNumber = /^\/magazine\/(\d+)$/.exec(request.url)?.[1];
  const html =
    issueNumber && (await renderMagazineIssue(Number(issueNumber), now));
  if (html)
    response
      .writeHead(200, { "Content-Type": "text/html; charset=utf-8" })
      .end(html);
  else response.writeHead(404).end();
}

/** Stands in for the weather provider and for the site that hosts the magazine. */
export async function startStandInServer({ host = LOOPBACK_HOST, onCleanup }) {
  await checkPortsAreFree([PORTS.standIn]);
  const server = http.createServer(handleRequest).listen(PORTS.standIn, host);
  onCleanup(() => server.close().closeAllConnections());
  await once(server, "listening");
}
