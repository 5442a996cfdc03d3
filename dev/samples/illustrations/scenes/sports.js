import { drawWindow } from "../parts/buildings.js";
import {
  drawBush,
  drawCloud,
  drawPoplar,
  drawRipples,
  drawSky,
} from "../parts/nature.js";
import {
  BLUE,
  CREAM,
  getAccentColor,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  ORANGE,
  PINE,
  PINK,
  RED,
  SHADOW,
  SLATE,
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

function drawFootball(transform) {
  return drawGroup(
    transform,
    drawCircle(0, 0, 40, "#fff"),
    drawPath("M0-15L14-5L9 12H-9L-14-5z", INK),
    drawSeries(5, (index) =>
      drawGroup(
        { angle: index * 72 },
        drawStroke("M0-14v-16", INK, 2),
        drawPath("M0-28l-13-10q13-4 26 0z", INK),
      ),
    ),
  );
}

export function drawStadiumScene() {
  const shirtStripes = [-134, -114].map((y) =>
    drawRect(-16, y, 32, 9, CREAM, 2),
  );
  return [
    drawSky("#6db7f0", "#e6f5f7"),
    drawCloud(480, 110),
    drawCloud(900, 90, 0.7),
    drawSeries(12, (index) =>
      drawPoplar(
        40 + index * 102,
        430,
        1 + (index % 3) * 0.14,
        index % 2 ? PINE : GREEN,
      ),
    ),
    drawSeries(24, (index) =>
      drawPerson({
        x: 25 + index * 50,
        y: 450,
        scale: 0.5,
        color: getAccentColor(index),
        variant: index,
        pose: index % 3 ? "rest" : "cheer",
      }),
    ),
    drawSeries(8, (index) =>
      drawRect(index * 150, 408, 150, 44, index % 2 ? CREAM : BLUE),
    ),
    drawSeries(5, (index) =>
      drawRect(
        0,
        450 + index * 60,
        1200,
        60,
        index % 2 ? "#5fb25f" : "#72bf66",
      ),
    ),
    drawRect(370, 260, 460, 250, "#ffffff55"),
    drawSeries(19, (index) =>
      drawStroke(`M${393 + index * 23} 260v250`, "#ffffff99", 2),
    ),
    drawSeries(10, (index) =>
      drawStroke(`M370 ${283 + index * 23}h460`, "#ffffff99", 2),
    ),
    drawStroke("M370 510V260h460v250", "#fff", 12),
    drawStroke("M0 512h1200M240 512L110 630h980L960 512", CREAM, 5),
    drawPerson({
      x: 390,
      y: 705,
      scale: 1.75,
      color: BLUE,
      variant: 5,
      pose: "cheer",
      isInSportswear: true,
      accessory: shirtStripes,
    }),
    drawPerson({
      x: 830,
      y: 685,
      scale: 1.6,
      color: BLUE,
      pose: "wave",
      isMirrored: true,
      isInSportswear: true,
      accessory: shirtStripes,
    }),
    drawPerson({
      x: 610,
      y: 525,
      scale: 0.95,
      color: ORANGE,
      variant: 2,
      pose: "cheer",
      isInSportswear: true,
    }),
    drawEllipse(600, 718, 66, 10, SHADOW),
    drawFootball({ x: 600, y: 650, scale: 1.7, angle: 12 }),
  ];
}

function drawSwimmer({ color, variant, ...transform }) {
  return drawGroup(
    transform,
    drawEllipse(0, 16, 92, 22, HIGHLIGHT),
    drawEllipse(0, 0, 70, 27, color),
    drawEllipse(0, -7, 38, 11, SHADOW),
    drawRect(-21, -46, 42, 46, INK, 13),
    drawStroke("M-18-36l-24 24M18-36l24 24", INK, 11),
    drawHead(0, -66, variant),
    drawStroke("M-34 6l-7 12M34 6l7 12", CREAM, 11),
  );
}

export function drawPoolScene() {
  return [
    drawRect(0, 0, 1200, 380, "#fbd9bd"),
    drawSeries(5, (index) => [
      drawWindow(120 + index * 240, 300, 170, 250, "#b5e3ee"),
      drawBush(120 + index * 240, 300, 0.95, "#7fc3a0"),
    ]),
    drawRect(0, 335, 1200, 45, CREAM),
    drawRect(0, 380, 1200, 370, "#25b2d3"),
    drawRect(0, 380, 1200, 22, SHADOW),
    drawRipples(36, [0, 410, 1180, 330]),
    [460, 715].map((y) =>
      drawSeries(40, (index) =>
        drawRect(index * 30, y, 27, 15, index % 8 < 4 ? CREAM : RED, 7),
      ),
    ),
    drawStroke(
      "M1040 430V300a26 26 0 0 1 52 0v50M970 430V300a26 26 0 0 1 52 0v50M970 370h70m-70 36h70",
      SLATE,
      8,
    ),
    drawSwimmer({ x: 270, y: 540, scale: 1.25, color: GOLD, variant: 1 }),
    drawSwimmer({
      x: 930,
      y: 580,
      scale: 1.35,
      color: PINK,
      variant: 2,
      isMirrored: true,
    }),
    drawSwimmer({ x: 600, y: 580, scale: 2.5, color: RED, variant: 4 }),
  ];
}
