import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { town } from "../../../domain/town.js";
import { FONT_PATHS } from "../fonts.js";
import { CREAM, GOLD } from "./parts/palette.js";
import { drawGroup, drawRect } from "./parts/shapes.js";
import { SCENES } from "./scenes/index.js";

export const COVER_SIZE = { width: 750, height: 1060 };

const MARGIN = 44;

for (const [weight, path] of Object.entries(FONT_PATHS)) {
  GlobalFonts.registerFromPath(path, `PublicSans${weight}`);
}

export function drawCover({ scene, color }) {
  return [
    drawGroup({ x: -225, y: 180 }, SCENES[scene].draw()),
    drawRect(0, 0, 750, 196, color),
    drawRect(0, 910, 750, 150, color),
  ];
}

/** Returns the text as a transparent PNG, since sharp's SVG renderer reads only system fonts. */
export function renderCoverText({ number, title, briefs }) {
  const canvas = createCanvas(COVER_SIZE.width, COVER_SIZE.height);
  const context = canvas.getContext("2d");
  const teaser = briefs
    .slice(0, 2)
    .map((brief) => brief.title)
    .join("  ·  ");
  const lines = [
    { text: town.name, y: 120, size: 122, weight: 800 },
    { text: "le mag", y: 172, size: 44, weight: 800, color: GOLD },
    { text: `N° ${number}`, y: 172, size: 36, align: "right" },
    { text: title, y: 980, size: 50, weight: 800 },
    { text: teaser, y: 1026, size: 27 },
  ];

  for (const {
    text,
    y,
    size,
    weight = 400,
    color = CREAM,
    align = "left",
  } of lines) {
    context.font = `${size}px PublicSans${weight}`;
    context.fillStyle = color;
    context.textAlign = align;
    const x = align === "left" ? MARGIN : COVER_SIZE.width - MARGIN;
    context.fillText(text, x, y, COVER_SIZE.width - 2 * MARGIN);
  }
  return canvas.encode("png");
}
