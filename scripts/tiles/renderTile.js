import { createCanvas } from "@napi-rs/canvas";
import {
  drawAreas,
  drawBoundary,
  drawLines,
  eraseOutsideExtent,
} from "./drawFeatures.js";
import { drawLabel } from "./drawLabel.js";
import { createBox, padBox, scaleBox } from "./geometry.js";
import { getZoomScale, TILE_SIZE } from "./projection.js";
import { COLORS } from "./style.js";
import { getTileCentre } from "./tileGrid.js";

// More than half of the widest stroke, in pixels.
const SEARCH_PADDING = 16;

const context = createCanvas(TILE_SIZE, TILE_SIZE).getContext("2d");

/** Returns the RGBA pixels of `tile`. */
export function renderTile(
  tile,
  { featureIndex, labelIndex, boundary, extent },
) {
  const box = createBox(getTileCentre(tile), TILE_SIZE);
  const view = { context, zoom: tile.zoom, box };
  const searchBox = padBox(box, SEARCH_PADDING);
  const features = featureIndex.search(
    scaleBox(searchBox, 1 / getZoomScale(tile.zoom)),
  );
  const areas = features.filter(({ shape }) => shape === "area");
  const lines = features.filter(({ shape }) => shape === "line");
  const groundLines = lines.filter(({ isBridge }) => !isBridge);
  const bridges = lines.filter(({ isBridge }) => isBridge);

  context.reset();
  context.fillStyle = COLORS.land;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  drawAreas(view, areas);
  drawLines(view, groundLines);
  drawLines(view, bridges);
  eraseOutsideExtent(view, extent);
  drawBoundary(view, boundary);
  for (const label of labelIndex.search(searchBox)) drawLabel(view, label);
  return context.getImageData(0, 0, TILE_SIZE, TILE_SIZE).data;
}
