// A feature is {shape, kind, name, paths} plus its box, in world pixels.
// `shape` is "area", "line" or "place"; `kind` is a key of that shape's styles.
import { polygonArea, polygonCentroid } from "d3-polygon";
import polylabel from "polylabel";
import {
  classifyArea,
  classifyLine,
  classifyPlace,
  isTagSet,
} from "./classify.js";
import { getBox, isInRings } from "./geometry.js";

function getName(tags) {
  return typeof tags.name === "string"
    ? tags.name.normalize("NFC").replace(/\s+/g, " ").trim()
    : "";
}

function createFeature(shape, kind, tags, paths) {
  return {
    shape,
    kind,
    name: getName(tags),
    isBridge: isTagSet(tags.bridge),
    paths,
    ...getBox(paths.flat()),
  };
}

/** Returns the centroid of the largest ring, or another interior point if that one is outside. */
function findLabelPoint(rings) {
  // Shoelace sums lose their precision at the magnitude of world pixels.
  const [originX, originY] = rings[0][0];
  const localRings = rings
    .map((ring) => ring.map(([x, y]) => [x - originX, y - originY]))
    .sort(
      (first, second) =>
        Math.abs(polygonArea(second)) - Math.abs(polygonArea(first)),
    );
  const centroid = polygonCentroid(localRings[0]);
  const [x, y] = isInRings(centroid, localRings)
    ? centroid
    : polylabel(localRings);
  return [x + originX, y + originY];
}

export function createPointFeatures(tags, point) {
  const kind = classifyPlace(tags);
  return kind && getName(tags)
    ? [createFeature("place", kind, tags, [[point]])]
    : [];
}

export function createLineFeatures(tags, paths) {
  const kind = classifyLine(tags);
  if (!kind) return [];
  return paths
    .filter((path) => path.length >= 2)
    .map((path) => createFeature("line", kind, tags, [path]));
}

/** Returns the area, and a place inside it when `tags` name a public place. */
export function createAreaFeatures(tags, paths) {
  const rings = paths.filter((path) => path.length >= 3);
  if (rings.length === 0) return [];
  const kind = classifyArea(tags);
  const areas = kind ? [createFeature("area", kind, tags, rings)] : [];
  const placeTags = kind === "square" ? { place: "square", ...tags } : tags;
  if (!getName(tags) || !classifyPlace(placeTags)) return areas;
  return [...areas, ...createPointFeatures(placeTags, findLabelPoint(rings))];
}
