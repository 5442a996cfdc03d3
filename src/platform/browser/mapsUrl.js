import { hasCoordinates } from "../../../domain/geo.js";

// A computer has no system maps app, so the link goes to a public map site.
const MAP_SITE = "https://www.openstreetmap.org";

export function buildMapsUrl(place, { withDirections } = {}) {
  if (!hasCoordinates(place))
    return `${MAP_SITE}/search?query=${encodeURIComponent(place.address)}`;
  const { lat, lon } = place;
  return withDirections
    ? `${MAP_SITE}/directions?route=;${lat},${lon}`
    : `${MAP_SITE}/?mlat=${lat}&mlon=${lon}#map=18/${lat}/${lon}`;
}
