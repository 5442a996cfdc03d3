import {
  drawBelfry,
  drawCivicBuilding,
  drawFlag,
  drawHouseRow,
} from "../parts/buildings.js";
import {
  drawBirds,
  drawBush,
  drawCloud,
  drawGlow,
  drawHills,
  drawPlant,
  drawSky,
  drawTree,
} from "../parts/nature.js";
import {
  BLUE,
  CREAM,
  getAccentColor,
  GOLD,
  GREEN,
  HIGHLIGHT,
  LIME,
  ORANGE,
  PINE,
  PINK,
  PLUM,
  RED,
  SAND,
  SLATE,
  STONE,
  TEAL,
  WOOD,
} from "../parts/palette.js";
import { drawBalloon, drawPerson } from "../parts/people.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawScatter,
  drawStroke,
} from "../parts/shapes.js";
import {
  drawBunting,
  drawGarland,
  drawPaving,
  drawStall,
  drawStreetLamp,
} from "../parts/street.js";

export function drawBelfryScene() {
  return [
    drawSky("#f59a6b", "#ffe9b8"),
    drawGlow(790, 250, 92, "#fff3c9"),
    drawCloud(250, 170, 1.2),
    drawCloud(1050, 130, 0.8),
    drawBirds(370, 190),
    drawHills(390, "#d99a86", "#a8838a"),
    drawHouseRow({
      x: -30,
      y: 560,
      scale: 0.62,
      count: 15,
      firstStyleIndex: 2,
    }),
    drawRect(0, 560, 1200, 100, PINE),
    drawHouseRow({ x: -42, y: 660, count: 4 }),
    drawHouseRow({ x: 682, y: 660, count: 4, firstStyleIndex: 6 }),
    drawPaving(660),
    drawBelfry(600, 668, 1.08),
    drawTree(110, 715, 1.1, PINE),
    drawTree(1100, 715, 1.15),
    drawPerson({ x: 410, y: 722, scale: 0.62, color: BLUE }),
    drawPerson({
      x: 458,
      y: 724,
      scale: 0.42,
      color: GOLD,
      variant: 4,
      pose: "wave",
      accessory: drawBalloon(RED),
    }),
    drawPerson({
      x: 770,
      y: 724,
      scale: 0.64,
      color: RED,
      variant: 1,
      pose: "wave",
      isMirrored: true,
    }),
  ];
}

export function drawTownHallScene() {
  return [
    drawSky("#5aa5ea", "#dff1fb"),
    drawCloud(220, 170, 1.2),
    drawCloud(980, 140),
    drawHills(470, "#a8d2b4", LIME),
    drawPaving(610, "#ead3a8"),
    drawTree(140, 625, 1.6, PINE),
    drawTree(1060, 625, 1.6),
    drawFlag(600, 200, 1.35),
    drawCivicBuilding({
      x: 600,
      y: 612,
      scale: 1.08,
      wall: STONE,
      roof: SLATE,
    }),
    [300, 900].map((x) => drawStreetLamp(x, 690, 0.9)),
    [90, 1110].map((x) => drawBush(x, 760, 1.5)),
    drawPerson({
      x: 430,
      y: 712,
      scale: 0.75,
      color: RED,
      variant: 2,
      pose: "wave",
    }),
    drawPerson({
      x: 740,
      y: 706,
      scale: 0.75,
      color: TEAL,
      variant: 3,
      isMirrored: true,
    }),
    drawPerson({ x: 800, y: 712, scale: 0.72, color: PLUM, isMirrored: true }),
  ];
}

export function drawMarketScene() {
  const basket = [
    drawPlant(34, -70, 0.42, GREEN),
    drawRing(32, -70, 18, WOOD, 4),
    drawPath("M6-72h54l-8 36H14z", WOOD),
  ];
  return [
    drawSky("#8fd3d6", "#fff3d4"),
    drawHouseRow({ x: -60, y: 540, scale: 1.4, count: 7, firstStyleIndex: 2 }),
    drawRect(0, 0, 1200, 540, "#fff6e366"),
    drawPaving(540, "#e9cb9b"),
    drawBunting(30, 60),
    drawStall({
      x: 130,
      y: 600,
      scale: 0.9,
      color: TEAL,
      vendor: drawPerson({ y: -25, color: GOLD, variant: 3 }),
    }),
    drawStall({
      x: 1070,
      y: 600,
      scale: 0.9,
      color: BLUE,
      vendor: drawPerson({ y: -25, color: PINK, variant: 2 }),
    }),
    drawStall({
      x: 600,
      y: 668,
      scale: 1.4,
      color: RED,
      vendor: drawPerson({ y: -30, color: CREAM, variant: 4, pose: "wave" }),
    }),
    drawPerson({
      x: 310,
      y: 725,
      scale: 1.35,
      color: GOLD,
      variant: 5,
      accessory: basket,
    }),
    drawPerson({
      x: 890,
      y: 728,
      scale: 1.38,
      color: TEAL,
      variant: 3,
      pose: "hold",
      isMirrored: true,
    }),
    drawPerson({
      x: 975,
      y: 732,
      scale: 0.85,
      color: ORANGE,
      isMirrored: true,
    }),
  ];
}

function drawLantern(index) {
  const color = [GOLD, ORANGE, PINK][index % 3];
  return [
    drawGlow(0, 32, 26, color),
    drawEllipse(0, 32, 11, 26, HIGHLIGHT),
    drawRect(-10, 0, 20, 8, WOOD),
    drawRect(-10, 56, 20, 6, WOOD),
  ];
}

export function drawLanternScene() {
  return [
    drawSky("#161d4d", "#8a4a8c"),
    drawScatter(50, [0, 0, 1200, 400], (x, y, index) =>
      drawCircle(x, y, 1 + (index % 3) * 0.6, CREAM),
    ),
    drawGlow(600, 250, 170, "#a069a8"),
    drawHouseRow({ x: -30, y: 630, count: 9, glassColor: GOLD }),
    drawPaving(630, PLUM),
    drawRect(0, 0, 1200, 750, "#1a1a5a70"),
    drawEllipse(600, 670, 420, 40, "#fbc34333"),
    drawGarland({ y: 60, sag: 170, count: 9 }, drawLantern),
    drawBelfry(600, 640),
    [130, 270, 400, 510, 700, 810, 940, 1080].map((x, index) =>
      drawPerson({
        x,
        y: 715 + (index % 2) * 16,
        scale: index % 3 ? 0.85 : 0.62,
        color: getAccentColor(index),
        variant: index,
        pose: "wave",
        isMirrored: x > 600,
        accessory: [
          drawStroke("M52-188l26-90", SAND, 3),
          drawGroup({ x: 82, y: -280, scale: 0.85 }, drawLantern(index)),
        ],
      }),
    ),
  ];
}
