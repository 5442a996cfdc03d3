import { cacheStorage } from "./instances.js";
import { createStoredRecord } from "./storedRecord.js";

export const weatherRecord = createStoredRecord({
  storage: cacheStorage,
  key: "weather",
  emptyValue: { hours: [], fetchedAt: 0, expiresAt: 0, receivedAt: 0 },
  isValid: ({ hours, fetchedAt }) =>
    Number.isFinite(fetchedAt) &&
    hours.every((step) => Number.isFinite(step.time + step.tempC)),
});
