// A point is [x, y], a path is an array of points, a ring is a closed path,
// and a box is {minX, minY, maxX, maxY}.
import { polygonContains } from "d3-polygon";

export function getBox(points) {
  const box = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const [x, y] of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function createBox([x, y], width, height = width) {
  return {
    minX: x - width / 2,
    minY: y - height / 2,
    maxX: x + width / 2,
    maxY: y + height / 2,
  };
}

export function padBox({ minX, minY, maxX, maxY }, padding) {
  return {
    minX: minX - padding,
    minY: minY - padding,
    maxX: maxX + padding,
    maxY: maxY + padding,
  };
}

export function scaleBox({ minX, minY, maxX, maxY }, scale) {
  return {
    minX: minX * scale,
    minY: minY * scale,
    maxX: maxX * scale,
    maxY: maxY * scale,
  };
}

export function intersectBoxes(first, second) {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function getBoxArea({ minX, minY, maxX, maxY }) {
  return Math.max(0, maxX - minX) * Math.max(0, maxY - minY);
}

/** Returns the corners clockwise from the top left. */
export function getBoxCorners({ minX, minY, maxX, maxY }) {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function isInBox([x, y], box) {
  return x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;
}

/** Applies the even-odd rule, so holes need no role and no winding order. */
export function isInRings(point, rings) {
  return rings.filter((ring) => polygonContains(ring, point)).length % 2 === 1;
}

export function getDistance(from, to) {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from, to, ratio) {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}
