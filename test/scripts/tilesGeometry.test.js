import { test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import { getBox, isInRings } from "../../scripts/tiles/geometry.js";
import { isClosed, joinPaths } from "../../scripts/tiles/paths.js";
import {
  getZoomScale,
  projectPosition,
} from "../../scripts/tiles/projection.js";
import { assembleSea, assembleWater } from "../../scripts/tiles/rings.js";
import {
  getMinZoom,
  getTileKey,
  selectTiles,
} from "../../scripts/tiles/tileGrid.js";
import { createRectangle } from "./tilesFixtures.js";

const SEED = { seed: 2027 };
const EXTENT = { minX: -100, minY: -100, maxX: 100, maxY: 100 };
const angles = fc
  .integer({ min: 0, max: 359 })
  .map((degrees) => (degrees * Math.PI) / 180);

const MAINLAND = createRectangle(-4.02, 47.88, -4, 47.9).map(projectPosition);
const ISLET = createRectangle(-4.0002, 47.71, -4, 47.7102).map(projectPosition);
const ISLAND_COMMUNE = {
  rings: [MAINLAND, ISLET],
  box: getBox([...MAINLAND, ...ISLET]),
};
const ISLAND_SCENE = { boundary: ISLAND_COMMUNE, extent: ISLAND_COMMUNE.box };

function rotatePoint([x, y], angle) {
  return [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

/** Returns an eastward line at `y`, rotated by `angle`, without its points outside EXTENT. */
function createCutLine(y, angle) {
  return Array.from({ length: 151 }, (_, index) =>
    rotatePoint([index * 2 - 150, y], angle),
  ).filter((point) => point.every((value) => Math.abs(value) < 100));
}

test("the segments of a ring join in any order and direction", () => {
  const points = Array.from({ length: 9 }, (_, index) => [index, index ** 2]);
  const segments = points.map((point, index) => [points.at(index - 1), point]);
  const permutations = fc.shuffledSubarray(segments, {
    minLength: segments.length,
  });
  fc.assert(
    fc.property(permutations, fc.subarray(segments), (shuffled, reversed) => {
      const paths = joinPaths(
        shuffled.map((segment) =>
          reversed.includes(segment) ? segment.toReversed() : segment,
        ),
      );
      expect(paths.map(isClosed)).toEqual([true]);
      expect(paths[0].slice(1).sort()).toEqual(points);
    }),
    SEED,
  );
});

test("a cut river fills only the strip between its banks", () => {
  fc.assert(
    fc.property(angles, (angle) => {
      const rings = assembleWater(
        [createCutLine(-10, angle), createCutLine(10, angle)],
        EXTENT,
        [rotatePoint([0, 50], angle)],
      );
      const isWater = (y) => isInRings(rotatePoint([0, y], angle), rings);
      expect([-40, 0, 40].map(isWater)).toEqual([false, true, false]);
    }),
    SEED,
  );
});

test("a cut lake fills the side of its shore that has no building", () => {
  fc.assert(
    fc.property(angles, fc.integer({ min: -40, max: 40 }), (angle, shoreY) => {
      const building = rotatePoint([0, 70], angle);
      const rings = assembleWater([createCutLine(shoreY, angle)], EXTENT, [
        building,
      ]);
      expect(isInRings(building, rings)).toBe(false);
      expect(isInRings(rotatePoint([0, -70], angle), rings)).toBe(true);
    }),
    SEED,
  );
});

test("the sea is on the right of a coastline", () => {
  fc.assert(
    fc.property(angles, fc.integer({ min: -40, max: 40 }), (angle, coastY) => {
      const rings = assembleSea([createCutLine(coastY, angle)], EXTENT);
      expect(isInRings(rotatePoint([0, 70], angle), rings)).toBe(true);
      expect(isInRings(rotatePoint([0, -70], angle), rings)).toBe(false);
    }),
    SEED,
  );
});

test("the sea surrounds an island when the extract has no mainland", () => {
  const rings = assembleSea(
    [createRectangle(-10, -10, 10, 10).reverse()],
    EXTENT,
  );
  expect(isInRings([0, 0], rings)).toBe(false);
  expect(isInRings([50, 50], rings)).toBe(true);
});

test("every point of a commune has a tile at every zoom", () => {
  const ratios = fc
    .integer({ min: 0, max: 100 })
    .map((percent) => percent / 100);
  const zooms = fc.integer({ min: 10, max: 18 });
  fc.assert(
    fc.property(
      fc.constantFrom(MAINLAND, ISLET),
      ratios,
      ratios,
      zooms,
      (ring, ratioX, ratioY, zoom) => {
        const { minX, minY, maxX, maxY } = getBox(ring);
        const point = [
          minX + (maxX - minX) * ratioX,
          minY + (maxY - minY) * ratioY,
        ];
        const key = getTileKey(
          point.map((pixel) => pixel * getZoomScale(zoom)),
        );
        expect(selectTiles(ISLAND_SCENE, zoom).has(key)).toBe(true);
      },
    ),
    SEED,
  );
});

test("the sea between a commune and its island has no zoom 18 tile", () => {
  const key = getTileKey(projectPosition([-4.01, 47.8]));
  expect(selectTiles(ISLAND_SCENE, 18).has(key)).toBe(false);
});

test("a far island lowers the minimum zoom", () => {
  expect(getMinZoom({ box: getBox(MAINLAND) })).toBe(14);
  expect(getMinZoom(ISLAND_COMMUNE)).toBe(10);
});
