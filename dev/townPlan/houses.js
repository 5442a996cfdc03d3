import { randomLcg } from "d3-random";
import RBush from "rbush";
import { getBox } from "../../scripts/tiles/geometry.js";
import { measurePath } from "../../scripts/tiles/paths.js";
import { createStrip, hasOverlap } from "./shapes.js";

const SEED = 2027;
// Metres from a street's axis to the building line.
const HALF_WIDTHS = {
  secondary: 8,
  tertiary: 6,
  residential: 4.6,
  living_street: 3.8,
  footway: 3,
};
// A house that does not fit is tried again at these fractions of its size.
const SIZE_RATIOS = [1, 0.8, 0.6];
const RETRY_STEP_M = 0.5;

// Each value is a [min, max] range in metres.
const HOUSE_TYPES = {
  terraced: {
    frontage: [7, 16],
    depth: [11, 21],
    setback: [0.3, 0.7],
    gap: [0.05, 0.1],
  },
  courtyard: {
    frontage: [7, 16],
    depth: [7, 14],
    setback: [19, 24],
    gap: [0.1, 10],
  },
  faubourg: {
    frontage: [8, 19],
    depth: [9, 15],
    setback: [0.5, 3],
    gap: [0.1, 5],
  },
  shed: { frontage: [5, 10], depth: [4, 8], setback: [20, 28], gap: [12, 45] },
  detached: {
    frontage: [10, 15],
    depth: [8, 11],
    setback: [5, 9],
    gap: [6, 13],
  },
  farm: {
    frontage: [12, 26],
    depth: [8, 11],
    setback: [4, 12],
    gap: [30, 130],
  },
  workshop: {
    frontage: [30, 65],
    depth: [22, 42],
    setback: [9, 14],
    gap: [14, 28],
  },
};

/** Returns the house types at a point: along the street, then behind it. */
function getRowTypes([x, y]) {
  const radius = Math.hypot(x, y);
  if (y > 690 && y < 830 && x > 0) return [HOUSE_TYPES.workshop];
  if (radius < 400) return [HOUSE_TYPES.terraced, HOUSE_TYPES.courtyard];
  if (radius < 640) return [HOUSE_TYPES.faubourg, HOUSE_TYPES.shed];
  return [radius < 960 ? HOUSE_TYPES.detached : HOUSE_TYPES.farm];
}

/** Returns the outlines of houses along `streets`, clear of them and of `reservedOutlines`. */
export function createHouses(streets, reservedOutlines) {
  const random = randomLcg(SEED);
  const sampleRange = ([min, max]) => min + random() * (max - min);
  const houses = [];
  const obstacles = new RBush();
  const addObstacle = (outline) =>
    obstacles.insert({ outline, ...getBox(outline) });
  const isVacant = (outline) =>
    !obstacles
      .search(getBox(outline))
      .some((obstacle) => hasOverlap(outline, obstacle.outline));

  function fitHouse(type, { line, halfWidth, side }, distance) {
    const offset = halfWidth + sampleRange(type.setback);
    return SIZE_RATIOS.map((ratio) => {
      const frontage = sampleRange(type.frontage) * ratio;
      const depth = sampleRange(type.depth) * ratio;
      const front = [distance, distance + frontage].map(line.getPoint);
      return {
        frontage,
        outline: createStrip(front, side * offset, side * (offset + depth)),
      };
    }).find(
      ({ frontage, outline }) =>
        distance + frontage <= line.length && isVacant(outline),
    );
  }

  function addRow({ tags, path }, side, rowIndex) {
    const line = measurePath(path);
    const row = { line, halfWidth: HALF_WIDTHS[tags.highway], side };
    let distance = 0;
    while (distance < line.length) {
      const type = getRowTypes(line.getPoint(distance))[rowIndex];
      const house = type && fitHouse(type, row, distance);
      if (house) {
        addObstacle(house.outline);
        houses.push(house.outline);
      }
      distance += house ? house.frontage + sampleRange(type.gap) : RETRY_STEP_M;
    }
  }

  reservedOutlines.forEach(addObstacle);
  for (const { tags, path } of streets) {
    const halfWidth = HALF_WIDTHS[tags.highway];
    addObstacle(createStrip(path, -halfWidth, halfWidth));
  }

  const builtStreets = streets.filter(
    ({ tags }) => !tags.bridge && tags.highway !== "footway",
  );
  for (const rowIndex of [0, 1]) {
    for (const street of builtStreets) {
      for (const side of [1, -1]) addRow(street, side, rowIndex);
    }
  }
  return houses;
}
