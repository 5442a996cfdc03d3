import { test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import RBush from "rbush";
import {
  createLineFeatures,
  createPointFeatures,
} from "../../scripts/tiles/features.js";
import {
  getBox,
  getBoxArea,
  intersectBoxes,
} from "../../scripts/tiles/geometry.js";
import { selectLabels } from "../../scripts/tiles/labels.js";
import { renderTile } from "../../scripts/tiles/renderTile.js";
import { createRectangle } from "./tilesFixtures.js";

const SEED = { seed: 2027 };

const createStreet = (name, ...points) =>
  createLineFeatures({ highway: "residential", name }, [points]);
const getLabels = (features) => selectLabels(features, 18, () => true);
const getText = ({ runs }) => runs.map((run) => run.text).join("");

const points = fc.tuple(fc.nat(600), fc.nat(600));
const paths = fc.array(points, { minLength: 2, maxLength: 5 });
const towns = fc
  .tuple(fc.array(paths, { minLength: 3, maxLength: 6 }), fc.array(points))
  .map(([streets, schools]) => [
    ...streets.flatMap((path, index) =>
      createStreet(`Rue Foch ${index}`, ...path),
    ),
    ...schools.flatMap((point, index) =>
      createPointFeatures({ amenity: "school", name: `École ${index}` }, point),
    ),
  ]);

/** Returns the count of text pixels in each of two adjacent tiles, for a label at `centreX`. */
function countTextPixels(centreX) {
  const labels = getLabels(
    createStreet("Rue des Tanneurs", [centreX - 80, 100], [centreX + 80, 100]),
  );
  const ring = createRectangle(-999, -999, 999, 999);
  const scene = {
    featureIndex: new RBush(),
    labelIndex: new RBush().load(labels),
    boundary: { rings: [ring] },
    extent: getBox(ring),
  };
  return [0, 1].map(
    (x) =>
      renderTile({ zoom: 18, x, y: 0 }, scene).filter(
        (value, index) => index % 4 === 0 && value < 160,
      ).length,
  );
}

test("no two labels overlap", () => {
  fc.assert(
    fc.property(towns, (features) => {
      const previousBoxes = [];
      for (const { boxes } of getLabels(features)) {
        const overlaps = boxes.filter((box) =>
          previousBoxes.some(
            (other) => getBoxArea(intersectBoxes(box, other)) > 0,
          ),
        );
        expect(overlaps).toEqual([]);
        previousBoxes.push(...boxes);
      }
    }),
    SEED,
  );
});

test("no glyph is upside down", () => {
  fc.assert(
    fc.property(towns, (features) => {
      const angles = getLabels(features).flatMap(({ runs }) =>
        runs.map(({ angle }) => Math.abs(angle)),
      );
      expect((Math.max(...angles) * 180) / Math.PI).toBeLessThan(100);
    }),
    SEED,
  );
});

test("no label crosses the edge of the map", () => {
  fc.assert(
    fc.property(towns, (features) => {
      const labels = selectLabels(features, 18, ([x]) => x < 300);
      expect(labels.filter(({ maxX }) => maxX >= 300)).toEqual([]);
    }),
    SEED,
  );
});

test("a westward street reads from left to right", () => {
  const [{ runs }] = getLabels(createStreet("Rue Foch", [200, 0], [0, 0]));
  expect(runs[0].point[0]).toBeLessThan(runs.at(-1).point[0]);
});

test("short segments of one street share a label", () => {
  const segments = [0, 40, 80, 120].flatMap((x) =>
    createStreet("Rue des Tanneurs", [x, 0], [x + 40, 0]),
  );
  expect(getLabels(segments).map(getText)).toEqual(["Rue des Tanneurs"]);
});

test("a name longer than its street is abbreviated", () => {
  const street = createStreet("Boulevard Saint-Martin", [0, 0], [90, 0]);
  expect(getLabels(street).map(getText)).toEqual(["Bd St-Martin"]);
});

test("a label across a tile edge loses no pixel", () => {
  const [expectedCount] = countTextPixels(128);
  const [leftCount, rightCount] = countTextPixels(256);
  expect(Math.min(leftCount, rightCount)).toBeGreaterThan(0);
  expect(leftCount + rightCount).toBe(expectedCount);
});
