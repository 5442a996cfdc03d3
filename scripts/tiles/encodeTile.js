// All tiles share one palette. A palette computed per tile shifts flat colours,
// which shows as seams, and keeps more antialiasing shades, which compress badly.
import Color from "color";
import sharp from "sharp";
import { TILE_SIZE } from "./projection.js";
import { COLORS, OUTSIDE_FADE_OPACITY } from "./style.js";

const CHANNEL_COUNT = 4;
const FADED_COLORS = [
  COLORS.water,
  COLORS.field,
  COLORS.park,
  COLORS.wood,
  COLORS.mainRoad,
  COLORS.mainCasing,
];
const TEXT_COLORS = [COLORS.text, COLORS.blueText, COLORS.greenText];
const TEXT_TINT_RATIOS = [0.2, 0.4, 0.6, 0.8];

const PALETTE = [
  ...Object.values(COLORS).map((hex) => Color(hex)),
  ...FADED_COLORS.map((hex) =>
    Color(hex).mix(Color(COLORS.land), OUTSIDE_FADE_OPACITY),
  ),
  ...TEXT_COLORS.flatMap((hex) =>
    TEXT_TINT_RATIOS.map((ratio) => Color(hex).mix(Color(COLORS.white), ratio)),
  ),
].map((color) => color.rgb().round().array());
const LAND_INDEX = Object.keys(COLORS).indexOf("land");

// Maps a 24-bit colour to its palette index, or to -1 until its first use.
const paletteIndexCache = new Int8Array(2 ** 24).fill(-1);

function findNearestIndex(red, green, blue) {
  const distances = PALETTE.map((color) =>
    Math.hypot(color[0] - red, color[1] - green, color[2] - blue),
  );
  return distances.indexOf(Math.min(...distances));
}

function getPaletteIndex(red, green, blue) {
  const key = (red << 16) | (green << 8) | blue;
  if (paletteIndexCache[key] === -1) {
    paletteIndexCache[key] = findNearestIndex(red, green, blue);
  }
  return paletteIndexCache[key];
}

/** Snaps `pixels` to the palette in place, and returns how many are not land. */
function quantizePixels(pixels) {
  let drawnCount = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const index = getPaletteIndex(
      pixels[offset],
      pixels[offset + 1],
      pixels[offset + 2],
    );
    const color = PALETTE[index];
    pixels[offset] = color[0];
    pixels[offset + 1] = color[1];
    pixels[offset + 2] = color[2];
    if (index !== LAND_INDEX) drawnCount++;
  }
  return drawnCount;
}

/** Returns RGBA `pixels` as a palette PNG, or null when they are all land. */
export async function encodeTile(pixels) {
  if (quantizePixels(pixels) === 0) return null;
  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: CHANNEL_COUNT };
  return sharp(pixels, { raw })
    .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}
