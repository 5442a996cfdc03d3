// Firestore holds times as timestamps; all other code holds them as instants.
import { mapValues } from "./objects.js";

function convertTimestamps(value) {
  if (typeof value?.toMillis === "function")
    return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== "object") return value;
  return mapValues(value, convertTimestamps);
}

/** Returns `{...data, id}` for a client or admin snapshot, or null if the document does not exist. */
export function parseSnapshot(snapshot) {
  const data = snapshot.data();
  return data ? { ...convertTimestamps(data), id: snapshot.id } : null;
}

/** Converts each numeric field named "at" or "…At" to a Date, which both SDKs store as a timestamp. */
export function convertInstantsToDates(fields) {
  return mapValues(fields, (value, key) =>
    /^at$|At$/.test(key) && typeof value === "number" ? new Date(value) : value,
  );
}
