// Writes town/plan.geojson, the invented plan of Clairvallon.
import { writeFile } from "node:fs/promises";
import { polygonArea } from "d3-polygon";
import { town } from "../../domain/town.js";
import { createBox, getBoxCorners } from "../../scripts/tiles/geometry.js";
import { createHouses } from "./houses.js";
import {
  CHURCH,
  DISTRICTS,
  FACILITIES,
  PARCELS,
  POND,
  RAILWAY,
  RIVER,
  TOWN_HALL_OUTLINE,
} from "./landmarkData.js";
import {
  createStrip,
  offsetPath,
  parsePoints,
  smoothOutline,
  smoothPath,
  transformOutline,
} from "./shapes.js";
import { createStreets } from "./streets.js";

const PLAN_URL = new URL("../../town/plan.geojson", import.meta.url);
const METRES_PER_LATITUDE = 111320;
const METRES_PER_LONGITUDE =
  METRES_PER_LATITUDE * Math.cos((town.centre.lat * Math.PI) / 180);
const FACILITY_CLEARANCE_M = 7;

function toPosition([x, y]) {
  return [
    town.centre.lon + x / METRES_PER_LONGITUDE,
    town.centre.lat + y / METRES_PER_LATITUDE,
  ].map((degrees) => Number(degrees.toFixed(6)));
}

function toPoint({ lat, lon }) {
  return [
    (lon - town.centre.lon) * METRES_PER_LONGITUDE,
    (lat - town.centre.lat) * METRES_PER_LATITUDE,
  ];
}

function toPolygon(outline) {
  const anticlockwise =
    polygonArea(outline) < 0 ? outline : outline.toReversed();
  return [[...anticlockwise, anticlockwise[0]].map(toPosition)];
}

function toGeometry({ point, path, outline, outlines }) {
  if (point) return { type: "Point", coordinates: toPosition(point) };
  if (path) return { type: "LineString", coordinates: path.map(toPosition) };
  if (outline) return { type: "Polygon", coordinates: toPolygon(outline) };
  return { type: "MultiPolygon", coordinates: outlines.map(toPolygon) };
}

function createRectangle([x, y, length, width, angle], padding = 0) {
  const box = createBox([0, 0], length + 2 * padding, width + 2 * padding);
  return transformOutline(getBoxCorners(box), [x, y], angle);
}

const townHall = toPoint(town.townHall);
const river = smoothPath(parsePoints(RIVER));
const railway = smoothPath(parsePoints(RAILWAY));
const streets = createStreets();

const areas = [
  ...PARCELS.map(([tags, name, points]) => ({
    tags: { ...tags, name },
    outline: parsePoints(points),
  })),
  {
    tags: { natural: "water", water: "pond", name: "Étang des Cygnes" },
    outline: smoothOutline(parsePoints(POND)),
  },
  ...FACILITIES.map(([tags, name, rectangle]) => ({
    tags: { ...tags, name },
    outline: createRectangle(rectangle),
  })),
  {
    tags: { natural: "water", water: "river" },
    outline: createStrip(river, -23, 23),
  },
  {
    tags: { building: "yes", amenity: "townhall" },
    outline: transformOutline(parsePoints(TOWN_HALL_OUTLINE), townHall, 0),
  },
  {
    tags: {
      building: "church",
      amenity: "place_of_worship",
      name: CHURCH.name,
    },
    outline: transformOutline(
      parsePoints(CHURCH.outline),
      CHURCH.centre,
      CHURCH.angle,
    ),
  },
  { tags: { landuse: "grass" }, outline: createStrip(river, -31, 31) },
  { tags: { landuse: "railway" }, outline: createStrip(railway, -14, 14) },
];

const houses = createHouses(streets, [
  ...areas
    .filter(({ tags }) => tags.landuse !== "industrial")
    .map((area) => area.outline),
  ...FACILITIES.map(([, , rectangle]) =>
    createRectangle(rectangle, FACILITY_CLEARANCE_M),
  ),
]);

const elements = [
  { tags: { place: "town", name: town.name }, point: [0, 0] },
  { tags: { amenity: "townhall", name: "Hôtel de ville" }, point: townHall },
  // The town hall occupies the centre of the square, so its name needs another anchor.
  { tags: { place: "square", name: "Place du Beffroi" }, point: [0, 2] },
  ...DISTRICTS.map(([name, x, y]) => ({
    tags: { place: "quarter", name },
    point: [x, y],
  })),
  { tags: { waterway: "river", name: "La Claire" }, path: river },
  ...[-2.5, 2.5].map((offset) => ({
    tags: { railway: "rail" },
    path: offsetPath(railway, offset),
  })),
  ...streets,
  ...areas,
  { tags: { building: "yes" }, outlines: houses },
];

const plan = {
  type: "FeatureCollection",
  credit: `Plan fictif de ${town.name}`,
  features: elements.map((element) => ({
    type: "Feature",
    properties: element.tags,
    geometry: toGeometry(element),
  })),
};
await writeFile(PLAN_URL, `${JSON.stringify(plan)}\n`);
console.log(`Wrote ${streets.length} streets and ${houses.length} houses.`);
