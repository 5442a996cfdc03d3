import { drawBelfry, drawHouseRow } from "../parts/buildings.js";
import {
  drawBirds,
  drawBush,
  drawCloud,
  drawGlow,
  drawHills,
  drawPlant,
  drawPoplar,
  drawRipples,
  drawSky,
  drawTree,
} from "../parts/nature.js";
import {
  BLUE,
  CREAM,
  GOLD,
  GREEN,
  HIGHLIGHT,
  LIME,
  ORANGE,
  PINE,
  PLUM,
  RED,
  SAND,
  SHADOW,
  STONE,
  TEAL,
  WOOD,
} from "../parts/palette.js";
import { drawBalloon, drawHead, drawPerson } from "../parts/people.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawScatter,
  drawSeries,
  drawStroke,
} from "../parts/shapes.js";
import { drawBench } from "../parts/street.js";

export function drawRiverScene() {
  const paddler = [
    drawRect(-22, -72, 44, 70, GOLD, 15),
    drawHead(0, -94, 2),
    drawPath("M-150-30Q0 0 150-30Q120 22 0 22T-150-30", RED),
    drawStroke("M50-92L-26 30", WOOD, 6),
    drawStroke("M-20 20l-16 26", WOOD, 17),
    drawStroke("M12-60l18-2M-14-58L6-24", ORANGE, 12),
  ];
  return [
    drawSky("#8ccbee", "#fdf3d8"),
    drawCloud(240, 130),
    drawCloud(980, 120, 0.9),
    drawBirds(760, 130),
    drawHills(270, "#b4d8b0", "#84bd84"),
    drawHouseRow({ x: 250, y: 350, scale: 0.5, count: 10 }),
    drawBelfry(560, 350, 0.52),
    drawRect(0, 470, 1200, 280, "#3d9cc4"),
    drawPath(
      "M0 360Q600 290 1200 360V530H970a105 125 0 0 0-210 0H720a120 145 0 0 0-240 0H440a105 125 0 0 0-210 0H0z",
      STONE,
    ),
    drawStroke(
      "M0 360Q600 290 1200 360M970 524a105 122 0 0 0-210 0M720 524a120 142 0 0 0-240 0M440 524a105 122 0 0 0-210 0",
      SAND,
      14,
    ),
    drawPath(
      "M0 530H230a105 55 0 0 0 210 0h40a120 62 0 0 0 240 0h40a105 55 0 0 0 210 0h230v80H0z",
      "#ffffff26",
    ),
    drawRipples(24, [100, 545, 1000, 190]),
    drawPath(
      "M0 490q200 30 170 120t90 140H0zM1200 490q-190 30-160 120t-80 140h240z",
      GREEN,
    ),
    drawTree(60, 570, 1.6, PINE),
    drawPoplar(1090, 560, 1.4),
    drawPoplar(1165, 590, 1.75),
    drawGroup({ x: 600, y: 665, scale: 1.25 }, paddler),
    drawPlant(110, 760, 1.2),
    drawPlant(1080, 765, 1.1, LIME),
  ];
}

function drawBandstand(transform) {
  return drawGroup(
    transform,
    drawEllipse(0, 0, 230, 18, SHADOW),
    [-160, -60, 60, 160].map((x) => drawRect(x - 6, -260, 12, 220, CREAM)),
    drawStroke(
      "M-160-205q50-70 100 0q60-76 120 0q50-70 100 0M-160-104h100M60-104h100",
      CREAM,
      7,
    ),
    [-140, 80].map((left) =>
      drawSeries(4, (index) =>
        drawRect(left + index * 20 - 2, -104, 4, 60, CREAM),
      ),
    ),
    drawRect(-185, -50, 370, 50, RED, 4),
    drawSeries(3, (index) =>
      drawRect(-56 - index * 10, -50 + index * 18, 112 + index * 20, 17, STONE),
    ),
    drawPath("M-210-255Q-60-300 0-385Q60-300 210-255z", TEAL),
    drawPath("M-70-255Q-20-310 0-385Q20-310 70-255z", HIGHLIGHT),
    drawSeries(14, (index) => drawCircle(index * 30 - 195, -250, 15, CREAM)),
    drawRect(-214, -264, 428, 14, PINE, 6),
    drawCircle(0, -390, 12, GOLD),
  );
}

export function drawParkScene() {
  return [
    drawSky("#f9c4b8", "#fff3d6"),
    drawCloud(330, 120, 0.9),
    drawBirds(830, 120),
    drawHills(400, "#7fb583", GREEN),
    [440, 600, 760].map((x) => drawTree(x, 580, 1.3, PINE)),
    drawPath("M0 570q600-70 1200 0V750H0z", LIME),
    drawPath("M520 615h160q20 70 220 135H430q110-70 90-135", STONE),
    drawTree(170, 630, 2.1, ORANGE),
    drawTree(1040, 620, 2.1, "#e9ae35"),
    drawBandstand({ x: 600, y: 620, scale: 1.25 }),
    drawBench(250, 705),
    drawPerson({ x: 830, y: 715, color: BLUE, variant: 1, isMirrored: true }),
    drawPerson({
      x: 900,
      y: 718,
      scale: 0.65,
      color: RED,
      variant: 5,
      pose: "wave",
      accessory: drawBalloon(CREAM),
    }),
    drawBush(40, 760, 1.2),
    drawBush(1140, 765, 1.4),
  ];
}

function drawSunflower(x, y, scale) {
  return drawGroup(
    { x, y, scale },
    drawStroke("M0 0v-230", PINE, 8),
    drawPath("M0-90q-60 0-64-52q56 0 64 52M0-130q56 0 60-48q-54 0-60 48", PINE),
    drawSeries(12, (index) =>
      drawGroup(
        { y: -240, angle: index * 30 },
        drawEllipse(0, -38, 11, 22, index % 2 ? GOLD : "#f5a623"),
      ),
    ),
    drawCircle(0, -240, 25, WOOD),
  );
}

export function drawGardenScene() {
  const gardeningGear = [
    drawEllipse(0, -189, 36, 7, GOLD),
    drawPath("M-19-190a19 20 0 0 1 38 0z", GOLD),
    drawGroup(
      { x: 62, y: -108, angle: 25 },
      drawRing(-14, -10, 15, TEAL, 4),
      drawRect(-18, -14, 42, 38, TEAL, 6),
      drawStroke("M20 14l30-26", TEAL, 7),
    ),
    drawScatter(10, [110, -94, 32, 48], (x, y) =>
      drawEllipse(x, y, 1.8, 3.5, BLUE),
    ),
  ];
  return [
    drawSky("#bfe6d2", "#fbf9dc"),
    drawGlow(760, 150, 56, "#ffe28a"),
    drawCloud(300, 130),
    drawHills(370, "#bbdb9a", LIME),
    drawTree(1080, 520, 1.6),
    drawRect(0, 455, 1200, 12, CREAM),
    drawSeries(27, (index) =>
      drawPath(`M${index * 46} 530v-100l14-16l14 16v100z`, CREAM),
    ),
    drawRect(0, 525, 1200, 225, GREEN),
    drawSunflower(110, 620, 1.2),
    drawSunflower(270, 620, 1.5),
    drawSunflower(890, 610, 1.3),
    drawPerson({
      x: 520,
      y: 655,
      scale: 2.2,
      color: RED,
      variant: 2,
      pose: "hold",
      accessory: gardeningGear,
    }),
    drawSeries(10, (index) => {
      const x = 85 + index * 114;
      return index % 2
        ? [
            drawPlant(x, 655, 0.6, PINE),
            drawCircle(x, 672, 27, index % 4 === 1 ? ORANGE : PLUM),
          ]
        : drawPlant(x, 688, 0.85, LIME);
    }),
    drawRect(20, 676, 1160, 74, WOOD, 6),
    drawStroke("M20 712h1160M400 680v70M800 680v70", SHADOW, 5),
  ];
}
