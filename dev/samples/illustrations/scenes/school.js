import { drawArch, drawClock, drawWindow } from "../parts/buildings.js";
import {
  drawBush,
  drawCloud,
  drawHills,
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
  PINE,
  PLUM,
  RED,
  SHADOW,
  STONE,
  TEAL,
} from "../parts/palette.js";
import { drawBalloon, drawPerson } from "../parts/people.js";
import { drawGroup, drawPath, drawRect, drawStroke } from "../parts/shapes.js";
import { drawBunting } from "../parts/street.js";

function drawSchoolhouse(transform) {
  return drawGroup(
    transform,
    drawRect(-340, -190, 680, 190, "#e58a66"),
    drawRect(-340, -190, 680, 14, SHADOW),
    drawPath("M-360-190l50-90h620l50 90z", TEAL),
    drawArch(0, -310, 60, 90, CREAM),
    drawArch(0, -345, 36, 44, INK),
    drawArch(0, -350, 22, 26, GOLD),
    drawPath("M-105 0v-250L0-335l105 85V0z", CREAM),
    drawStroke("M-118-242L0-336l118 94", RED, 16),
    drawClock(0, -230, 1.1),
    drawWindow(0, -5, 96, 140, TEAL),
    [-275, -170, 170, 275].map((x) => drawWindow(x, -64, 70, 96, "#a9dbe8")),
  );
}

export function drawSchoolScene() {
  return [
    drawSky("#ffd873", "#fff6dc"),
    drawCloud(200, 190),
    drawCloud(1010, 170, 1.1),
    drawHills(440, "#cfdf9a", LIME),
    drawRect(0, 560, 1200, 190, LIME),
    drawPath("M500 560h200l330 190H170z", STONE),
    drawSchoolhouse({ x: 600, y: 562, scale: 1.1 }),
    drawBunting(20, 55),
    drawTree(130, 640, 1.7),
    drawTree(1080, 640, 1.6, PINE),
    [
      [340, RED, "cheer"],
      [470, TEAL, "rest"],
      [730, GOLD, "wave"],
      [865, BLUE, "cheer"],
    ].map(([x, color, pose], index) =>
      drawGroup(
        { x, y: 712 + (index % 2) * 14, scale: 0.95 },
        drawRect(-46, -152, 36, 58, PLUM, 10),
        drawPerson({
          color,
          pose,
          variant: index + 4,
          accessory: pose === "wave" && drawBalloon(TEAL),
        }),
      ),
    ),
    drawStroke(
      "M578 600h44l14 130h-72zM575 628h50M530 656h140l8 36H522zM578 600q22-28 44 0",
      TEAL,
      5,
    ),
    drawBush(60, 760, 1.2),
    drawBush(1150, 760, 1.2, GREEN),
  ];
}
