import sharp from "sharp";
import { MAGAZINE_ISSUES } from "../magazine/issues.js";
import { COVER_SIZE, drawCover, renderCoverText } from "./cover.js";
import { buildSvg } from "./parts/shapes.js";
import { drawPortrait, PORTRAIT_SIZE, PORTRAITS } from "./portraits.js";
import { PROBLEM_SIZE, PROBLEMS } from "./problems.js";
import { SCENE_SIZE, SCENES } from "./scenes/index.js";

const ILLUSTRATIONS = new Map([
  ...Object.entries(SCENES).map(([name, { draw }]) => [
    name,
    { size: SCENE_SIZE, draw },
  ]),
  ...Object.entries(PORTRAITS).map(([id, portrait]) => [
    `portrait-${id}`,
    { size: PORTRAIT_SIZE, draw: () => drawPortrait(portrait) },
  ]),
  ...MAGAZINE_ISSUES.map((issue) => [
    `cover-${issue.number}`,
    {
      size: COVER_SIZE,
      draw: () => drawCover(issue),
      renderOverlay: () => renderCoverText(issue),
    },
  ]),
  ...Object.entries(PROBLEMS).map(([name, draw]) => [
    `problem-${name}`,
    { size: PROBLEM_SIZE, draw },
  ]),
]);

export const ILLUSTRATION_NAMES = [...ILLUSTRATIONS.keys()];

/** Returns a JPEG buffer. Rejects if `name` is not in ILLUSTRATION_NAMES. */
export async function renderIllustration(name) {
  if (!ILLUSTRATIONS.has(name))
    throw new RangeError(`Unknown illustration name: "${name}"`);

  const { size, draw, renderOverlay } = ILLUSTRATIONS.get(name);
  const image = sharp(Buffer.from(buildSvg(size, draw())));
  if (renderOverlay) image.composite([{ input: await renderOverlay() }]);
  return image.jpeg({ quality: 88, chromaSubsampling: "4:4:4" }).toBuffer();
}
