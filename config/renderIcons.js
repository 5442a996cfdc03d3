import sharp from "sharp";

const TRANSPARENT = "#00000000";
const ICON_SIZE = 1024;
// A launcher may crop an adaptive icon of 108 dp to a circle of 66 dp; this square fits in it.
const ADAPTIVE_SCALE = 66 / 108 / Math.SQRT2;
// Keeps every pixel of a single-colour crest above the threshold.
const LUMINANCE_TOLERANCE = 8;

/** Centres `image` on a square PNG of `size` pixels, of which it takes the fraction `scale`. */
async function renderSquare(
  image,
  { size = ICON_SIZE, scale = 1, background } = {},
) {
  const padding = Math.round((size * (1 - scale)) / 2);
  const imageSize = size - 2 * padding;
  const square = await sharp(image)
    .ensureAlpha()
    .resize(imageSize, imageSize, { fit: "contain", background: TRANSPARENT })
    .extend({
      top: padding,
      bottom: padding,
      left: padding,
      right: padding,
      background: TRANSPARENT,
    })
    .png()
    .toBuffer();
  return background ? sharp(square).flatten({ background }).toBuffer() : square;
}

/** Returns a white PNG that is opaque where `crest` is lighter than its mean: Android draws only the alpha channel. */
async function renderMonochrome(crest) {
  const { width, height } = await sharp(crest).metadata();
  const luminances = await sharp(crest)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const alphas = await sharp(crest)
    .ensureAlpha()
    .extractChannel("alpha")
    .raw()
    .toBuffer();
  const meanLuminance =
    luminances.reduce((sum, value, index) => sum + value * alphas[index], 0) /
    alphas.reduce((sum, alpha) => sum + alpha, 0);
  const mask = alphas.map((alpha, index) =>
    luminances[index] >= meanLuminance - LUMINANCE_TOLERANCE ? alpha : 0,
  );
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .joinChannel(mask, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

/** Returns the PNG buffer of each icon, by name. `crestImage` is a path or a buffer. */
export async function renderIcons(crestImage, color) {
  const crest = await sharp(crestImage)
    .trim({ background: TRANSPARENT })
    .png({ palette: false })
    .toBuffer();
  const monochrome = await renderMonochrome(crest);
  return {
    app: await renderSquare(crest, { scale: 0.72, background: color }),
    adaptiveForeground: await renderSquare(crest, { scale: ADAPTIVE_SCALE }),
    adaptiveMonochrome: await renderSquare(monochrome, {
      scale: ADAPTIVE_SCALE,
    }),
    notification: await renderSquare(monochrome, { size: 96, scale: 0.92 }),
    favicon: await renderSquare(crest, { size: 48 }),
    splash: await renderSquare(crest),
  };
}
