import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { getFunctionsUrl, LOOPBACK_HOST } from "../emulator/addresses.js";

const DELAY_MS = 60;

// Each fault receives `forward()`, which sends the request on and resolves to `{status, body}`.
const FAULTS = {
  dropRequest: (_forward, response) => response.destroy(),
  dropAnswer: (forward, response) => forward().then(() => response.destroy()),
  gatewayError: (forward, response) =>
    forward().then(() => response.writeHead(502).end("Bad gateway")),
  captivePortal: (_forward, response) =>
    response.end("<html>Sign in to the Wi-Fi</html>"),
  neverAnswer: (forward) => forward(),
  delayRequest: (forward, response) =>
    sleep(DELAY_MS).then(() => relayAnswer(forward, response)),
  async truncateAnswer(forward, response) {
    const { status, body } = await forward();
    response
      .writeHead(status, { "Content-Length": body.length })
      .write(body.slice(0, 10), () => response.destroy());
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

async function relayAnswer(forward, response) {
  const { status, body } = await forward();
  response.writeHead(status, { "Content-Type": "application/json" }).end(body);
}

/** Starts a proxy to the functions that applies the fault named by `pickFault()`, if any, to each request. */
export async function startFaultProxy(pickFault) {
  async function handleRequest(request, response) {
    const requestBody = await buffer(request);
    async function forward() {
      const answer = await fetch(getFunctionsUrl() + request.url, {
        method: request.method,
        headers: {
          "Content-Type": "application/json",
          Authorization: request.headers.authorization,
        },
        body: requestBody,
      });
      return { status: answer.status, body: await answer.text() };
    }
    await (FAULTS[pickFault()] ?? relayAnswer)(forward, response);
  }

  // A client that is killed during its upload makes `buffer` reject.
  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
