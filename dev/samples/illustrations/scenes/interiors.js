import { drawWindow } from "../parts/buildings.js";
import { drawCloud, drawPlant, drawPoplar, drawSky } from "../parts/nature.js";
import {
  BLUE,
  CREAM,
  getAccentColor,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  LIME,
  ORANGE,
  PINK,
  PLUM,
  RED,
  SAND,
  SHADOW,
  SKIN,
  SLATE,
  TEAL,
  WOOD,
} from "../parts/palette.js";
import { drawHead, drawPerson } from "../parts/people.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from "../parts/shapes.js";

function drawBookcase(x, firstColorIndex) {
  return drawGroup(
    { x, y: 90 },
    drawRect(0, 0, 360, 530, WOOD, 8),
    drawSeries(4, (row) => [
      drawRect(16, 18 + row * 126, 328, 110, "#56352c"),
      drawSeries(11, (column) => {
        const height = 68 + ((column * 7 + row * 5) % 4) * 10;
        const left = 22 + column * 29;
        const top = 128 + row * 126 - height;
        return [
          drawRect(
            left,
            top,
            26,
            height,
            getAccentColor(firstColorIndex + column * (row + 2)),
            3,
          ),
          drawRect(left + 5, top + 12, 16, 6, HIGHLIGHT),
        ];
      }),
    ]),
  );
}

function drawReader(transform) {
  return drawGroup(
    transform,
    drawRect(-62, -165, 124, 140, RED, 36),
    drawStroke("M-56-24l-6 24M56-24l6 24", WOOD, 8),
    drawRect(-70, -62, 140, 42, "#b5362d", 12),
    [-86, 56].map((x) => drawRect(x, -98, 30, 76, "#e9634d", 15)),
    drawStroke("M-13-62l-3 54M13-62l3 54", SLATE, 19),
    drawStroke("M-24-2h10M14-2h10", INK, 11),
    drawRect(-29, -142, 58, 82, GOLD, 20),
    drawHead(0, -163, 5),
    drawPath("M0-112q-18-16-38-12v10h76v-10q-20-4-38 12", CREAM),
    drawPath("M0-108l-42-11v44L0-64l42-11v-44z", TEAL),
    drawPath("M0-108v44l42-11v-44z", SHADOW),
    [-42, 42].map((x) => drawCircle(x, -92, 7, SKIN.dark)),
  );
}

export function drawLibraryScene() {
  return [
    drawRect(0, 0, 1200, 750, "#f5d9a6"),
    drawWindow(600, 420, 290, 360, "#a9dbe8"),
    drawCloud(560, 200, 0.7),
    drawRect(0, 615, 1200, 135, "#c58c5c"),
    drawBookcase(40, 0),
    drawBookcase(800, 3),
    drawEllipse(600, 685, 350, 48, TEAL),
    drawEllipse(600, 685, 300, 35, HIGHLIGHT),
    drawReader({ x: 600, y: 685, scale: 2.3 }),
    drawSeries(4, (index) =>
      drawRect(
        270 + (index % 2) * 12,
        676 - index * 23,
        100,
        21,
        getAccentColor(index + 3),
        4,
      ),
    ),
    drawPlant(960, 650, 1.3, GREEN),
    drawPath("M915 640h90l-14 80h-62z", CREAM),
  ];
}

export function drawConcertScene() {
  const trumpet = [
    drawStroke("M12-166h54M28-166v16h26v-16M50-150v18", GOLD, 5),
    drawPath("M58-168l28-16v36l-28-15z", GOLD),
  ];
  const doubleBass = drawGroup(
    { x: 40, angle: 6 },
    drawEllipse(0, -45, 38, 38, ORANGE),
    drawEllipse(0, -98, 28, 28, ORANGE),
    drawStroke("M0 0v-200", INK, 6),
    drawStroke("M-16-70q-6 12 0 24M16-70q6 12 0 24", INK, 3),
  );
  const microphone = [
    drawStroke("M36 0v-150l-10-12M20 0h32", INK, 3),
    drawCircle(24, -164, 6, SLATE),
  ];
  return [
    drawSky("#2a1a4a", "#74397a"),
    drawCircle(600, 400, 250, "#fbc34330"),
    drawRect(0, 600, 1200, 150, WOOD),
    [360, 600, 840].map((x) => [
      drawPath(`M${x - 16} 0h32l140 640h-312z`, "#fff0b822"),
      drawEllipse(x, 640, 156, 26, "#ffe9a866"),
    ]),
    drawPerson({
      x: 350,
      y: 640,
      scale: 1.6,
      color: TEAL,
      variant: 3,
      pose: "hold",
      accessory: doubleBass,
    }),
    drawPerson({
      x: 860,
      y: 640,
      scale: 1.6,
      color: CREAM,
      variant: 4,
      pose: "hold",
      isMirrored: true,
      accessory: trumpet,
    }),
    drawPerson({
      x: 590,
      y: 655,
      scale: 1.85,
      color: GOLD,
      variant: 2,
      pose: "wave",
      accessory: microphone,
    }),
    [
      [440, 220, -12],
      [610, 170, 8],
      [770, 240, 14],
    ].map(([x, y, angle]) =>
      drawGroup(
        { x, y, angle },
        drawStroke("M0 0v-50l38-8v50", CREAM, 6),
        drawEllipse(-10, 0, 13, 10, CREAM),
        drawEllipse(28, -8, 13, 10, CREAM),
      ),
    ),
    [0, 1200].map((x) =>
      drawGroup(
        { x, isMirrored: x > 0 },
        drawPath("M0 0h260q-10 300-150 430q50 100 50 220H0z", "#b92f3c"),
        drawStroke(
          "M80 0q10 260-30 430l10 210M170 0q0 270-90 430l30 210",
          SHADOW,
          16,
        ),
        drawStroke("M0 436l112-6", GOLD, 14),
      ),
    ),
    drawSeries(8, (index) => drawEllipse(75 + index * 150, 0, 92, 66, RED)),
    drawSeries(11, (index) => [
      drawCircle(40 + index * 112, 700 + (index % 2) * 14, 30, INK),
      drawEllipse(40 + index * 112, 765, 60, 42, INK),
    ]),
  ];
}

function drawPainting(transform, skyColor, waterColor) {
  return drawGroup(
    transform,
    drawRect(-212, -156, 440, 330, SHADOW),
    drawRect(-220, -168, 440, 330, GOLD, 4),
    drawRect(-204, -152, 408, 298, CREAM),
    drawRect(-186, -134, 372, 262, skyColor),
    drawCircle(70, -56, 42, CREAM),
    drawPath("M-186 0q80-90 190-10t182-20V128h-372z", GREEN),
    drawPath("M0-8q-90 30-50 60t-90 76h270q30-60-60-84T30 2z", waterColor),
    drawPoplar(-140, 70, 0.65),
    drawPoplar(140, 50, 0.5),
  );
}

export function drawExhibitionScene() {
  return [
    drawRect(0, 0, 1200, 750, "#1f6670"),
    drawRect(0, 600, 1200, 150, SAND),
    drawRect(0, 586, 1200, 18, CREAM),
    drawStroke("M0 36h1200", INK, 6),
    [170, 600, 1030].map((x) => [
      drawPath(`M${x - 14} 60h28l200 526h-428z`, "#ffffff14"),
      drawRect(x - 18, 34, 36, 32, INK, 8),
    ]),
    drawPainting({ x: 600, y: 300, scale: 1.15 }, ORANGE, BLUE),
    drawPainting(
      { x: 165, y: 290, scale: 0.52, isMirrored: true },
      PINK,
      CREAM,
    ),
    drawPainting({ x: 1035, y: 200, scale: 0.42 }, PLUM, GOLD),
    drawPainting(
      { x: 1035, y: 375, scale: 0.42, isMirrored: true },
      "#a9dbe8",
      TEAL,
    ),
    drawPerson({ x: 320, y: 715, scale: 1.5, color: RED }),
    drawPerson({
      x: 880,
      y: 715,
      scale: 1.55,
      color: CREAM,
      variant: 1,
      pose: "hold",
      isMirrored: true,
    }),
    drawPerson({
      x: 440,
      y: 720,
      scale: 0.95,
      color: BLUE,
      variant: 4,
      pose: "wave",
    }),
    drawPlant(1110, 640, 1.1, LIME),
    drawPath("M1070 630h80l-12 70h-56z", RED),
  ];
}
