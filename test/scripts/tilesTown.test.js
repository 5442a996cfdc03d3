import { readdir } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { expect } from "expect";
import { town } from "../../domain/town.js";
import { readBoundary } from "../../scripts/tiles/boundary.js";
import { isInRings } from "../../scripts/tiles/geometry.js";
import {
  getZoomScale,
  projectPosition,
} from "../../scripts/tiles/projection.js";
import { getTileKey } from "../../scripts/tiles/tileGrid.js";
import manifest from "../../town/tiles/manifest.json" with { type: "json" };

const TOWN_DIRECTORY = path.join(import.meta.dirname, "../../town");
const boundary = await readBoundary(path.join(TOWN_DIRECTORY, "boundary.json"));
const townHall = projectPosition([town.townHall.lon, town.townHall.lat]);

test("the town's tiles have the bounds of its boundary", () => {
  expect(manifest.bounds).toEqual(boundary.bounds);
});

test("the town hall is inside the boundary", () => {
  expect(isInRings(townHall, boundary.rings)).toBe(true);
});

test("the town hall has a tile at every zoom", async () => {
  const tilePaths = await readdir(path.join(TOWN_DIRECTORY, "tiles"), {
    recursive: true,
  });
  for (let zoom = manifest.minZoom; zoom <= manifest.maxZoom; zoom++) {
    const key = getTileKey(townHall.map((pixel) => pixel * getZoomScale(zoom)));
    expect(tilePaths).toContain(path.normalize(`${zoom}/${key}.png`));
  }
});
