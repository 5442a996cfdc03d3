import { polygonArea } from "d3-polygon";
import { getBox, getBoxCorners } from "./geometry.js";
import { InputError, readJsonFile } from "./input.js";
import { isClosed } from "./paths.js";
import { isPosition, projectPosition } from "./projection.js";

// Arles, the largest commune of metropolitan France, is about 50 km long.
const MAX_SPAN_KM = 60;
const KM_PER_DEGREE = 111.32;

function isRing(ring) {
  return (
    Array.isArray(ring) &&
    ring.length >= 4 &&
    ring.every(isPosition) &&
    isClosed(ring)
  );
}

function isPolygon(rings) {
  return (
    Array.isArray(rings) &&
    rings.length > 0 &&
    rings.every(isRing) &&
    polygonArea(rings[0]) !== 0
  );
}

function assertCommuneSize({ south, west, north, east }) {
  const longitudeScale = Math.cos((((south + north) / 2) * Math.PI) / 180);
  const spanKm =
    KM_PER_DEGREE * Math.max(north - south, (east - west) * longitudeScale);
  if (spanKm > MAX_SPAN_KM) {
    throw new InputError(
      `The area is ${Math.ceil(spanKm)} km across, and the limit for a commune is ${MAX_SPAN_KM} km.`,
    );
  }
}

/** Returns `geometry` and `bounds` in degrees, `rings` and `box` in world pixels. */
function createBoundary(polygons) {
  const { minX, minY, maxX, maxY } = getBox(polygons.flat(2));
  const bounds = { south: minY, west: minX, north: maxY, east: maxX };
  assertCommuneSize(bounds);
  const rings = polygons.flat().map((ring) => ring.map(projectPosition));
  return {
    geometry: { type: "MultiPolygon", coordinates: polygons },
    bounds,
    rings,
    box: getBox(rings.flat()),
  };
}

function unwrapPolygons(geoJson) {
  switch (geoJson?.type) {
    case "FeatureCollection":
      return geoJson.features?.length === 1
        ? unwrapPolygons(geoJson.features[0])
        : [];
    case "Feature":
      return unwrapPolygons(geoJson.geometry);
    case "Polygon":
      return [geoJson.coordinates];
    case "MultiPolygon":
      return Array.isArray(geoJson.coordinates) ? geoJson.coordinates : [];
    default:
      return [];
  }
}

export async function readBoundary(filePath) {
  const polygons = unwrapPolygons(await readJsonFile(filePath));
  if (polygons.length === 0) {
    throw new InputError(
      `${filePath} must hold exactly one Polygon or MultiPolygon.`,
    );
  }
  if (!polygons.every(isPolygon)) {
    throw new InputError(
      `${filePath} must hold closed rings of [longitude, latitude] in WGS 84 degrees.`,
    );
  }
  return createBoundary(polygons);
}

export function parseBbox(text) {
  const values = text
    .split(",")
    .map((value) => (value.trim() ? Number(value) : NaN));
  const [minX, minY, maxX, maxY] = values;
  const corners = getBoxCorners({ minX, minY, maxX, maxY });
  const isOrdered = minX < maxX && minY < maxY;
  if (values.length !== 4 || !isOrdered || !corners.every(isPosition)) {
    throw new InputError(
      `--bbox must be west,south,east,north in degrees, received "${text}".`,
    );
  }
  return createBoundary([[[...corners, corners[0]]]]);
}
