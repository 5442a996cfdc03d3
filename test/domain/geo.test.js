import { describe, test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import {
  hasCoordinates,
  isInsideMultiPolygon,
  isInsideTown,
  measureDistanceM,
  offsetPoint,
} from "../../domain/geo.js";
import { town } from "../../domain/town.js";
import { checkProperty } from "./properties.js";

function buildDiamond(lon, radius) {
  return [
    [lon - radius, 0],
    [lon, radius],
    [lon + radius, 0],
    [lon, -radius],
    [lon - radius, 0],
  ];
}

describe("distances", () => {
  test("0.001° of longitude at 60° north is 55.6 m", () => {
    expect(
      measureDistanceM({ lat: 60, lon: 0 }, { lat: 60, lon: 0.001 }),
    ).toBeCloseTo(55.6, 1);
  });

  test("an offset point is at the length of its offset", () => {
    const metres = fc.integer({ min: -2000, max: 2000 });
    checkProperty(metres, metres, (northM, eastM) => {
      const point = offsetPoint(town.centre, { northM, eastM });
      expect(measureDistanceM(town.centre, point)).toBeCloseTo(
        Math.hypot(northM, eastM),
        1,
      );
    });
  });

  test("zero is a coordinate and null is not", () => {
    expect(hasCoordinates({ lat: 47, lon: 0 })).toBe(true);
    expect(hasCoordinates({ lat: 47, lon: null })).toBe(false);
  });
});

describe("the boundary", () => {
  const boundary = {
    coordinates: [
      [buildDiamond(0, 4), buildDiamond(0, 1)],
      [buildDiamond(10, 1)],
    ],
  };

  for (const [name, lon, expected] of [
    ["before the outer ring", -5, false],
    ["between the rings", -2, true],
    ["in a hole", 0, false],
    ["in an exclave", 10, true],
  ]) {
    test(`a point ${name}, level with vertices, is ${expected ? "inside" : "outside"}`, () => {
      expect(isInsideMultiPolygon({ lat: 0, lon }, boundary)).toBe(expected);
    });
  }

  test("contains the town hall but not a point 100 km away", () => {
    expect(isInsideTown(town.townHall)).toBe(true);
    expect(isInsideTown(offsetPoint(town.townHall, { eastM: 100_000 }))).toBe(
      false,
    );
  });
});
