import {
  CREAM,
  getAccentColor,
  GOLD,
  HIGHLIGHT,
  INK,
  LIME,
  ORANGE,
  RED,
  SAND,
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
  drawSeries,
  drawStroke,
} from "./shapes.js";

export function drawPaving(y, color = SAND) {
  return [
    drawRect(0, y, 1200, 900 - y, color),
    drawRect(0, y, 1200, 8, SHADOW),
    drawScatter(70, [-20, y + 20, 1220, 880 - y], (left, top) =>
      drawRect(left, top, 38, 8, HIGHLIGHT, 4),
    ),
  ];
}

export function drawStreetLamp(x, y, scale = 1, glassColor = GOLD) {
  return drawGroup(
    { x, y, scale },
    drawStroke("M0 0v-220", INK, 7),
    drawRect(-9, -44, 18, 48, INK, 4),
    drawPath("M-13-220l-8-42h42l-8 42z", glassColor),
    drawStroke("M-13-220l-8-42h42l-8 42z", INK, 4),
    drawPath("M-28-261L0-284l28 23z", INK),
  );
}

export function drawBench(x, y, scale = 1, color = WOOD) {
  return drawGroup(
    { x, y, scale },
    drawEllipse(0, 0, 100, 8, SHADOW),
    drawStroke("M-66 0v-88M66 0v-88", INK, 7),
    [-92, -70].map((top) => drawRect(-84, top, 168, 15, color, 4)),
    drawRect(-92, -44, 184, 14, color, 4),
  );
}

export function drawCone(x, y, scale = 1) {
  return drawGroup(
    { x, y, scale },
    drawPath("M-30 0L-7-92H7L30 0z", ORANGE),
    drawPath("M-21-36l6-24h30l6 24z", CREAM),
    drawRect(-40, -6, 80, 11, INK, 4),
  );
}

/** Hangs `count` ornaments on a parabolic wire that spans the scene. */
export function drawGarland({ y, sag, count }, drawOrnament) {
  return [
    drawStroke(`M0 ${y}q600 ${sag * 2} 1200 0`, SLATE, 3),
    drawSeries(count, (index) => {
      const ratio = (index + 0.5) / count;
      return drawGroup(
        { x: ratio * 1200, y: y + 4 * sag * ratio * (1 - ratio) },
        drawOrnament(index),
      );
    }),
  ];
}

export function drawBunting(y, sag) {
  return drawGarland({ y, sag, count: 19 }, (index) =>
    drawPath("M-22-2h44L0 46z", getAccentColor(index)),
  );
}

export function drawBin(x, y, scale, color) {
  return drawGroup(
    { x, y, scale },
    drawEllipse(0, 2, 70, 8, SHADOW),
    [-56, 40].map((left) => drawRect(left, -32, 16, 36, INK, 6)),
    drawPath("M-44 0l-12-150H56L44 0z", color),
    drawPath("M-56-150H56L44 0H30l8-138h-93z", SHADOW),
    drawRect(-63, -166, 126, 18, color, 7),
    drawRect(-22, -174, 44, 10, INK, 4),
    [0, 120, 240].map((angle) =>
      drawGroup(
        { x: -3, y: -76, angle },
        drawStroke("M-13-14L0-32l15 24m-12-3l12 3l3-12", CREAM, 5),
      ),
    ),
  );
}

export function drawStall({ color, vendor, ...transform }) {
  return drawGroup(
    transform,
    drawEllipse(0, 0, 210, 14, SHADOW),
    drawRect(-165, -270, 330, 190, "#5b3a33"),
    vendor,
    drawStroke("M-168 0v-280M168 0v-280", WOOD, 10),
    drawSeries(9, (index) =>
      drawPath(
        `M${index * 36 - 162} -345h36L${index * 44 - 154} -275v12a22 22 0 0 1-44 0v-12z`,
        index % 2 ? CREAM : color,
      ),
    ),
    drawRect(-198, -277, 396, 5, SHADOW),
    [RED, LIME, ORANGE, GOLD].map((produceColor, crateIndex) =>
      drawGroup(
        { x: crateIndex * 84 - 166, y: -112 },
        drawSeries(3, (index) =>
          drawCircle(21 + index * 19, -19, 11, produceColor),
        ),
        drawSeries(4, (index) => [
          drawCircle(11 + index * 19, -3, 11, produceColor),
          drawCircle(8 + index * 19, -7, 4, HIGHLIGHT),
        ]),
        drawRect(0, 0, 80, 34, SAND, 3),
        drawRect(26, 9, 28, 16, INK, 2),
      ),
    ),
    drawRect(-180, -80, 360, 72, color, 4),
    drawRect(-180, -80, 360, 12, CREAM),
  );
}
