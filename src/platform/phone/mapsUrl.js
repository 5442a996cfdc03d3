import { Platform } from "react-native";
import { hasCoordinates } from "../../../domain/geo.js";

/** Builds the URL that shows `{lat, lon, address, name}` in the system's maps app. */
export function buildMapsUrl(place, { withDirections } = {}) {
  const target = encodeURIComponent(
    hasCoordinates(place) ? `${place.lat},${place.lon}` : place.address,
  );
  // Every Android maps app takes `geo:`, and offers directions from the pin.
  if (Platform.OS === "android") return `geo:0,0?q=${target}`;

  if (withDirections) return `maps://?daddr=${target}`;
  return hasCoordinates(place)
    ? `maps://?ll=${target}&q=${encodeURIComponent(place.name)}`
    : `maps://?q=${target}`;
}
