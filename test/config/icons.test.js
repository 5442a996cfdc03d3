import { expect } from "expect";
import { stat, truncate } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { ensureIcons } from "../../config/iconCache.js";
import { createTownDirectory } from "./secondTown.js";

const COLOR = "#9f1239";

/** Returns the pixel at (`left`, `top`) as "#rrggbb", or "#rrggbbaa" if the image has alpha. */
async function readPixel(imagePath, left, top) {
  const pixel = await sharp(imagePath)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return `#${pixel.toString("hex")}`;
}

function writeOpaqueCrest(townDirectory, background) {
  return sharp({
    create: { width: 64, height: 64, channels: 3, background },
  }).toFile(path.join(townDirectory, "crest.png"));
}

test("the app icon is the crest on the town's colour, with no alpha", async (context) => {
  const { app } = ensureIcons(await createTownDirectory(context), COLOR);
  expect(await readPixel(app, 0, 0)).toBe(COLOR);
  expect(await readPixel(app, 512, 512)).toBe("#fde68a");
});

test("the notification icon keeps the light parts of the crest, in white", async (context) => {
  const { notification } = ensureIcons(
    await createTownDirectory(context),
    COLOR,
  );
  expect(await readPixel(notification, 48, 40)).toBe("#ffffffff");
  expect(await readPixel(notification, 48, 10)).toMatch(/^#.{6}00$/);
});

test("a single-colour crest gives a visible notification icon", async (context) => {
  const townDirectory = await createTownDirectory(context);
  await writeOpaqueCrest(townDirectory, "#000000");
  const { notification } = ensureIcons(townDirectory, COLOR);
  expect(await readPixel(notification, 48, 48)).toBe("#ffffffff");
});

test("an unchanged town reuses the cached icons", async (context) => {
  const townDirectory = await createTownDirectory(context);
  const firstStats = await stat(ensureIcons(townDirectory, COLOR).app);
  const secondStats = await stat(ensureIcons(townDirectory, COLOR).app);
  expect(secondStats.mtimeMs).toBe(firstStats.mtimeMs);
});

test("a new colour invalidates the cache", async (context) => {
  const townDirectory = await createTownDirectory(context);
  ensureIcons(townDirectory, COLOR);
  const { app } = ensureIcons(townDirectory, "#14532d");
  expect(await readPixel(app, 0, 0)).toBe("#14532d");
});

test("a new crest invalidates the cache", async (context) => {
  const townDirectory = await createTownDirectory(context);
  ensureIcons(townDirectory, COLOR);
  await writeOpaqueCrest(townDirectory, "#00ff00");
  const { app } = ensureIcons(townDirectory, COLOR);
  expect(await readPixel(app, 512, 512)).toBe("#00ff00");
});

test("a truncated crest is reported by name", async (context) => {
  const townDirectory = await createTownDirectory(context);
  await truncate(path.join(townDirectory, "crest.png"), 200);
  expect(() => ensureIcons(townDirectory, COLOR)).toThrow(
    "Invalid town/crest.png",
  );
});
