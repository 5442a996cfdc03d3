import { spawnSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { expect } from "expect";
import { parseBbox, readBoundary } from "../../scripts/tiles/boundary.js";
import { InputError } from "../../scripts/tiles/input.js";
import { parseOptions } from "../../scripts/tiles/options.js";
import { replaceMapFiles } from "../../scripts/tiles/output.js";
import { readSource } from "../../scripts/tiles/source.js";
import {
  createCollection,
  createFeature,
  createRectangle,
  createTestDirectory,
  encodePbf,
  readDirectoryTree,
  writeInputFile,
} from "./tilesFixtures.js";

const SCRIPT_PATH = path.join(import.meta.dirname, "../../scripts/tiles.js");
const BBOX = "0.99,46.99,1.02,47.02";
const RING = createRectangle(1, 47, 1.01, 47.01);
const LAMBERT_RING = createRectangle(490000, 6770000, 491000, 6771000);
const EXTRACT = encodePbf({
  ways: [{ tags: { building: "yes" }, positions: RING }],
});

const createBuilding = (ring) =>
  createFeature({ building: "yes" }, "Polygon", [ring]);
const FEATURE = createBuilding(RING);

async function createPreviousMap(t) {
  const directory = await createTestDirectory(t);
  await mkdir(path.join(directory, "tiles"));
  await writeFile(path.join(directory, "tiles/manifest.json"), "previous");
  await writeFile(path.join(directory, "boundary.json"), "previous");
  return { directory, tree: await readDirectoryTree(directory) };
}

const MULTI_POLYGON = { type: "MultiPolygon", coordinates: [[RING]] };
for (const content of [
  FEATURE.geometry,
  MULTI_POLYGON,
  FEATURE,
  createCollection(FEATURE),
]) {
  test(`a boundary can be a ${content.type}`, async (t) => {
    const boundary = await readBoundary(
      await writeInputFile(t, "boundary.json", content),
    );
    expect(boundary.geometry).toEqual(MULTI_POLYGON);
  });
}

for (const [description, content, message] of [
  ["two features", createCollection(FEATURE, FEATURE), "exactly one"],
  ["a line", { type: "LineString", coordinates: RING }, "exactly one"],
  ["an open ring", createBuilding(RING.slice(1)), "closed rings"],
  ["Lambert 93 coordinates", createBuilding(LAMBERT_RING), "WGS 84"],
  [
    "the size of France",
    createBuilding(createRectangle(-5, 42, 8, 51)),
    "60 km",
  ],
]) {
  test(`a boundary with ${description} is refused`, async (t) => {
    const filePath = await writeInputFile(t, "boundary.json", content);
    await expect(readBoundary(filePath)).rejects.toThrow(message);
  });
}

for (const text of [
  "",
  "1,47,1.1",
  "1.1,47,1,47.1",
  ",47,0.1,47.1",
  "a,b,c,d",
]) {
  test(`--bbox "${text}" is refused`, () => {
    expect(() => parseBbox(text)).toThrow("west,south,east,north");
  });
}

for (const args of [
  "--zoom 3",
  "a.pbf b.pbf",
  `--bbox ${BBOX} --boundary a.json`,
]) {
  test(`the arguments "${args}" are refused`, () => {
    expect(() => parseOptions(args.split(" "))).toThrow(InputError);
  });
}

for (const [name, content, message] of [
  ["empty.osm.pbf", "", "is empty"],
  ["error-page.osm.pbf", "<html>Not found</html>", "not an OpenStreetMap"],
  [
    "corrupt.osm.pbf",
    Buffer.from(EXTRACT).fill(7, 60, 80),
    "not an OpenStreetMap",
  ],
  ["truncated.geojson", '{"features": [', "is truncated"],
  ["settings.json", { name: "Clairvallon" }, "not a GeoJSON"],
  ["lambert.geojson", createCollection(createBuilding(LAMBERT_RING)), "WGS 84"],
  [
    "elsewhere.geojson",
    createCollection(createBuilding(createRectangle(6, 46, 6.1, 46.1))),
    "inside the boundary",
  ],
]) {
  test(`the source ${name} is refused`, async (t) => {
    const filePath = await writeInputFile(t, name, content);
    await expect(readSource(filePath, parseBbox(BBOX))).rejects.toThrow(
      message,
    );
  });
}

test("a one-block extract is refused when truncated at any byte", async (t) => {
  const filePath = await writeInputFile(t, "town.osm.pbf", EXTRACT);
  const boundary = parseBbox(BBOX);
  expect((await readSource(filePath, boundary)).features).toHaveLength(1);
  for (let length = 0; length < EXTRACT.length; length++) {
    await writeFile(filePath, EXTRACT.subarray(0, length));
    await expect(readSource(filePath, boundary)).rejects.toThrow(InputError);
  }
});

test("a refused command prints one sentence and keeps the previous map", async (t) => {
  const { directory, tree } = await createPreviousMap(t);
  const args = [
    SCRIPT_PATH,
    "missing.osm.pbf",
    "--bbox",
    BBOX,
    "--output",
    directory,
  ];
  expect(spawnSync(process.execPath, args, { encoding: "utf8" })).toMatchObject(
    {
      status: 1,
      stderr: "There is no file at missing.osm.pbf.\n",
    },
  );
  expect(await readDirectoryTree(directory)).toEqual(tree);
});

test("a failure while drawing keeps the previous map", async (t) => {
  const { directory, tree } = await createPreviousMap(t);
  const replacement = replaceMapFiles(directory, async (stagingDirectory) => {
    await mkdir(path.join(stagingDirectory, "tiles"));
    throw new Error("ENOSPC");
  });
  await expect(replacement).rejects.toThrow("ENOSPC");
  expect(await readDirectoryTree(directory)).toEqual(tree);
});

test("a failure to replace the boundary restores the previous tiles", async (t) => {
  const { directory, tree } = await createPreviousMap(t);
  const replacement = replaceMapFiles(directory, (stagingDirectory) =>
    mkdir(path.join(stagingDirectory, "tiles")),
  );
  await expect(replacement).rejects.toThrow("boundary.json");
  expect(await readDirectoryTree(directory)).toEqual(tree);
});
