// Rebuilds the rings of areas that an extract has cut. Rings are filled by the
// even-odd rule, so adding the extent as a ring swaps the inside and the outside.
import { polygonArea } from "d3-polygon";
import {
  getBoxCorners,
  getDistance,
  interpolatePoint,
  isInBox,
  isInRings,
} from "./geometry.js";
import { isClosed, joinPaths } from "./paths.js";

const SEA_PROBE_DISTANCE = 0.05;

/** Returns the nearest point of the outline of `extent`. Edge N starts at corner N. */
function projectOntoEdge(point, { minX, minY, maxX, maxY }) {
  const x = Math.min(Math.max(point[0], minX), maxX);
  const y = Math.min(Math.max(point[1], minY), maxY);
  return [
    [x, minY],
    [maxX, y],
    [x, maxY],
    [minX, y],
  ]
    .map((edgePoint, edgeIndex) => ({
      edgePoint,
      edgeIndex,
      distance: getDistance([x, y], edgePoint),
    }))
    .sort((first, second) => first.distance - second.distance)[0];
}

/** Closes `path` along the outline of `extent`, in the direction that encloses less. */
function closePath(path, extent) {
  if (isClosed(path)) return path;
  const start = projectOntoEdge(path[0], extent);
  const end = projectOntoEdge(path.at(-1), extent);
  const gap = getDistance(path[0], path.at(-1));
  if (gap <= start.distance + end.distance) return [...path, path[0]];

  const corners = getBoxCorners(extent);
  const cornersFromEnd = [1, 2, 3, 4].map(
    (step) => corners[(end.edgeIndex + step) % 4],
  );
  const clockwiseCount = (start.edgeIndex - end.edgeIndex + 4) % 4;
  return [
    cornersFromEnd.slice(0, clockwiseCount),
    cornersFromEnd.slice(clockwiseCount).reverse(),
  ]
    .map((route) => [
      ...path,
      end.edgePoint,
      ...route,
      start.edgePoint,
      path[0],
    ])
    .sort(
      (first, second) =>
        Math.abs(polygonArea(first)) - Math.abs(polygonArea(second)),
    )[0];
}

function invertRings(rings, extent) {
  return [getBoxCorners(extent), ...rings];
}

export function assembleRings(paths, extent) {
  return joinPaths(paths).map((path) => closePath(path, extent));
}

/** A cut shore has no direction: the water is the side with fewer `landPoints`. */
export function assembleWater(paths, extent, landPoints) {
  const shores = joinPaths(paths);
  if (shores.every(isClosed)) return shores;
  const rings = shores.map((path) => closePath(path, extent));
  const insideCount = landPoints.filter((point) =>
    isInRings(point, rings),
  ).length;
  return insideCount > landPoints.length / 2
    ? invertRings(rings, extent)
    : rings;
}

/** OpenStreetMap has no sea polygon, only coastlines with the water on their right. */
export function assembleSea(coastlines, extent) {
  const segment = coastlines
    .flatMap((path) =>
      path.slice(1).map((point, index) => [path[index], point]),
    )
    .find(
      ([from, to]) =>
        getDistance(from, to) > 0 &&
        isInBox(interpolatePoint(from, to, 0.5), extent),
    );
  if (!segment) return [];

  const [from, to] = segment;
  const [x, y] = interpolatePoint(from, to, 0.5);
  const ratio = SEA_PROBE_DISTANCE / getDistance(from, to);
  const seaPoint = [
    x - (to[1] - from[1]) * ratio,
    y + (to[0] - from[0]) * ratio,
  ];
  const rings = assembleRings(coastlines, extent);
  return isInRings(seaPoint, rings) ? rings : invertRings(rings, extent);
}
