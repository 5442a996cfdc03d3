export const TILE_SIZE = 256;
export const MAX_ZOOM = 18;

const WORLD_SIZE = TILE_SIZE * 2 ** MAX_ZOOM;
const MAX_LATITUDE = 85;

/** Tests for a GeoJSON `[longitude, latitude]` that Web Mercator can project. */
export function isPosition(value) {
  if (!Array.isArray(value)) return false;
  const [lon, lat] = value;
  return (
    [lon, lat].every(Number.isFinite) &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= MAX_LATITUDE
  );
}

/** Converts a position to world pixels: Web Mercator at MAX_ZOOM, y pointing south. */
export function projectPosition([lon, lat]) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return [
    (lon / 360 + 0.5) * WORLD_SIZE,
    (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE,
  ];
}

/** Returns the factor from world pixels to pixels at `zoom`. */
export function getZoomScale(zoom) {
  return 2 ** (zoom - MAX_ZOOM);
}
