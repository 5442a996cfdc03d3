import { drawPlant } from "./nature.js";
import {
  CREAM,
  GREEN,
  HIGHLIGHT,
  INK,
  SHADOW,
  SKIN,
  SLATE,
  WOOD,
} from "./palette.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawSeries,
  drawStroke,
} from "./shapes.js";

const APPEARANCES = [
  { skin: SKIN.fair, hair: WOOD, hasLongHair: true },
  { skin: SKIN.dark, hair: INK },
  { skin: SKIN.tan, hair: INK, hasLongHair: true },
  { skin: SKIN.light, hair: "#e4e1e0" },
  { skin: SKIN.fair, hair: "#c4602d" },
  { skin: SKIN.dark, hair: INK, hasLongHair: true },
];

// Each arm is [elbowX, elbowY, handX, handY], relative to the feet.
const ARM_POSES = {
  rest: [
    [-33, -118, -29, -88],
    [33, -118, 30, -88],
  ],
  wave: [
    [-33, -118, -29, -88],
    [52, -146, 52, -188],
  ],
  cheer: [
    [-46, -156, -48, -196],
    [46, -156, 48, -196],
  ],
  hold: [
    [-32, -100, 8, -108],
    [38, -108, 50, -128],
  ],
};

export function drawHead(x, y, variant) {
  const { skin, hair, hasLongHair } = APPEARANCES[variant % APPEARANCES.length];
  return drawGroup(
    { x, y },
    hasLongHair &&
      drawPath(
        "M-30 24Q-22 10-23-4C-22-28 22-28 22-4Q21 12 26 22Q16 28 12 12H-10Q-12 32-30 24",
        hair,
      ),
    drawRect(-6, 10, 12, 19, skin, 5),
    drawCircle(0, 0, 19, skin),
    drawPath("M-20 5C-28-28 22-32 20-4Q4-4-4-11Q-10 0-20 5", hair),
    drawCircle(-2, 2, 1.8, INK),
    drawCircle(10, 2, 1.8, INK),
    drawStroke("M0 9q4 4 8 0", INK, 1.5),
  );
}

/** Draws a figure 200 units tall with its feet at the origin. `accessory` uses the same units. */
export function drawPerson({
  color,
  variant = 0,
  pose = "rest",
  accessory,
  isInSportswear = false,
  ...transform
}) {
  const { skin, hasLongHair } = APPEARANCES[variant % APPEARANCES.length];
  return drawGroup(
    transform,
    drawEllipse(0, 2, 38, 6, SHADOW),
    drawStroke("M-10-88l-2 42l-7 36M10-88l6 42l-1 36", SLATE, 16),
    drawStroke("M-22-3h13M12-3h15", INK, 10),
    drawRect(-23, -154, 46, 76, color, 15),
    hasLongHair && !isInSportswear && drawPath("M-22-110h44l11 52h-66z", color),
    drawHead(0, -176, variant),
    ARM_POSES[pose].map(([elbowX, elbowY, handX, handY], index) => {
      const outline = `M${index ? 18 : -18} -143Q${elbowX} ${elbowY} ${handX} ${handY}`;
      return [
        drawStroke(outline, color, 13),
        drawStroke(outline, "#25304d14", 13),
        drawCircle(handX, handY, 7.5, skin),
      ];
    }),
    accessory,
  );
}

export function drawBalloon(color) {
  return [
    drawStroke("M52-188q12-40 6-80", INK, 2),
    drawEllipse(58, -296, 27, 33, color),
    drawEllipse(49, -306, 6, 10, HIGHLIGHT),
  ];
}

export function drawCyclist({ color, frameColor, variant, ...transform }) {
  return drawGroup(
    transform,
    drawEllipse(0, 2, 125, 7, SHADOW),
    drawStroke("M-28-122L2-84l-20 30", INK, 15),
    [-70, 72].map((x) => [
      drawSeries(6, (index) =>
        drawGroup(
          { x, y: -45, angle: index * 30 },
          drawStroke("M-42 0h84", CREAM, 1),
        ),
      ),
      drawRing(x, -45, 43, INK, 7),
    ]),
    drawStroke(
      "M-70-45l44-56h78L-6-45zM-6-45l-24-68M72-45L46-128h-12",
      frameColor,
      6,
    ),
    drawPlant(76, -118, 0.34, GREEN),
    drawPath("M56-126h42l-6 28H62z", WOOD),
    drawStroke("M-28-124l44 26L6-42h13", SLATE, 16),
    drawStroke("M-27-134L-8-178", color, 38),
    drawHead(4, -214, variant),
    drawPath("M-19-218a23 23 0 0 1 46-2z", frameColor),
    drawStroke("M-4-180q14 36 40 46", color, 13),
    drawCircle(40, -132, 7, APPEARANCES[variant].skin),
  );
}
