import { drawHouseRow, drawWindow } from "./parts/buildings.js";
import {
  drawCloud,
  drawGlow,
  drawHills,
  drawPlant,
  drawRipples,
  drawSky,
  drawTree,
} from "./parts/nature.js";
import {
  CREAM,
  getAccentColor,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  LIME,
  PINE,
  SAND,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  WOOD,
} from "./parts/palette.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawScatter,
  drawSeries,
  drawStroke,
} from "./parts/shapes.js";
import {
  drawBench,
  drawBin,
  drawPaving,
  drawStreetLamp,
} from "./parts/street.js";

export const PROBLEM_SIZE = { width: 1200, height: 900 };

function drawWall(color) {
  return [
    drawRect(0, 0, 1200, 660, color),
    drawSeries(11, (row) =>
      drawSeries(9, (column) =>
        drawRect(
          column * 150 - (row % 2) * 75,
          row * 60,
          144,
          54,
          (row + column * 2) % 5 ? "#ffffff22" : HIGHLIGHT,
          4,
        ),
      ),
    ),
    drawPaving(660, "#aaa9b2"),
  ];
}

function drawPothole() {
  const outline =
    "M-290 0l60-80l110-14l70-40l130 24l110 6l90 76l-24 84l-110 50l-140 20l-120-30l-120-20z";
  return [
    drawRect(0, 0, 1200, 900, "#6d7488"),
    drawHouseRow({ x: -60, y: 170, scale: 2, count: 5 }),
    drawRect(0, 170, 1200, 80, "#d5d0c8"),
    drawSeries(7, (index) =>
      drawRect(index * 180 - 20, 244, 175, 34, "#b4b2b3", 4),
    ),
    drawScatter(220, [0, 290, 1200, 610], (x, y, index) =>
      drawCircle(x, y, 2 + (index % 3), index % 2 ? HIGHLIGHT : SHADOW),
    ),
    drawSeries(4, (index) => drawRect(index * 340 - 40, 810, 210, 26, CREAM)),
    drawGroup(
      { x: 600, y: 550 },
      drawStroke(
        "M-280 0l-80 20l-50-30l-60 14M270-26l80-40l70 16M140 100l60 64l80 10M-120-94l-40-70l-60-14",
        INK,
        6,
      ),
      drawGroup({ scale: 1.1 }, drawPath(outline, "#9498a5")),
      drawPath(outline, "#33303c"),
      drawEllipse(0, 36, 200, 62, "#7ba6c4"),
      drawRipples(4, [-130, 5, 200, 55]),
    ),
    drawScatter(14, [280, 690, 660, 70], (x, y) =>
      drawPath(`M${x} ${y}l12-14l18 6l4 14z`, "#474b5e"),
    ),
  ];
}

function drawBrokenLamp() {
  return [
    drawSky("#27336b", "#c98a94"),
    drawHouseRow({ x: -50, y: 760, scale: 1.2, count: 8, glassColor: GOLD }),
    drawPaving(760, SLATE),
    drawRect(0, 0, 1200, 900, "#1a1a5a55"),
    drawGlow(980, 130, 38, CREAM),
    [130, 1070].map((x) => [
      drawGlow(x, 460, 46, "#ffe9a0"),
      drawStreetLamp(x, 800, 1.4),
    ]),
    drawCloud(620, 290, 2.6),
    drawStreetLamp(600, 870, 2.8, "#737c9c"),
    drawPath("M575 150l26 30l-14 22l26-8l16 30l4-48l14-26z", INK),
  ];
}

function drawRubbishBag(x, y, scale, color) {
  return drawGroup(
    { x, y, scale },
    drawPath(
      "M-70 0C-110-60-60-130-12-146l-18-32l30 10l28-12l-14 34C70-126 108-56 70 0z",
      color,
    ),
    drawStroke("M-24-120q-34 34-36 74M16-118q20 24 22 50", HIGHLIGHT, 5),
    drawStroke("M-14-146h28", GOLD, 6),
  );
}

function drawLitter() {
  return [
    drawWall("#c8795c"),
    drawEllipse(620, 775, 420, 44, SHADOW),
    drawBin(420, 730, 2.6, GREEN),
    drawGroup(
      { x: 740, y: 320, angle: 10 },
      drawRect(0, 0, 250, 400, CREAM, 28),
      drawSeries(6, (index) =>
        drawRect(24 + index * 38, 8, 12, 384, "#a9c0dc"),
      ),
    ),
    drawRubbishBag(640, 780, 1.5, INK),
    drawRubbishBag(470, 820, 1.1, SLATE),
    drawRect(790, 680, 190, 135, SAND),
    drawPath("M790 680l-40-50h110l25 50l30-56h104l-39 56z", STONE),
    drawScatter(9, [160, 815, 860, 55], (x, y, index) =>
      drawGroup(
        { x, y, angle: index * 50 },
        drawRect(-22, -10, 44, 20, getAccentColor(index), 5),
      ),
    ),
  ];
}

function drawGraffiti() {
  const outline =
    "M260 450C470 400 400 170 330 250S400 500 500 410S520 200 480 300S560 480 650 420M720 345a110 110 0 1 1 0 2M795 305v22M865 305v22M785 380q45 44 90 0";
  return [
    drawWall(SAND),
    drawRect(1060, 0, 30, 665, SLATE),
    drawWindow(90, 340, 130, 260),
    drawStroke(outline, INK, 50),
    drawStroke(outline, "#dc4a9a", 28),
    drawStroke("M430 440v70M820 460v70M600 440v56", "#dc4a9a", 7),
    drawStroke("M250 560q340-70 690-20l-50-36m50 36l-56 30", TEAL, 15),
    drawPlant(1010, 670, 0.6, GREEN),
  ];
}

function drawFallenBranch() {
  return [
    drawSky("#a9c3d6", "#eef2e6"),
    drawCloud(760, 150, 1.4),
    drawHills(380, "#9cc29a", LIME),
    drawRect(0, 700, 1200, 200, LIME),
    drawPath("M590 440h90L1000 900H230z", STONE),
    drawTree(1040, 520, 1.4, PINE),
    drawBench(930, 570),
    drawTree(190, 680, 2.7),
    drawPath("M200 470l50-40l-8 26l22 2l-58 44z", CREAM),
    drawEllipse(620, 760, 340, 24, SHADOW),
    drawStroke("M310 740l260-40l300 30", WOOD, 40),
    drawStroke(
      "M500 706l130-120l100-20M660 710l130-76M590 706l130 80",
      WOOD,
      20,
    ),
    drawPath("M312 718l-48 4l22 14l-24 16l54 10z", CREAM),
    [
      [640, 600],
      [740, 590],
      [810, 660],
      [880, 740],
      [740, 810],
    ].map(([x, y], index) => drawPlant(x, y, 0.95, index % 2 ? GREEN : PINE)),
  ];
}

export const PROBLEMS = {
  pothole: drawPothole,
  lighting: drawBrokenLamp,
  litter: drawLitter,
  graffiti: drawGraffiti,
  branch: drawFallenBranch,
};
