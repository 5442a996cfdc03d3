import { classifyArea, classifyLine } from "./classify.js";
import {
  createAreaFeatures,
  createLineFeatures,
  createPointFeatures,
} from "./features.js";
import { isClosed } from "./paths.js";
import { assembleRings, assembleSea, assembleWater } from "./rings.js";

const LAND_SAMPLE_COUNT = 200;

function isAreaWay({ tags, paths }) {
  if (classifyLine(tags)) return false;
  if (tags.highway) return tags.area === "yes";
  return tags.man_made === "pier" ? paths.every(isClosed) : true;
}

function sampleLandPoints(ways) {
  const buildings = ways.filter(({ tags }) => tags.building);
  const stride = Math.ceil(buildings.length / LAND_SAMPLE_COUNT);
  return buildings
    .filter((_, index) => index % stride === 0)
    .map(({ paths }) => paths[0][0]);
}

/** Converts OpenStreetMap nodes, ways and multipolygons, cut at `extent`, to features. */
export function convertElements({ nodes, ways, relations, extent }) {
  const landPoints = sampleLandPoints(ways);
  const coastlines = ways
    .filter(({ tags }) => tags.natural === "coastline")
    .flatMap(({ paths }) => paths);

  function convertArea({ tags, paths }) {
    const rings =
      classifyArea(tags) === "water"
        ? assembleWater(paths, extent, landPoints)
        : assembleRings(paths, extent);
    return createAreaFeatures(tags, rings);
  }

  return [
    ...createAreaFeatures(
      { natural: "water" },
      assembleSea(coastlines, extent),
    ),
    ...relations.flatMap(convertArea),
    ...ways.flatMap((way) =>
      isAreaWay(way)
        ? convertArea(way)
        : createLineFeatures(way.tags, way.paths),
    ),
    ...nodes.flatMap(({ tags, point }) => createPointFeatures(tags, point)),
  ];
}
