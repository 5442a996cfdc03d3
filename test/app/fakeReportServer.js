import { AppError } from "../../domain/AppError.js";
import { getQuotaRetryTime } from "../../domain/reports/quota.js";
import { buildReference } from "../../domain/reports/reference.js";

export const LATENCY_MS = 100;
export const REQUEST_TIMEOUT_MS = 20_000;

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const rejectRequest = () => reject(new AppError("unreachable"));
    if (signal.aborted) rejectRequest();
    signal.addEventListener("abort", rejectRequest);
    setTimeout(resolve, delayMs);
  });
}

/**
 * Behaves as createReport does, with LATENCY_MS in each direction.
 * `network` is "online", "offline", "unresponsive" or "losesResponses".
 */
export function createFakeReportServer(network) {
  const server = {
    network,
    clockOffsetMs: 0,
    requestTimes: [],
    sentTimes: [],
    reports: new Map(),
    errorsById: new Map(),
    listIds: () => [...server.reports.keys()],
    sendReport,
  };

  function storeReport(report) {
    const now = Date.now() + server.clockOffsetMs;
    const retryAt = getQuotaRetryTime(server.sentTimes, now);
    if (retryAt)
      throw new AppError("refused", { reason: "dailyLimit", retryAt });
    server.sentTimes.push(now);
    const reference = buildReference(2027, server.reports.size + 1);
    server.reports.set(report.id, { ...report, reference });
  }

  async function sendReport(report, signal) {
    server.requestTimes.push(Date.now());
    if (server.network === "offline") throw new AppError("unreachable");
    if (server.network === "unresponsive") {
      await waitUnlessAborted(REQUEST_TIMEOUT_MS, signal);
      throw new AppError("unreachable");
    }

    await waitUnlessAborted(LATENCY_MS, signal);
    if (server.errorsById.has(report.id))
      throw server.errorsById.get(report.id);
    if (!server.reports.has(report.id)) storeReport(report);

    await waitUnlessAborted(LATENCY_MS, signal);
    if (server.network === "losesResponses") throw new AppError("unreachable");
    return { reference: server.reports.get(report.id).reference };
  }

  return server;
}
