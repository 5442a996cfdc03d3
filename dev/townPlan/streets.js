import { getDistance } from "../../scripts/tiles/geometry.js";
import { parsePoints, smoothPath } from "./shapes.js";
import { STREET_GROUPS } from "./streetData.js";

const SNAP_DISTANCE_M = 25;

function snapPoint(point, streets) {
  const [nearest] = streets
    .flatMap((street) => street.path)
    .filter((vertex) => getDistance(vertex, point) < SNAP_DISTANCE_M)
    .sort(
      (first, second) => getDistance(first, point) - getDistance(second, point),
    );
  return nearest ?? point;
}

/** Returns each street as {tags, path}, smoothed and connected to the earlier ones. */
export function createStreets() {
  const streets = [];
  for (const group of STREET_GROUPS) {
    for (const [name, controlPoints] of group.streets) {
      const points = parsePoints(controlPoints);
      const path = smoothPath([
        snapPoint(points[0], streets),
        ...points.slice(1, -1),
        snapPoint(points.at(-1), streets),
      ]);
      streets.push({ tags: { ...group.tags, name }, path });
    }
  }
  return streets;
}
