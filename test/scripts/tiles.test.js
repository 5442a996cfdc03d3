import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { expect } from "expect";
import sharp from "sharp";
import { buildMap } from "../../scripts/tiles/buildMap.js";
import { parseOptions } from "../../scripts/tiles/options.js";
import { projectPosition } from "../../scripts/tiles/projection.js";
import { COLORS } from "../../scripts/tiles/style.js";
import { getTileKey } from "../../scripts/tiles/tileGrid.js";
import {
  createCollection,
  createFeature,
  createRectangle,
  createTestDirectory,
  encodePbf,
  readDirectoryTree,
  writeInputFile,
} from "./tilesFixtures.js";

const BBOX = "-4.001,47.9,-4,47.901";
const SHORE = createRectangle(-4.0009, 47.9001, -4.0001, 47.9009);
const ISLAND = createRectangle(-4.0006, 47.9004, -4.0004, 47.9006);
const WATER_POSITION = [-4.0008, 47.9002];
const ISLAND_POSITION = [-4.0005, 47.9005];
const LAKE_PLAN = createCollection(
  createFeature({ natural: "water" }, "Polygon", [SHORE, ISLAND]),
);

async function drawMap(t, source, { args = ["--bbox", BBOX], directory } = {}) {
  const name = Buffer.isBuffer(source) ? "town.osm.pbf" : "plan.geojson";
  const sourcePath = await writeInputFile(t, name, source);
  const output = directory ?? (await createTestDirectory(t));
  await buildMap(
    parseOptions([sourcePath, ...args, "--output", output]),
    () => {},
  );
  return output;
}

async function readOutputJson(directory, name) {
  return JSON.parse(await readFile(path.join(directory, name)));
}

function getTilePath(directory, position) {
  return path.join(
    directory,
    `tiles/18/${getTileKey(projectPosition(position))}.png`,
  );
}

async function readColor(directory, position) {
  const tilePath = getTilePath(directory, position);
  if (!existsSync(tilePath)) return COLORS.land;
  const [left, top] = projectPosition(position).map(
    (pixel) => Math.floor(pixel) % 256,
  );
  const pixel = await sharp(tilePath)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return `#${pixel.toString("hex", 0, 3)}`;
}

test("tiles are numbered as in the XYZ scheme", () => {
  // The Mercator y of this latitude is π/2, a quarter of the way down the world.
  const [x, y] = projectPosition([90, 66.51326044311186]);
  expect(x / 256).toBeCloseTo(0.75 * 2 ** 18);
  expect(y / 256).toBeCloseTo(0.25 * 2 ** 18);
});

test("the manifest and the boundary describe the same area", async (t) => {
  const directory = await drawMap(t, LAKE_PLAN);
  expect(await readOutputJson(directory, "tiles/manifest.json")).toEqual({
    minZoom: 14,
    maxZoom: 18,
    bounds: { south: 47.9, west: -4.001, north: 47.901, east: -4 },
    credit: "© les contributeurs d’OpenStreetMap",
  });
  expect(await readOutputJson(directory, "boundary.json")).toEqual({
    type: "MultiPolygon",
    coordinates: [[createRectangle(-4.001, 47.9, -4, 47.901)]],
  });
});

test("a GeoJSON's credit replaces the default", async (t) => {
  const directory = await drawMap(t, { ...LAKE_PLAN, credit: "Cadastre" });
  expect(await readOutputJson(directory, "tiles/manifest.json")).toMatchObject({
    credit: "Cadastre",
  });
});

test("a tile is a 256 px palette PNG", async (t) => {
  const tilePath = getTilePath(await drawMap(t, LAKE_PLAN), WATER_POSITION);
  expect(await sharp(tilePath).metadata()).toMatchObject({
    format: "png",
    width: 256,
    height: 256,
    isPalette: true,
  });
});

test("a GeoJSON lake keeps its island", async (t) => {
  const directory = await drawMap(t, LAKE_PLAN);
  expect(await readColor(directory, WATER_POSITION)).toBe(COLORS.water);
  expect(await readColor(directory, ISLAND_POSITION)).toBe("#f1f5f9");
});

test("a PBF multipolygon with a missing member keeps its island", async (t) => {
  const extract = encodePbf({
    ways: [SHORE.slice(0, 3), SHORE.slice(2).reverse(), ISLAND].map(
      (positions) => ({ positions }),
    ),
    relations: [
      {
        tags: { type: "multipolygon", natural: "water" },
        wayIds: [0, 1, 2, 99],
      },
    ],
  });
  const directory = await drawMap(t, extract);
  expect(await readColor(directory, WATER_POSITION)).toBe(COLORS.water);
  expect(await readColor(directory, ISLAND_POSITION)).toBe(COLORS.land);
});

test("an eastward coastline in a regional extract has the sea to its south", async (t) => {
  const positions = Array.from({ length: 41 }, (_, index) => [
    -4.1005 + index * 0.005,
    47.9003,
  ]);
  const extract = encodePbf({
    ways: [
      { tags: { natural: "coastline" }, positions },
      { positions: createRectangle(-4.01, 47.895, -3.99, 47.905) },
    ],
  });
  const directory = await drawMap(t, extract);
  expect(await readColor(directory, [-4.0005, 47.9001])).toBe(COLORS.water);
  expect(await readColor(directory, [-4.0005, 47.9005])).toBe(COLORS.land);
});

test("a second run leaves no tile of the previous boundary", async (t) => {
  const directory = await drawMap(t, LAKE_PLAN, {
    args: ["--bbox", "-4.003,47.9,-4,47.901"],
  });
  await drawMap(t, LAKE_PLAN, { directory });
  const expected = await readDirectoryTree(await drawMap(t, LAKE_PLAN));
  expect(await readDirectoryTree(directory)).toEqual(expected);
});

test("the output's boundary is the default", async (t) => {
  const directory = await drawMap(t, LAKE_PLAN);
  const expected = await readDirectoryTree(directory);
  await drawMap(t, LAKE_PLAN, { directory, args: [] });
  expect(await readDirectoryTree(directory)).toEqual(expected);
});
