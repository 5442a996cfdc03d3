import RBush from "rbush";
import { getBox, getBoxCorners, getDistance, padBox } from "./geometry.js";
import { generateLineLayouts, generatePointLayouts } from "./labelLayout.js";
import { LABEL_STYLES } from "./labelStyle.js";
import { joinPaths, measurePath, scalePath } from "./paths.js";
import { getZoomScale, MAX_ZOOM } from "./projection.js";
import { abbreviateStreetName } from "./text.js";

// In pixels. A name repeats about once per phone screen.
const REPEAT_DISTANCE = 340;
const LABEL_GAP = 2;

/** Joins the segments of each street, and sorts the streets longest first. */
function mergeLines(lines) {
  const pathsByName = new Map();
  for (const { name, paths } of lines) {
    pathsByName.set(name, [...(pathsByName.get(name) ?? []), ...paths]);
  }
  return [...pathsByName]
    .flatMap(([name, paths]) =>
      joinPaths(paths).map((path) => ({
        name,
        path,
        length: measurePath(path).length,
      })),
    )
    .sort((first, second) => second.length - first.length);
}

function* generateCandidates(features, style, scale) {
  for (const { name, paths } of features.filter(
    ({ shape }) => shape === "place",
  )) {
    const [anchor] = scalePath(paths[0], scale);
    for (const layout of generatePointLayouts(name, style, anchor))
      yield { name, style, ...layout };
  }
  const lines = features.filter(({ shape }) => shape === "line");
  for (const { name, path } of mergeLines(lines)) {
    const scaledPath = scalePath(path, scale);
    for (const text of new Set([name, abbreviateStreetName(name)])) {
      for (const layout of generateLineLayouts(text, style, scaledPath))
        yield { name, style, ...layout };
    }
  }
}

/**
 * Chooses the labels of a whole zoom level, so that adjacent tiles draw the same ones.
 * `isDrawn(point)` tells whether a pixel of that zoom belongs to the map.
 */
export function selectLabels(features, zoom, isDrawn) {
  const labels = [];
  const occupiedBoxes = new RBush();
  const anchorsByName = new Map();

  function isAvailable(box) {
    return (
      !occupiedBoxes.collides(padBox(box, LABEL_GAP)) &&
      getBoxCorners(box).every(isDrawn)
    );
  }

  for (const [kind, style] of Object.entries(LABEL_STYLES)) {
    if (zoom < style.minZoom || zoom > (style.maxZoom ?? MAX_ZOOM)) continue;
    const namedFeatures = features.filter(
      (feature) => feature.kind === kind && feature.name,
    );

    for (const label of generateCandidates(
      namedFeatures,
      style,
      getZoomScale(zoom),
    )) {
      const anchors = anchorsByName.get(label.name) ?? [];
      const isRepeat = anchors.some(
        (anchor) => getDistance(anchor, label.anchor) < REPEAT_DISTANCE,
      );
      if (isRepeat || !label.boxes.every(isAvailable)) continue;
      occupiedBoxes.load(label.boxes);
      anchorsByName.set(label.name, [...anchors, label.anchor]);
      labels.push({ ...label, ...getBox(label.boxes.flatMap(getBoxCorners)) });
    }
  }
  return labels;
}
