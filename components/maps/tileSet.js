import manifest from "../../town/tiles/manifest.json" with { type: "json" };

/** `{minZoom, maxZoom, bounds, credit}` of the bundled tiles. */
export const tileSet = manifest;

export const TILE_SIZE_PX = 256;
export const STREET_ZOOM = tileSet.maxZoom - 1;

export function isOnMap({ lat, lon }) {
  const { south, west, north, east } = tileSet.bounds;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
