import { drawBush } from "./nature.js";
import {
  BLUE,
  CREAM,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PINE,
  PINK,
  RED,
  SAND,
  SHADOW,
  SLATE,
  STONE,
  TEAL,
  WOOD,
} from "./palette.js";
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawScatter,
  drawSeries,
  drawStroke,
} from "./shapes.js";

const HOUSE_STYLES = [
  { wall: CREAM, roof: RED, shutter: TEAL, height: 170 },
  { wall: PINK, roof: SLATE, shutter: CREAM, height: 215 },
  { wall: STONE, roof: WOOD, shutter: BLUE, height: 160 },
  { wall: "#f6c667", roof: SLATE, shutter: PINE, height: 200 },
  { wall: "#b9d8cf", roof: RED, shutter: CREAM, height: 185 },
];

/** Draws a round-headed opening whose bottom edge is centred on (`x`, `y`). */
export function drawArch(x, y, width, height, fill) {
  const radius = width / 2;
  return drawPath(
    `M${x - radius} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${y}z`,
    fill,
  );
}

export function drawWindow(x, y, width, height, glassColor = SLATE) {
  return [
    drawArch(x, y + 5, width + 10, height + 10, CREAM),
    drawArch(x, y, width, height, glassColor),
    drawStroke(
      `M${x} ${y}v${-height}M${x - width / 2} ${y - height * 0.55}h${width}`,
      CREAM,
      3,
    ),
  ];
}

export function drawClock(x, y, scale = 1) {
  return drawGroup(
    { x, y, scale },
    drawCircle(0, 0, 42, GOLD),
    drawCircle(0, 0, 34, CREAM),
    drawSeries(12, (index) =>
      drawGroup({ angle: index * 30 }, drawCircle(0, -28, 1.8, INK)),
    ),
    drawStroke("M-13-10L0 0l17-16", INK, 4),
  );
}

function drawHouse(x, styleIndex, glassColor) {
  const { wall, roof, shutter, height } =
    HOUSE_STYLES[styleIndex % HOUSE_STYLES.length];
  const roofOutline = styleIndex % 2 ? "l78-80l78 80z" : "l26-58h104l26 58z";
  return drawGroup(
    { x },
    drawRect(100, -height - 76, 16, 60, SAND),
    drawRect(0, -height, 140, height, wall),
    drawPath(`M0 ${-height}h140V0h-10V${10 - height}H0z`, SHADOW),
    drawPath(`M-8 ${-height}${roofOutline}`, roof),
    drawCircle(70, -height - 26, 9, CREAM),
    [38, 96].map((centerX) => [
      drawRect(centerX - 22, 28 - height, 44, 42, shutter),
      drawRect(centerX - 11, 28 - height, 22, 42, glassColor),
      drawRect(centerX - 16, 68 - height, 32, 8, GREEN, 4),
    ]),
    drawArch(36, 0, 32, 64, WOOD),
    drawRect(70, -60, 48, 38, glassColor, 3),
    drawPath("M68-68h52l6 16H62z", roof),
  );
}

export function drawHouseRow({
  count,
  firstStyleIndex = 0,
  glassColor = SLATE,
  ...transform
}) {
  return drawGroup(
    transform,
    drawSeries(count, (index) =>
      drawHouse(index * 140, firstStyleIndex + index, glassColor),
    ),
  );
}

export function drawBelfry(x, y, scale = 1) {
  return drawGroup(
    { x, y, scale },
    drawRect(-80, -400, 160, 400, STONE),
    drawScatter(22, [-70, -385, 115, 370], (stoneX, stoneY) =>
      drawRect(stoneX, stoneY, 22, 9, "#dfbd8880", 2),
    ),
    drawRect(54, -400, 26, 400, SHADOW),
    [-405, -285, -165].map((top) => drawRect(-90, top, 180, 13, SAND, 3)),
    drawPath("M-82-405Q-24-455 0-555Q24-455 82-405z", SLATE),
    drawPath("M0-555Q24-455 82-405H14z", INK),
    [-80, 80].map((turretX) => [
      drawRect(turretX - 14, -428, 28, 62, CREAM, 9),
      drawPath(`M${turretX - 19} -422l19-56l19 56z`, SLATE),
    ]),
    drawStroke("M0-550v-40", INK, 4),
    drawPath("M2-590l42 11l-42 12z", RED),
    drawArch(0, -295, 78, 88, INK),
    drawCircle(0, -309, 7, ORANGE),
    drawPath("M-29-312q10-10 10-32a19 21 0 0 1 38 0q0 22 10 32z", GOLD),
    drawClock(0, -219, 1.08),
    drawArch(0, -112, 16, 32, SLATE),
    drawArch(0, 0, 78, 98, SAND),
    drawArch(0, 0, 58, 86, WOOD),
    drawStroke("M0-2v-82", SHADOW, 3),
  );
}

export function drawFlag(x, y, scale = 1) {
  return drawGroup(
    { x, y, scale },
    drawStroke("M0 0v-110", INK, 5),
    [BLUE, "#fff", RED].map((color, index) =>
      drawPath(`M${2 + index * 30} ${-108 + index * 3}l30 3v56l-30-3z`, color),
    ),
  );
}

export function drawCivicBuilding({ wall, roof, ...transform }) {
  return drawGroup(
    transform,
    [-250, 226].map((x) => drawRect(x, -365, 24, 60, SAND)),
    drawRect(-320, -260, 640, 260, wall),
    drawRect(-320, -260, 640, 14, SHADOW),
    drawPath("M-336-260l50-80h572l50 80z", roof),
    drawRect(-320, -132, 640, 9, CREAM),
    drawRect(95, -260, 12, 260, SHADOW),
    drawPath("M-95 0v-310l95-68l95 68V0z", CREAM),
    drawStroke("M-104-306L0-380l104 74", SAND, 13),
    drawClock(0, -295, 0.85),
    [-265, -165, 165, 265].map((x) =>
      [-152, -36].map((y) => [
        drawWindow(x, y, 46, 74),
        drawBush(x, y + 12, 0.36, GREEN),
      ]),
    ),
    [-42, 42].map((x) => drawWindow(x, -150, 44, 84)),
    drawSeries(11, (index) =>
      drawStroke(`M${index * 15 - 75} -138v-30`, INK, 3),
    ),
    drawStroke("M-80-168H80M-84-136H84", INK, 5),
    drawArch(0, 0, 96, 118, SAND),
    drawArch(0, 0, 76, 106, BLUE),
    drawStroke("M0 0v-104", INK, 3),
    drawRect(-85, -4, 170, 12, SAND),
    drawRect(-110, 8, 220, 12, CREAM),
  );
}
