// Counts the document reads that Firestore would bill for what a device asks:
// one per document received, at least one per query, one per aggregation, and
// one per call to `image` or `getWeather` that the browser's cache did not answer.
import { setTimeout as sleep } from "node:timers/promises";
import { APP_URL } from "./devBuild.js";

const BILLED_URL_PATTERN = /\/image\?|\/getWeather|:runAggregationQuery/;

function recordListenStreams() {
  window.listenStreams = {};
  const sendRequest = window.fetch;
  window.fetch = async (...requestArguments) => {
    const response = await sendRequest(...requestArguments);
    const sessionId = /Listen\/channel.*[?&]SID=([^&]+)/.exec(
      response.url,
    )?.[1];
    if (sessionId) {
      window.listenStreams[sessionId] ??= "";
      const recorder = new WritableStream({
        write: (text) => void (window.listenStreams[sessionId] += text),
      });
      response
        .clone()
        .body.pipeThrough(new TextDecoderStream())
        .pipeTo(recorder)
        .catch(() => {});
    }
    return response;
  };
}

function countStreamReads(streamText) {
  const text = streamText.replace(/\s/g, "");
  const listTargetIds = (pattern) =>
    [...text.matchAll(pattern)].flatMap(([, ids]) => ids.split(","));
  const documentTargetIds = listTargetIds(
    /"updateTime":"[^"]+"},"targetIds":\[([\d,]+)]/g,
  );
  const emptyTargetIds = listTargetIds(/"ADD","targetIds":\[([\d,]+)]/g).filter(
    (id) => !documentTargetIds.includes(id),
  );
  return documentTargetIds.length + emptyTargetIds.length;
}

/** Call before the first launch. Returns `measure()`, which gives `{readCount, byteCount}` since the last launch. */
export async function attachReadMeter({ context, page }) {
  await page.addInitScript(recordListenStreams);
  const session = await context.newCDPSession(page);
  await session.send("Network.enable");

  let billedResponses = [];
  // Billable requests that are neither answered by the memory cache nor finished.
  const pendingIds = new Set();
  session.on("Network.requestWillBeSent", ({ requestId, type, request }) => {
    if (type === "Document" && request.url.startsWith(APP_URL)) {
      billedResponses = [];
      pendingIds.clear();
    }
    if (BILLED_URL_PATTERN.test(request.url) && request.method !== "OPTIONS")
      pendingIds.add(requestId);
  });
  for (const eventName of [
    "Network.requestServedFromCache",
    "Network.loadingFailed",
  ])
    session.on(eventName, ({ requestId }) => pendingIds.delete(requestId));
  session.on("Network.responseReceived", ({ requestId, response }) => {
    if (pendingIds.delete(requestId) && !response.fromDiskCache)
      billedResponses.push(response);
  });

  async function sampleUsage() {
    const streams = Object.values(
      await page.evaluate(() => window.listenStreams),
    );
    const sum = (values) => values.reduce((total, value) => total + value, 0);
    return {
      readCount: sum(streams.map(countStreamReads)) + billedResponses.length,
      byteCount:
        Buffer.byteLength(streams.join("")) +
        sum(
          billedResponses.map(({ headers }) =>
            Number(headers["content-length"] ?? 0),
          ),
        ),
    };
  }

  return async function measure(quietPeriodMs = 1000) {
    let previous;
    let usage = await sampleUsage();
    do {
      await sleep(quietPeriodMs);
      [previous, usage] = [usage, await sampleUsage()];
    } while (usage.readCount !== previous.readCount || pendingIds.size > 0);
    return usage;
  };
}
