import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { MAX_GPS_ACCURACY_M } from "../../domain/reports/schemas.js";
import { rejectOnTimeout } from "../firebase/errors.js";

const FIX_TIMEOUT_MS = 12_000;

/** Returns "granted", "denied" or "undetermined", without prompting. */
export async function getLocationPermission() {
  return (await getForegroundPermissionsAsync()).status;
}

/** Asks for permission if needed. Returns `{location: {lat, lon, accuracyM}}`, or `{reason}` on failure. */
export async function requestGpsFix() {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== "granted") return { reason: "locationDenied" };

    // Without `maximumAge`, the browser implementation accepts a position of any age.
    const position = getCurrentPositionAsync({
      accuracy: Accuracy.High,
      maximumAge: 0,
    });
    const {
      latitude: lat,
      longitude: lon,
      accuracy,
    } = (await rejectOnTimeout(position, FIX_TIMEOUT_MS, "failed")).coords;
    if (accuracy === null || accuracy > MAX_GPS_ACCURACY_M) {
      return { reason: "locationImprecise", approximatePoint: { lat, lon } };
    }
    return { location: { lat, lon, accuracyM: accuracy } };
  } catch {
    return { reason: "locationUnavailable" };
  }
}
