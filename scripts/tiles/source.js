import { isInBox, isInRings, padBox } from "./geometry.js";
import { InputError } from "./input.js";
import { readGeoJson } from "./readGeoJson.js";
import { readPbf } from "./readPbf.js";

const OSM_CREDIT = "© les contributeurs d’OpenStreetMap";
// World pixels kept around the boundary's box: about 1.6 km in France.
const DATA_MARGIN = 4096;

function isInBoundary({ paths }, { box, rings }) {
  return paths.some((path) =>
    path.some((point) => isInBox(point, box) && isInRings(point, rings)),
  );
}

/** Returns the `features` around `boundary`, the `extent` to draw them in, and their `credit`. */
export async function readSource(sourcePath, boundary) {
  const filterBox = padBox(boundary.box, DATA_MARGIN);
  const { features, extent, credit } = /\.pbf$/i.test(sourcePath)
    ? await readPbf(sourcePath, filterBox)
    : await readGeoJson(sourcePath);
  const hasOverlap = features.some(
    (feature) => feature.shape !== "place" && isInBoundary(feature, boundary),
  );
  if (!hasOverlap) {
    const { west, south, east, north } = boundary.bounds;
    throw new InputError(
      `${sourcePath} has no street, building or area inside the boundary (${west},${south},${east},${north}): pass a --boundary or --bbox that overlaps its data.`,
    );
  }
  return {
    features,
    extent: extent ?? filterBox,
    credit: credit || OSM_CREDIT,
  };
}
