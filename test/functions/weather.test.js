import { once } from "node:events";
import http from "node:http";
import { after, beforeEach, test } from "node:test";
import { expect } from "expect";
import { buildForecast } from "../../dev/server/buildForecast.js";
import { town } from "../../domain/town.js";
import { HOUR_MS, MINUTE_MS } from "../../domain/townTime.js";
import {
  getFunctionsUrl,
  LOOPBACK_HOST,
  PORTS,
} from "../emulator/addresses.js";
import { firestore, resetBackend } from "../support/backend.js";

let providerRequests;
let answerRequest;

const provider = http.createServer((request, response) => {
  providerRequests.push(request);
  answerRequest(response);
});
await once(provider.listen(PORTS.standIn, LOOPBACK_HOST), "listening");
after(() => provider.close().closeAllConnections());

function sendForecast(response, headers) {
  response
    .writeHead(200, headers)
    .end(JSON.stringify(buildForecast(Date.now())));
}

beforeEach(async () => {
  await resetBackend();
  providerRequests = [];
  answerRequest = sendForecast;
});

async function getWeather() {
  return (await fetch(`${getFunctionsUrl()}/getWeather`)).json();
}

function expireCache() {
  return firestore
    .doc("serverCache/forecast")
    .update({ nextRequestAt: new Date(0) });
}

test("the forecast has the provider's steps and expiry", async () => {
  const expires = new Date(Date.now() + 2 * HOUR_MS).toUTCString();
  answerRequest = (response) => sendForecast(response, { expires });
  const { hours, expiresAt } = await getWeather();

  expect(Object.keys(hours[0]).sort()).toEqual([
    "precipMm",
    "symbol",
    "tempC",
    "time",
    "windMs",
  ]);
  expect(expiresAt).toBe(new Date(expires).toISOString());
});

test("the expiry is at least 30 minutes away", async () => {
  answerRequest = (response) =>
    sendForecast(response, { expires: new Date().toUTCString() });
  const { fetchedAt, expiresAt } = await getWeather();
  expect(Date.parse(expiresAt) - Date.parse(fetchedAt)).toBe(30 * MINUTE_MS);
});

test("40 residents at once, then another, cause one provider request", async () => {
  const answers = [
    ...(await Promise.all(Array.from({ length: 40 }, getWeather))),
    await getWeather(),
  ];
  expect(answers.every(({ hours }) => hours.length > 48)).toBe(true);
  expect(providerRequests).toHaveLength(1);
});

test("the request gives the town centre and a contact", async () => {
  await getWeather();
  const [{ url, headers }] = providerRequests;
  expect(url).toBe(
    `/forecast?lat=${town.centre.lat.toFixed(4)}&lon=${town.centre.lon.toFixed(4)}`,
  );
  expect(headers["user-agent"]).toContain(town.townHall.email);
});

test("an expired forecast is revalidated with If-Modified-Since", async () => {
  const lastModified = new Date().toUTCString();
  answerRequest = (response) =>
    sendForecast(response, { "last-modified": lastModified });
  const first = await getWeather();
  await expireCache();
  answerRequest = (response) => response.writeHead(304).end();
  const second = await getWeather();

  expect(providerRequests[1].headers["if-modified-since"]).toBe(lastModified);
  expect(second.hours).toEqual(first.hours);
  expect(second.expiresAt > first.expiresAt).toBe(true);
});

test("while the provider fails, the last forecast is served with its own time", async () => {
  const first = await getWeather();
  await expireCache();
  answerRequest = (response) => response.writeHead(500).end();
  expect(await getWeather()).toEqual(first);
});

const PROVIDER_FAULTS = {
  fails: (response) => response.writeHead(503).end(),
  "sends a web page": (response) => response.end("<html>Maintenance</html>"),
  "sends no step": (response) =>
    response.end('{"properties":{"timeseries":[]}}'),
  "never answers": () => {},
};

for (const [label, fault] of Object.entries(PROVIDER_FAULTS)) {
  test(`a provider that ${label} gives a refusal, and is not asked again at once`, async () => {
    answerRequest = fault;
    for (const answer of [await getWeather(), await getWeather()]) {
      expect(answer).toMatchObject({
        error: { details: { reason: "weatherUnavailable" } },
      });
    }
    expect(providerRequests).toHaveLength(1);
  });
}
