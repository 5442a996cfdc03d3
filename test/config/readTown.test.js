import { expect } from "expect";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { TOWN_DIRECTORY } from "../../config/paths.js";
import { readTown } from "../../config/readTown.js";
import { createTownDirectory, SECOND_TOWN } from "./secondTown.js";

async function createTownWithFile(testContext, fileName, content) {
  const townDirectory = await createTownDirectory(testContext);
  await writeFile(path.join(townDirectory, fileName), content);
  return townDirectory;
}

test("the repository's town is valid", () => {
  expect(() => readTown(TOWN_DIRECTORY)).not.toThrow();
});

test("returns the content of town.json", async (context) => {
  expect(readTown(await createTownDirectory(context))).toEqual(SECOND_TOWN);
});

for (const fileName of [
  "town.json",
  "crest.png",
  "boundary.json",
  "tiles/manifest.json",
]) {
  test(`names ${fileName} when it is missing`, async (context) => {
    const townDirectory = await createTownDirectory(context);
    await rm(path.join(townDirectory, fileName));
    expect(() => readTown(townDirectory)).toThrow(`Invalid town/${fileName}`);
  });

  test(`names ${fileName} when it is malformed`, async (context) => {
    const townDirectory = await createTownWithFile(context, fileName, "{,}");
    expect(() => readTown(townDirectory)).toThrow(`Invalid town/${fileName}`);
  });
}

test("rejects a boundary that is not a MultiPolygon", async (context) => {
  const json = JSON.stringify({ type: "Point", coordinates: [55.34, -21.27] });
  const townDirectory = await createTownWithFile(
    context,
    "boundary.json",
    json,
  );
  expect(() => readTown(townDirectory)).toThrow(/type .*MultiPolygon/);
});

for (const field of ["townHall", "centre"])
  test(`rejects a ${field} outside the tiles`, async (context) => {
    const town = structuredClone(SECOND_TOWN);
    town[field].lat = 21.27;
    const townDirectory = await createTownWithFile(
      context,
      "town.json",
      JSON.stringify(town),
    );
    expect(() => readTown(townDirectory)).toThrow(`${field} must be inside`);
  });
