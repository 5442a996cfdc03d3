import { mkdir } from "node:fs/promises";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { pMapIterable } from "p-map";
import RBush from "rbush";
import { parseBbox, readBoundary } from "./boundary.js";
import { encodeTile } from "./encodeTile.js";
import { getBoxArea, intersectBoxes, isInBox, scaleBox } from "./geometry.js";
import { selectLabels } from "./labels.js";
import { replaceMapFiles, writeJsonFile, writeTile } from "./output.js";
import { getZoomScale, MAX_ZOOM } from "./projection.js";
import { renderTile } from "./renderTile.js";
import { readSource } from "./source.js";
import { getMinZoom, getTileKey, selectTiles } from "./tileGrid.js";

const ENCODE_CONCURRENCY = 8;
const PROGRESS_TILE_INTERVAL = 500;
const MIN_COVERAGE_RATIO = 0.9;

/** Yields {tile, png} for each tile of `zoom` that is not blank. */
async function* renderZoom(zoom, scene, log) {
  const tiles = selectTiles(scene, zoom);
  const extent = scaleBox(scene.extent, getZoomScale(zoom));
  const isDrawn = (point) =>
    isInBox(point, extent) && tiles.has(getTileKey(point));
  const labels = selectLabels(
    scene.featureIndex.search(scene.extent),
    zoom,
    isDrawn,
  );
  const labelledScene = { ...scene, labelIndex: new RBush().load(labels) };

  async function renderPng(tile) {
    // Signal handlers and the finalizers of pixel buffers need a turn of the event loop.
    await setImmediate();
    return { tile, png: await encodeTile(renderTile(tile, labelledScene)) };
  }

  let doneCount = 0;
  const results = pMapIterable(tiles.values(), renderPng, {
    concurrency: ENCODE_CONCURRENCY,
  });
  for await (const result of results) {
    if (result.png) yield result;
    doneCount++;
    if (doneCount % PROGRESS_TILE_INTERVAL === 0 || doneCount === tiles.size) {
      log(`Zoom ${zoom}: ${doneCount}/${tiles.size} tiles`);
    }
  }
}

/** Draws the map that `options` describe, and passes progress lines to `log`. */
export async function buildMap(options, log) {
  const { sourcePath, boundaryPath, bbox, outputDirectory } = options;
  const boundary =
    bbox === undefined ? await readBoundary(boundaryPath) : parseBbox(bbox);
  log(`Reading ${sourcePath}`);
  const { features, extent, credit } = await readSource(sourcePath, boundary);
  const coveredArea = getBoxArea(intersectBoxes(extent, boundary.box));
  if (coveredArea < MIN_COVERAGE_RATIO * getBoxArea(boundary.box)) {
    log(
      "Warning: the extract covers only part of the boundary; the rest stays blank.",
    );
  }

  const scene = { boundary, extent, featureIndex: new RBush().load(features) };
  const minZoom = getMinZoom(boundary);
  const manifest = {
    minZoom,
    maxZoom: MAX_ZOOM,
    bounds: boundary.bounds,
    credit,
  };
  let tileCount = 0;
  let byteCount = 0;

  await replaceMapFiles(outputDirectory, async (stagingDirectory, signal) => {
    const tilesDirectory = path.join(stagingDirectory, "tiles");
    await mkdir(tilesDirectory);
    await writeJsonFile(path.join(tilesDirectory, "manifest.json"), manifest);
    await writeJsonFile(
      path.join(stagingDirectory, "boundary.json"),
      boundary.geometry,
    );
    for (let zoom = minZoom; zoom <= MAX_ZOOM; zoom++) {
      for await (const { tile, png } of renderZoom(zoom, scene, log)) {
        signal.throwIfAborted();
        await writeTile(tilesDirectory, tile, png);
        tileCount++;
        byteCount += png.length;
      }
    }
  });
  log(
    `Wrote ${tileCount} tiles (${(byteCount / 1e6).toFixed(1)} MB) and boundary.json to ${outputDirectory}`,
  );
}
