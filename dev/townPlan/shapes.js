import { polygonArea, polygonContains } from "d3-polygon";
import { getDistance } from "../../scripts/tiles/geometry.js";

const CURVE_STEP_M = 14;

/** Parses "x,y x,y …". */
export function parsePoints(text) {
  return text.split(" ").map((pair) => pair.split(",").map(Number));
}

function interpolateCatmullRom(controlPoints, t) {
  return [0, 1].map((axis) => {
    const [a, b, c, d] = controlPoints.map((point) => point[axis]);
    return (
      b +
      0.5 *
        t *
        (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))
    );
  });
}

/** Samples a spline through `points`, whose first and last only set the end tangents. */
function sampleSpline(points) {
  return points.slice(3).flatMap((_, index) => {
    const controlPoints = points.slice(index, index + 4);
    const length = Math.ceil(
      getDistance(controlPoints[1], controlPoints[2]) / CURVE_STEP_M,
    );
    return Array.from({ length }, (_, step) =>
      interpolateCatmullRom(controlPoints, step / length),
    );
  });
}

export function smoothPath(points) {
  return [
    ...sampleSpline([points[0], ...points, points.at(-1)]),
    points.at(-1),
  ];
}

export function smoothOutline(points) {
  return sampleSpline([points.at(-1), ...points, points[0], points[1]]);
}

/** Shifts `path` to its left by `distance`, or to its right if negative. */
export function offsetPath(path, distance) {
  return path.map(([x, y], index) => {
    const from = path[index - 1] ?? path[index];
    const to = path[index + 1] ?? path[index];
    const ratio = distance / getDistance(from, to);
    return [x - (to[1] - from[1]) * ratio, y + (to[0] - from[0]) * ratio];
  });
}

/** Returns the outline of the strip between two offsets of `path`. */
export function createStrip(path, fromOffset, toOffset) {
  return [
    ...offsetPath(path, fromOffset),
    ...offsetPath(path, toOffset).reverse(),
  ];
}

export function transformOutline(outline, [centreX, centreY], degrees) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return outline.map(([x, y]) => [
    centreX + x * cos - y * sin,
    centreY + x * sin + y * cos,
  ]);
}

function listEdges(outline) {
  return outline.map((point, index) => [outline.at(index - 1), point]);
}

function isSeparating([from, to], points) {
  const [first, second] = points.map((point) => polygonArea([from, to, point]));
  return first * second < 0;
}

export function hasOverlap(first, second) {
  const secondEdges = listEdges(second);
  return (
    polygonContains(first, second[0]) ||
    polygonContains(second, first[0]) ||
    listEdges(first).some((edge) =>
      secondEdges.some(
        (other) => isSeparating(edge, other) && isSeparating(other, edge),
      ),
    )
  );
}
