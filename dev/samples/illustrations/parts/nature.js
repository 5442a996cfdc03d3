import {
  CREAM,
  GREEN,
  HIGHLIGHT,
  PINE,
  PINK,
  SHADOW,
  SLATE,
  WOOD,
} from "./palette.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawScatter,
  drawStroke,
} from "./shapes.js";

export function drawSky(topColor, bottomColor) {
  return [
    `<linearGradient id="sky" x2="0" y2="0.62"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`,
    drawRect(0, 0, 1200, 900, "url(#sky)"),
  ];
}

export function drawGlow(x, y, radius, color) {
  return [
    drawCircle(x, y, radius * 1.9, `${color}1f`),
    drawCircle(x, y, radius * 1.4, `${color}38`),
    drawCircle(x, y, radius, color),
  ];
}

export function drawCloud(x, y, scale = 1) {
  return drawGroup(
    { x, y, scale },
    drawPath(
      "M-90 0a24 24 0 0 1 8-46a46 46 0 0 1 86-18a34 34 0 0 1 56 20a22 22 0 0 1 14 44z",
      "#ffffffcc",
    ),
  );
}

export function drawBirds(x, y) {
  return [
    [0, 0, 1],
    [56, -30, 0.8],
    [92, 14, 0.6],
  ].map(([offsetX, offsetY, scale]) =>
    drawGroup(
      { x: x + offsetX, y: y + offsetY, scale },
      drawStroke("M-20-6q12-6 20 8q8-14 20-8", SLATE, 4),
    ),
  );
}

export function drawHills(y, farColor, nearColor) {
  return drawGroup(
    { y },
    drawPath("M0 10Q180-80 420 10T860-10T1200-30V500H0z", farColor),
    drawPath("M0 50Q220 130 520 60T1200 70V500H0z", nearColor),
  );
}

export function drawTree(x, y, scale = 1, color = GREEN) {
  return drawGroup(
    { x, y, scale },
    drawEllipse(0, 0, 60, 9, SHADOW),
    drawCircle(0, -185, 62, color),
    drawCircle(-50, -130, 54, color),
    drawCircle(48, -132, 56, color),
    drawCircle(0, -115, 45, color),
    drawScatter(9, [-62, -215, 120, 105], (leafX, leafY) =>
      drawEllipse(leafX, leafY, 9, 5, HIGHLIGHT),
    ),
    drawPath("M-10 0l7-150h6l7 150z", WOOD),
    drawStroke("M0-78l-32-42M0-98l28-36", WOOD, 6),
  );
}

export function drawPoplar(x, y, scale = 1, color = PINE) {
  return drawGroup(
    { x, y, scale },
    drawRect(-5, -40, 10, 40, WOOD),
    drawPath("M0-250C45-190 62-28 0-28S-45-190 0-250", color),
    drawPath("M0-250C45-190 62-28 0-28z", SHADOW),
  );
}

export function drawBush(x, y, scale = 1, color = PINE) {
  return drawGroup(
    { x, y, scale },
    drawPath(
      "M-80 0a36 36 0 0 1 30-52a48 48 0 0 1 92-2a38 38 0 0 1 38 54z",
      color,
    ),
    drawScatter(9, [-52, -58, 104, 48], (flowerX, flowerY, index) =>
      drawCircle(flowerX, flowerY, 5, index % 2 ? PINK : CREAM),
    ),
  );
}

export function drawPlant(x, y, scale = 1, color = PINE) {
  return [-52, 52, -26, 26, 0].map((angle) =>
    drawGroup(
      { x, y, scale, angle },
      drawPath("M0 0Q-30-75 0-125Q30-75 0 0", color),
      drawStroke("M0-20v-75", HIGHLIGHT, 2),
    ),
  );
}

export function drawRipples(count, box) {
  return drawScatter(count, box, (x, y) =>
    drawStroke(`M${x} ${y}q14 9 28 0q14 9 28 0`, "#ffffff70", 4),
  );
}
