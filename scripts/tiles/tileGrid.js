import { createBox, isInBox, isInRings, padBox, scaleBox } from "./geometry.js";
import { measurePath, scalePath } from "./paths.js";
import { getZoomScale, MAX_ZOOM, TILE_SIZE } from "./projection.js";

// Up to this zoom, tiles fill the boundary's whole box, sea between islands included.
const OVERVIEW_ZOOM = 14;
const PHONE_WIDTH = 384;
// Pixels drawn beyond the boundary, so that a boundary road shows both of its sides.
const BOUNDARY_MARGIN = 96;

/** Returns the zoom at which the whole boundary fits the width of a phone. */
export function getMinZoom({ box }) {
  const span = Math.max(box.maxX - box.minX, box.maxY - box.minY);
  return Math.min(
    OVERVIEW_ZOOM,
    MAX_ZOOM + Math.floor(Math.log2(PHONE_WIDTH / span)),
  );
}

function getTileIndex(pixel) {
  return Math.floor(pixel / TILE_SIZE);
}

/** Returns the "x/y" key of the tile that contains a pixel. */
export function getTileKey(point) {
  return point.map(getTileIndex).join("/");
}

export function getTileCentre({ x, y }) {
  return [(x + 0.5) * TILE_SIZE, (y + 0.5) * TILE_SIZE];
}

function* generateTiles(box, zoom) {
  for (let x = getTileIndex(box.minX); x <= getTileIndex(box.maxX); x++) {
    for (let y = getTileIndex(box.minY); y <= getTileIndex(box.maxY); y++) {
      yield { zoom, x, y };
    }
  }
}

/** Returns the tiles inside or near `boundary` that `extent` covers, by tile key. */
export function selectTiles({ boundary, extent }, zoom) {
  const scale = getZoomScale(zoom);
  const rings = boundary.rings.map((ring) => scalePath(ring, scale));
  const isOverview = zoom <= OVERVIEW_ZOOM;
  const centreExtent = padBox(scaleBox(extent, scale), TILE_SIZE / 2);
  const tiles = new Map();

  function addTile(tile) {
    const centre = getTileCentre(tile);
    if (isOverview || isInBox(centre, centreExtent)) {
      tiles.set(getTileKey(centre), tile);
    }
  }

  const paddedBox = padBox(scaleBox(boundary.box, scale), BOUNDARY_MARGIN);
  for (const tile of generateTiles(paddedBox, zoom)) {
    if (isOverview || isInRings(getTileCentre(tile), rings)) addTile(tile);
  }
  for (const { length, getPoint } of rings.map(measurePath)) {
    for (let distance = 0; distance < length; distance += BOUNDARY_MARGIN / 2) {
      const marginBox = createBox(getPoint(distance), 2 * BOUNDARY_MARGIN);
      for (const tile of generateTiles(marginBox, zoom)) addTile(tile);
    }
  }
  return tiles;
}
