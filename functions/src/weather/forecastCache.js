// All instances share one document. Whichever claims `nextRequestAt` asks the
// provider; the others wait for its result.
import { setTimeout as sleep } from "node:timers/promises";
import { warn } from "firebase-functions/logger";
import {
  convertInstantsToDates,
  parseSnapshot,
} from "../../../domain/documents.js";
import { MINUTE_MS } from "../../../domain/townTime.js";
import { firestore } from "../common/admin.js";
import { requestForecast } from "./requestForecast.js";

const LEASE_DURATION_MS = 8000;
const LEASE_POLL_INTERVAL_MS = 250;
const FAILURE_RETRY_DELAY_MS = 5 * MINUTE_MS;

const cacheRef = firestore.doc("serverCache/forecast");
let pendingLoad = null;

function isRequestDue(cache) {
  return !cache || cache.nextRequestAt <= Date.now();
}

function acquireLease() {
  return firestore.runTransaction(async (transaction) => {
    if (!isRequestDue(parseSnapshot(await transaction.get(cacheRef))))
      return false;
    const lease = {
      leaseExpiresAt: new Date(Date.now() + LEASE_DURATION_MS),
      nextRequestAt: new Date(Date.now() + FAILURE_RETRY_DELAY_MS),
    };
    transaction.set(cacheRef, lease, { merge: true });
    return true;
  });
}

async function refreshForecast(previous) {
  try {
    const forecast = await requestForecast(previous);
    await cacheRef.set({
      forecast: convertInstantsToDates(forecast),
      nextRequestAt: new Date(forecast.expiresAt),
    });
  } catch (error) {
    warn("Forecast request to WEATHER_URL failed", {
      cause: error.message,
      path: error.path,
    });
    await cacheRef.update({ leaseExpiresAt: null });
  }
}

async function loadForecast() {
  let cache = parseSnapshot(await cacheRef.get());
  if (isRequestDue(cache)) {
    if (await acquireLease()) await refreshForecast(cache?.forecast);
    cache = parseSnapshot(await cacheRef.get());
  }
  while (cache.leaseExpiresAt > Date.now()) {
    await sleep(LEASE_POLL_INTERVAL_MS);
    cache = parseSnapshot(await cacheRef.get());
  }
  return cache.forecast;
}

/** Returns the newest forecast, which is expired while the provider fails, or undefined. */
export function getCachedForecast() {
  pendingLoad ??= loadForecast().finally(() => {
    pendingLoad = null;
  });
  return pendingLoad;
}
