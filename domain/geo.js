// A point is {lat, lon}. The equirectangular approximation is exact enough at a town's scale.
import boundary from "../town/boundary.json" with { type: "json" };

const METRES_PER_DEGREE = 111_195;

function getMetresPerLongitudeDegree(lat) {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function measureDistanceM(a, b) {
  return Math.hypot(
    (a.lat - b.lat) * METRES_PER_DEGREE,
    (a.lon - b.lon) * getMetresPerLongitudeDegree(a.lat),
  );
}

export function offsetPoint({ lat, lon }, { northM = 0, eastM = 0 }) {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / getMetresPerLongitudeDegree(lat),
  };
}

export function hasCoordinates({ lat, lon }) {
  return typeof lat === "number" && typeof lon === "number";
}

// Ray casting: a point is inside if a ray going east crosses an odd number of edges.
function isInsideRing({ lat, lon }, ring) {
  const crossedEdges = ring.slice(1).filter(([endLon, endLat], index) => {
    const [startLon, startLat] = ring[index];
    const spansLatitude =
      Math.min(startLat, endLat) <= lat && lat < Math.max(startLat, endLat);
    const crossingLon =
      startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
    return spansLatitude && lon < crossingLon;
  });
  return crossedEdges.length % 2 === 1;
}

export function isInsideMultiPolygon(point, multiPolygon) {
  return multiPolygon.coordinates.some(
    ([outerRing, ...holes]) =>
      isInsideRing(point, outerRing) &&
      !holes.some((hole) => isInsideRing(point, hole)),
  );
}

export function isInsideTown(point) {
  return isInsideMultiPolygon(point, boundary);
}
