import { classifyLine } from "./classify.js";
import {
  createAreaFeatures,
  createLineFeatures,
  createPointFeatures,
} from "./features.js";
import { InputError, readJsonFile } from "./input.js";
import { isClosed } from "./paths.js";
import { isPosition, projectPosition } from "./projection.js";

// The number of array levels around a position.
const COORDINATE_DEPTHS = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};

function hasPositions(coordinates, depth) {
  if (depth === 0) return isPosition(coordinates);
  return (
    Array.isArray(coordinates) &&
    coordinates.every((item) => hasPositions(item, depth - 1))
  );
}

function listGeometries(geometry) {
  if (!geometry) return [];
  return Array.isArray(geometry.geometries)
    ? geometry.geometries.flatMap(listGeometries)
    : [geometry];
}

function convertGeometry({ type, coordinates }, tags) {
  const paths = [[coordinates]]
    .flat(COORDINATE_DEPTHS[type])
    .filter((positions) => positions.length > 0)
    .map((positions) => positions.map(projectPosition));
  if (type.endsWith("Point"))
    return paths.flat().flatMap((point) => createPointFeatures(tags, point));
  if (type.endsWith("Polygon")) return createAreaFeatures(tags, paths);
  return classifyLine(tags)
    ? createLineFeatures(tags, paths)
    : createAreaFeatures(tags, paths.filter(isClosed));
}

/** Reads a FeatureCollection whose properties are OpenStreetMap tags. */
export async function readGeoJson(filePath) {
  const collection = await readJsonFile(filePath);
  if (!Array.isArray(collection?.features)) {
    throw new InputError(`${filePath} is not a GeoJSON FeatureCollection.`);
  }
  const features = collection.features.flatMap((feature, index) =>
    listGeometries(feature?.geometry).flatMap((geometry) => {
      const depth = COORDINATE_DEPTHS[geometry.type];
      if (depth === undefined || !hasPositions(geometry.coordinates, depth)) {
        throw new InputError(
          `Feature ${index} of ${filePath} is not a geometry in WGS 84 degrees.`,
        );
      }
      return convertGeometry(geometry, feature.properties ?? {});
    }),
  );
  const { credit } = collection;
  return { features, credit: typeof credit === "string" ? credit.trim() : "" };
}
