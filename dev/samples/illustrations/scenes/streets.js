import { drawBelfry, drawHouseRow } from "../parts/buildings.js";
import {
  drawBush,
  drawCloud,
  drawGlow,
  drawHills,
  drawPoplar,
  drawSky,
  drawTree,
} from "../parts/nature.js";
import {
  BLUE,
  CREAM,
  GOLD,
  GREEN,
  INK,
  LIME,
  ORANGE,
  PLUM,
  RED,
  SAND,
  SHADOW,
  SLATE,
  TEAL,
  WOOD,
} from "../parts/palette.js";
import { drawCyclist, drawHead, drawPerson } from "../parts/people.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
} from "../parts/shapes.js";
import { drawBin, drawCone, drawPaving } from "../parts/street.js";

function drawExcavator(transform) {
  return drawGroup(
    transform,
    drawEllipse(0, 0, 150, 10, SHADOW),
    drawStroke("M40-110L150-260l90 130", GOLD, 30),
    drawStroke("M80-120l44-74M176-256l50 72", SLATE, 8),
    drawCircle(150, -260, 9, INK),
    drawPath("M222-142q66 0 46 72l-88 6q44-24 42-78", INK),
    drawRect(-125, -54, 250, 54, INK, 27),
    drawSeries(5, (index) => drawCircle(index * 48 - 96, -27, 15, "#8c97b0")),
    drawRect(-135, -132, 215, 72, ORANGE, 14),
    drawRect(-66, -232, 128, 172, GOLD, 18),
    drawRect(-50, -216, 96, 88, "#cdeaf3", 10),
    drawRect(-28, -152, 44, 24, TEAL, 9),
    drawHead(-6, -172, 1),
    drawPath("M-29-178a23 23 0 0 1 46 0z", CREAM),
    drawStroke("M-118-110h34m-34 14h34m-34 14h34", WOOD, 4),
  );
}

function drawBarrier(x, y) {
  return drawGroup(
    { x, y },
    drawStroke("M20 0v-100M190 0v-100", INK, 8),
    drawRect(0, -104, 210, 42, CREAM, 4),
    drawSeries(4, (index) =>
      drawPath(`M${6 + index * 51} -62l20-42h25l-20 42z`, RED),
    ),
  );
}

export function drawRoadworksScene() {
  const safetyGear = [
    drawPath("M-25-183a24 24 0 0 1 48 0h7v5h-55z", GOLD),
    drawRect(-23, -100, 46, 8, CREAM),
    drawStroke("M50-160V-30", WOOD, 5),
    drawPath("M36-36h28v24L50 0L36-12z", INK),
  ];
  return [
    drawSky("#8dbbdc", "#eef3f2"),
    drawCloud(220, 120),
    drawCloud(1000, 110, 0.8),
    drawHouseRow({ x: -40, y: 530, scale: 1.25, count: 8 }),
    drawRect(0, 0, 1200, 530, "#dcebf588"),
    drawRect(0, 530, 1200, 220, "#78829b"),
    drawRect(0, 530, 1200, 26, "#d5d3d0"),
    drawEllipse(790, 660, 150, 28, INK),
    drawPath("M730 668q70-120 130-62q40 0 80 66z", WOOD),
    drawExcavator({ x: 480, y: 650, scale: 1.55 }),
    drawBarrier(40, 700),
    drawPerson({
      x: 1040,
      y: 700,
      scale: 1.3,
      color: ORANGE,
      variant: 4,
      pose: "hold",
      isMirrored: true,
      accessory: safetyGear,
    }),
    [380, 620, 880].map((x) => drawCone(x, 730)),
  ];
}

export function drawCyclingScene() {
  return [
    drawSky("#79cfd0", "#f6f8d9"),
    drawGlow(900, 170, 60, CREAM),
    drawCloud(260, 160, 1.2),
    drawHills(400, "#a5d3a8", LIME),
    drawHouseRow({ x: 830, y: 500, scale: 0.4, count: 6 }),
    drawBelfry(1050, 505, 0.45),
    drawEllipse(1020, 600, 640, 112, "#86b957"),
    [60, 150, 250].map((x, index) => drawPoplar(x, 585, 1.5 - index * 0.2)),
    drawRect(0, 590, 1200, 160, "#d9946d"),
    drawRect(0, 584, 1200, 12, CREAM),
    drawSeries(8, (index) => drawRect(index * 160, 715, 90, 9, CREAM, 4)),
    drawBush(1120, 584, 0.9, GREEN),
    drawCyclist({
      x: 115,
      y: 650,
      scale: 0.9,
      color: TEAL,
      frameColor: GOLD,
      variant: 1,
    }),
    drawCyclist({
      x: 610,
      y: 680,
      scale: 2.15,
      color: GOLD,
      frameColor: RED,
      variant: 0,
    }),
  ];
}

export function drawRecyclingScene() {
  const parcel = [
    drawRect(8, -160, 58, 50, SAND, 3),
    drawRect(31, -160, 12, 22, CREAM),
  ];
  return [
    drawSky("#b9b0ea", "#fbeae4"),
    drawCloud(330, 140),
    drawCloud(900, 170, 1.2),
    drawHouseRow({ x: -20, y: 570, count: 9, firstStyleIndex: 1 }),
    drawRect(0, 0, 1200, 570, "#ece4f899"),
    drawPaving(570, "#d9cbc4"),
    drawTree(70, 610, 1.8, TEAL),
    drawTree(1150, 610, 1.6),
    drawBin(365, 665, 1.7, GREEN),
    drawBin(835, 665, 1.7, BLUE),
    drawBin(600, 700, 2.1, "#f5b31f"),
    drawPerson({
      x: 165,
      y: 715,
      scale: 1.6,
      color: RED,
      variant: 2,
      pose: "hold",
      accessory: parcel,
    }),
    drawPerson({
      x: 1030,
      y: 715,
      scale: 1.15,
      color: PLUM,
      variant: 4,
      pose: "wave",
      isMirrored: true,
    }),
  ];
}
